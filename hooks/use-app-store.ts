import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { AppStores } from '@/lib/app-stores';
import type { Services } from '@/lib/services';

export interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside AppContext');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Subscribes to one slice of the store `name`. */
export function useAppStore<Name extends keyof AppStores, Slice>(
  name: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Slice,
): Slice {
  return useStore(useAppContext().stores[name], selector);
}

export function useIsPro(): boolean {
  return useAppStore('entitlement', ({ value }) => value.pro);
}
