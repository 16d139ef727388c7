import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import type { SystemAdapter } from '../types';

const HAPTICS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const system: SystemAdapter = {
  // An ephemeral session skips the iOS prompt about signing in to the page.
  openInAppBrowser: async (url, returnUrl) =>
    void (await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true })),
  openUrl: (url) => Linking.openURL(url),
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`,
    ),
  openSettings: () => Linking.openSettings(),
  shareText: async (message) => void (await Share.share({ message })),
  copyText: async (text) => void (await setStringAsync(text)),
  playHaptic: (kind) => void HAPTICS[kind](),
  createUuid: randomUUID,
};
