import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceAdapters } from './src/adapters/device';
import { App } from './src/App';

void preventAutoHideAsync();

function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={deviceAdapters} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
