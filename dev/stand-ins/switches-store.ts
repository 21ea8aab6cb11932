import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ThermalState, Unsubscribe } from '@/lib/services';

export const STORE_RECORDS = ['none', 'purchased', 'revoked'] as const;

/** The conditions that the stand-ins simulate. Callers change them with `setState`. */
export interface Switches {
  /** `manual` follows the commands of `StandInHead`, each of which selects it. */
  headMode: 'script' | 'pointer' | 'trace' | 'manual';
  /** Applies to every head mode but `trace`. */
  hasCameraNoise: boolean;
  /** Applies to every head mode but `trace`. */
  areEyesFocused: boolean;
  isCameraCovered: boolean;
  isCameraDenied: boolean;
  isFaceCameraMissing: boolean;
  thermalState: ThermalState;
  /** The phone is then offline, with no address, and every send fails. */
  isWifiOff: boolean;
  sendOutcome: 'complete' | 'fail' | 'hang';
  isInBackground: boolean;
  purchaseOutcome: 'success' | 'cancelled' | 'failed' | 'unavailable' | 'pending' | 'hang';
  /**
   * The App Store's own record of the product. A successful purchase sets it. Changing it notifies
   * `Billing` subscribers, which models an approval, a refund or a success after the timeout.
   */
  storeRecord: (typeof STORE_RECORDS)[number];
}

/** What the app has asked of the device. Only the stand-ins write these. */
export interface Indicators {
  isCameraOn: boolean;
  wakeLockCount: number;
  openSettingsCount: number;
}

export type SwitchesState = Switches & Indicators;
export type SwitchesStore = StoreApi<SwitchesState>;

const DEFAULT_SWITCHES: Readonly<Switches> = {
  headMode: 'script',
  hasCameraNoise: true,
  areEyesFocused: false,
  isCameraCovered: false,
  isCameraDenied: false,
  isFaceCameraMissing: false,
  thermalState: 'nominal',
  isWifiOff: false,
  sendOutcome: 'complete',
  isInBackground: false,
  purchaseOutcome: 'success',
  storeRecord: 'none',
};

export function createSwitchesStore(initialSwitches: Partial<Switches> = {}): SwitchesStore {
  return createStore<SwitchesState>(() => ({
    ...DEFAULT_SWITCHES,
    ...initialSwitches,
    isCameraOn: false,
    wakeLockCount: 0,
    openSettingsCount: 0,
  }));
}

/** Calls `onChange` whenever the value of the switch `name` changes. */
export function subscribeToSwitch<Name extends keyof Switches>(
  store: SwitchesStore,
  name: Name,
  onChange: (value: Switches[Name]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) onChange(state[name]);
  });
}
