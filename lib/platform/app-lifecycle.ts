import type { AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/lib/services';

export interface AppStateApi {
  currentState: AppStateStatus;
  addEventListener: (
    event: 'change',
    listener: (status: AppStateStatus) => void,
  ) => { remove: () => void };
}

export function createAppLifecycle(appState: AppStateApi): AppLifecycle {
  return {
    subscribe: (onChange) => {
      let wasInBackground = appState.currentState === 'background';
      const subscription = appState.addEventListener('change', (status) => {
        const isInBackground = status === 'background';
        // Permission prompts, Control Center and the app switcher report 'inactive'.
        if (status === 'inactive' || isInBackground === wasInBackground) return;
        wasInBackground = isInBackground;
        onChange(isInBackground);
      });
      return () => subscription.remove();
    },
  };
}
