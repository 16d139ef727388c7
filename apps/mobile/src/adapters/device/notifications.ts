import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAdapter } from '../types';
import { createPermissionAdapter } from './permissions';

// app.config.ts and the server's push relay name this channel too.
const CHANNEL_ID = 'updates';
// Outlives a session, as the permission does.
const PROMPT_SHOWN_KEY = 'notificationPromptShown';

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

const systemPermission = createPermissionAdapter(
  Notifications.getPermissionsAsync,
  Notifications.requestPermissionsAsync,
);

export const notifications: NotificationAdapter = {
  async getPermission() {
    const permission = await systemPermission.getPermission();
    if (permission !== 'denied') return permission;
    // From Android 13, expo-notifications also reports `denied` before the first prompt.
    return (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) ? 'denied' : 'undetermined';
  },

  async requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    await createChannel();
    await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
    return systemPermission.requestPermission();
  },

  async getDeviceToken() {
    if (isRunningInExpoGo()) return null;
    await createChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
  },

  async showAlert(alert) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      // iOS is silent unless the content names a sound.
      content: { ...alert, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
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
