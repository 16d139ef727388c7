import { focusManager, onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { getAdapters, installAdapters, type Adapters, type Unsubscribe } from './adapters';
import { clearQueryCache, persistQueryCache, restoreQueryCache } from './api/queryClient';
import { sendPendingRevocations } from './api/signOut';
import { socket } from './api/socket';
import { useConnectionStore } from './stores/connection';
import { registerSessionCleanup, restoreSession, useSessionStore } from './stores/session';

// The network can be up while the server is unreachable, and no event reports its recovery.
const REVOCATION_RETRY_INTERVAL_MS = 60_000;

let stopPersisting: Unsubscribe | undefined;

registerSessionCleanup(clearQueryCache);
registerSessionCleanup(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));
registerSessionCleanup(() => getAdapters().notifications.dismissAlerts());
registerSessionCleanup(() => getAdapters().location.stopUpdates());

function stopSessionServices(): void {
  stopPersisting?.();
  socket.disconnect();
}

function restartSessionServices(): void {
  stopSessionServices();
  const { token, user } = useSessionStore.getState();
  if (!token || !user) return;
  stopPersisting = persistQueryCache(user.id);
  socket.connect(`${getAdapters().network.apiUrl.replace(/^http/, 'ws')}/ws`, token);
}

function resumeNetworkTasks(): void {
  socket.reconnectNow();
  void sendPendingRevocations();
}

async function restoreStoredState(): Promise<void> {
  await restoreSession();
  const { user } = useSessionStore.getState();
  await (user ? restoreQueryCache(user.id) : clearQueryCache());
}

/** Restores the session and its cache, and starts what lives outside React. Resolves to a function that stops it. */
export async function startApp(adapters: Adapters): Promise<Unsubscribe> {
  installAdapters(adapters);
  // Unreadable storage costs a sign-in or a refetch, and must not keep the app from starting.
  await restoreStoredState().catch((error: unknown) =>
    console.warn('restoring stored state failed', error),
  );
  restartSessionServices();

  void sendPendingRevocations();
  const revocationTimer = setInterval(sendPendingRevocations, REVOCATION_RETRY_INTERVAL_MS);
  const unsubscribeFromSession = useSessionStore.subscribe((state, previous) => {
    if (state.token !== previous.token) restartSessionServices();
  });
  const unsubscribeFromNetwork = adapters.network.subscribe((isOnline) => {
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
    if (isOnline) resumeNetworkTasks();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') resumeNetworkTasks();
  });

  return () => {
    clearInterval(revocationTimer);
    unsubscribeFromSession();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    stopSessionServices();
  };
}
