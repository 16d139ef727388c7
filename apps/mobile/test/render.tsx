import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, Modal, RefreshControl, ScrollView, TextInput } from 'react-native';
import { getAdapters } from '../src/adapters';
import { queryClient } from '../src/api/queryClient';
import type { Schemas } from '../src/api/types';
import { navigationRef } from '../src/navigation/routes';
import { useConnectionStore } from '../src/stores/connection';
import { useSessionStore } from '../src/stores/session';
import { ToastHost } from '../src/ui';
import { buildUser } from './builders';

// React Native loads components on first use. With an empty transform cache, that would
// take up the timeout of a findBy query.
void [ActivityIndicator, Modal, RefreshControl, ScrollView, TextInput];

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** Null renders signed out. */
  user?: Schemas['User'] | null;
  params?: object;
}

/** Renders one screen alone. Its attempts to leave are collected in `navigationActions`. */
export async function renderScreen(
  Screen: ComponentType<any>,
  { user = buildUser(), params }: RenderOptions = {},
) {
  if (user) useSessionStore.setState({ token: 'test-token', user });
  const navigationActions: NavigationAction[] = [];
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={(action) => navigationActions.push(action)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </QueryClientProvider>,
  );
  // Lets effects that read an adapter finish.
  await act(async () => undefined);
  return { navigationActions };
}

export function renderElement(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}

/** Starts the whole app, as a cold start with a stored session for `user`. */
export async function renderApp({ user = buildUser() }: Pick<RenderOptions, 'user'> = {}) {
  // Loaded here so that a test of one screen does not load every screen.
  const { App } = require('../src/App');
  if (user)
    await getAdapters().secureStore.setItem(
      'session',
      JSON.stringify({ token: 'test-token', user }),
    );
  render(<App adapters={getAdapters()} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function setOnline(isOnline: boolean) {
  act(() => {
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
}
