import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAdapter } from '../types';
import { createPermissionAdapter } from './permissions';

// app.config.ts makes this the channel of remote notifications too.
const CHANNEL_ID = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Bookings, messages and payments',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: NotificationAdapter = {
  ...createPermissionAdapter(Notifications.getPermissionsAsync, async () => {
    // Android 13 shows no permission prompt until a channel exists.
    await createChannel();
    return Notifications.requestPermissionsAsync();
  }),

  async getDeviceToken() {
    if (isRunningInExpoGo()) return null;
    await createChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
  },

  async showAlert(content) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
  },

  dismissAlerts: Notifications.dismissAllNotificationsAsync,

  subscribeToTaps(listener) {
    const handleTap = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
