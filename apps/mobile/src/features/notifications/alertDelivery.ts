import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { getAdapters, type PermissionState, type Unsubscribe } from '../../adapters';
import { sendJson } from '../../api/client';
import { notificationSettingsQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { socket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { createSerialTask } from '../../lib/createSerialTask';
import { createUserStore } from '../../stores/createUserStore';
import { useSessionStore } from '../../stores/session';
import { showToast } from '../../ui';
import { getTypeInfo } from './notificationTypes';

/** The token that the server holds for this session. Stored, since pushes continue across restarts. */
const registrationStore = createUserStore<{ token?: string }>('deviceToken', AsyncStorage, {});

function isPushEnabled(): boolean {
  return queryClient.getQueryData<Schemas['Config']>(queryKeys.config)?.pushEnabled ?? false;
}

async function sendDeviceToken(): Promise<void> {
  const { notifications } = getAdapters();
  if (!isPushEnabled() || (await notifications.getPermission()) !== 'granted') return;
  const sessionToken = useSessionStore.getState().token;
  const deviceToken = await notifications.getDeviceToken();
  if (!deviceToken || deviceToken.token === registrationStore.getState().token) return;
  await sendJson('put', '/me/device-token', deviceToken);
  if (useSessionStore.getState().token === sessionToken)
    await registrationStore.setState({ token: deviceToken.token });
}

/** Never rejects: the next connection tries again, and socket alerts cover the time between. */
export const registerDeviceToken = createSerialTask(() => sendDeviceToken().catch(() => undefined));

export async function requestAlertPermission(): Promise<PermissionState> {
  const permission = await getAdapters().notifications.requestPermission();
  void registerDeviceToken();
  return permission;
}

/** Shows the system's prompt only if the user has never answered it. */
export async function requestAlertPermissionOnce(): Promise<PermissionState> {
  const permission = await getAdapters().notifications.getPermission();
  return permission === 'undetermined' ? requestAlertPermission() : permission;
}

async function isAlertEnabled(type: Schemas['NotificationType']): Promise<boolean> {
  const { setting } = getTypeInfo(type);
  if (!setting) return true;
  const settings = await queryClient
    .fetchQuery({
      ...notificationSettingsQueryOptions,
      retry: false,
    })
    .catch(() => undefined);
  return settings?.[setting] ?? true;
}

/** Shows a notification from the socket, unless a push will show it. */
async function presentNotification(notification: Schemas['Notification']): Promise<void> {
  const { notifications } = getAdapters();
  const { type, title, body, bookingId, subscriptionId } = notification;
  const sessionToken = useSessionStore.getState().token;
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const isPushed = isPermitted && isPushEnabled() && registrationStore.getState().token;
  if (isPushed || !(await isAlertEnabled(type))) return;
  if (useSessionStore.getState().token !== sessionToken) return;

  if (isPermitted)
    await notifications.showAlert({ title, body, data: { type, bookingId, subscriptionId } });
  else showToast(`${title} · ${body}`, 'info');
}

/** Runs for one session. */
export function startAlertDelivery(): Unsubscribe {
  void registrationStore.persist.rehydrate();
  const unsubscribes = [
    socket.subscribe('notification:new', (notification) => void presentNotification(notification)),
    socket.subscribe('connected', () => void registerDeviceToken()),
  ];
  // The user may have allowed notifications in the phone's settings.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void registerDeviceToken();
  });
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
  };
}
