import './global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/app/crash-screen';
import { AppContext, type AppContextValue } from '@/hooks/use-app-store';
import { loadAppStores, type AppStores } from '@/lib/app-stores';
import type { Services } from '@/lib/services';
import { RootNavigator } from '@/navigation/root-navigator';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** The send loop runs outside React, so it would outlive the screens that control it. */
function stopSending({ session, connectionTest }: AppStores): void {
  session.getState().stop();
  connectionTest.getState().clearTest();
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [storesPromise] = useState(() => loadAppStores(services));
  const [context, setContext] = useState<AppContextValue | null>(null);
  const isReady = context !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void storesPromise.then((stores) => setContext({ services, stores }));
  }, [services, storesPromise]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView testID="app">
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={() => stopSending(context.stores)}>
          <AppContext value={context}>
            <RootNavigator />
          </AppContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
