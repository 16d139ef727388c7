import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Adapters } from './adapters';
import { queryClient } from './api/queryClient';
import { RootNavigator } from './navigation/RootNavigator';
import { startApp } from './startApp';
import { fontAssets } from './theme';
import { ErrorBoundary, iconFont, ToastHost } from './ui';

/** The entry point supplies the adapters and a safe-area provider. */
export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFont });
  const [isStarted, setIsStarted] = useState(false);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const started = startApp(adapters);
    void started.then(() => setIsStarted(true));
    return () => void started.then((stopApp) => stopApp());
  }, [adapters]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
