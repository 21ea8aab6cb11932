import type { RawFaceSample } from '@/lib/tracking/types';

/**
 * Everything that the app needs from its device. index.ts builds these from lib/platform;
 * dev/index.tsx and the tests pass stand-ins.
 */
export interface Services {
  faceSource: FaceSource;
  tickSource: TickSource;
  openPoseSink: (endpoint: Endpoint) => PoseSink;
  billing: Billing;
  network: NetworkMonitor;
  cameraPermission: CameraPermission;
  appLifecycle: AppLifecycle;
  storage: KeyValueStorage;
  links: Links;
  clipboard: Clipboard;
  haptics: Haptics;
  wakeLock: WakeLock;
  createUuid: () => string;
  /** A build setting; null when the build has no published support page. */
  supportUrl: string | null;
}

export type Unsubscribe = () => void;

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export interface FaceListener {
  /** Up to 60 Hz. Without a face, samples have `tracked: false` or stop altogether. */
  onSample: (sample: RawFaceSample) => void;
  /** The system took the camera or gave it back; samples resume without another `start`. */
  onInterruptionChange: (isInterrupted: boolean) => void;
  /** The camera stopped and needs another `start`. */
  onFailure: (message: string) => void;
  /** Called once after `start`, then on each change. */
  onThermalStateChange: (thermalState: ThermalState) => void;
}

export interface FaceSource {
  isSupported: () => boolean;
  /** Runs the camera until the returned function is called. One listener at a time. */
  start: (listener: FaceListener) => Unsubscribe;
}

export interface TickSource {
  /** Reads the monotonic tick clock. */
  getTimeS: () => number;
  /**
   * Calls `onTick` at `rateHz` until the returned function is called. One listener at a time.
   * `tickTimeS` is when the timer fired, on the tick clock; after a stall it is in the past, and
   * the caller drops such ticks.
   */
  start: (rateHz: number, onTick: (tickTimeS: number) => void) => Unsubscribe;
}

export interface Endpoint {
  /** Dotted IPv4 address. */
  host: string;
  port: number;
}

/** One UDP socket. It is never reused after a failure: the caller opens another. */
export interface PoseSink {
  /**
   * Sends one datagram, after the socket is bound, and never throws. `onComplete` reports that the
   * operating system took the datagram, or an error. It may never be called, for a failed send or
   * a successful one, so the caller applies a timeout and limits the outstanding sends.
   */
  send: (packet: Uint8Array, onComplete: (error?: Error) => void) => void;
  /** Releases the socket. Sends that have not completed may be lost. Idempotent. */
  close: () => void;
}

export interface Purchase {
  transactionId: string;
  /** ISO 8601. */
  purchasedAt: string;
}

/** `pending` awaits approval (Ask to Buy); `notPurchased` comes only from `restore`. */
export type BillingError = 'cancelled' | 'unavailable' | 'failed' | 'pending' | 'notPurchased';
export type BillingResult = ({ ok: true } & Purchase) | { ok: false; error: BillingError };

export interface Billing {
  /** Resolves to the localized price. Rejects when the store or the product is unavailable. */
  getPrice: () => Promise<string>;
  /** Never rejects; may never settle. */
  purchasePro: () => Promise<BillingResult>;
  /** May ask the player to sign in. Never rejects; may never settle. */
  restore: () => Promise<BillingResult>;
  /**
   * Reads the store's verified record of the product without prompting. `revoked` is a confirmed
   * refund or revocation. `unknown` is no record or no answer, and never removes an entitlement.
   * Never rejects.
   */
  getPurchase: () => Promise<Purchase | 'revoked' | 'unknown'>;
  /** Reports that the result of `getPurchase` may have changed: an approval or a refund. */
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface NetworkState {
  isConnected: boolean;
  /** True for every non-cellular route, wired adapters included. */
  isWifi: boolean;
  /** The phone's dotted IPv4 address, or null when unknown. */
  ipAddress: string | null;
  subnetMask: string | null;
}

export interface NetworkMonitor {
  /** Reads the current state, bypassing any cache. */
  getState: () => Promise<NetworkState>;
  subscribe: (onChange: (state: NetworkState) => void) => Unsubscribe;
}

export interface CameraPermission {
  /** Resolves to whether access is granted, without prompting. */
  isGranted: () => Promise<boolean>;
  /** Prompts if the player has not answered before, and resolves to whether access is granted. */
  request: () => Promise<boolean>;
}

export interface AppLifecycle {
  /** A permission prompt or Control Center does not count as the background. */
  subscribe: (onChange: (isInBackground: boolean) => void) => Unsubscribe;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Links {
  /** Opens this app's page in Settings. */
  openSettings: () => Promise<void>;
  /** Opens an http or https `url` in the in-app browser. */
  openInBrowser: (url: string) => Promise<void>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export type HapticKind = 'light' | 'medium' | 'success' | 'error';

export interface Haptics {
  play: (kind: HapticKind) => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire: () => Unsubscribe;
}
