import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { system } from './system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test('opens directions in the platform’s own maps app', async () => {
  const expectedUrl = Platform.select({ ios: 'maps://?daddr=5.67,0', android: 'geo:0,0?q=5.67,0' });
  await system.openDirections({ lat: 5.67, lng: 0 });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'));
  await expect(system.openUrl('tel:+233240000001')).rejects.toThrow('no activity found');
});

test('opens the settings without passing on a press event', async () => {
  await system.openSettings({ nativeEvent: {} });
  expect(Linking.openSettings).toHaveBeenLastCalledWith();
});

test('opens a payment page in an ephemeral session', async () => {
  await system.openInAppBrowser('https://pay.example.com/1', 'soako://payment');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example.com/1',
    'soako://payment',
    {
      preferEphemeralSession: true,
    },
  );
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await system.shareText('Receipt SK7Q2M4X');
  expect(share).toHaveBeenCalledWith({ message: 'Receipt SK7Q2M4X' });
});

test('copies text to the clipboard', async () => {
  await system.copyText('SK7Q2M4X');
  expect(setStringAsync).toHaveBeenCalledWith('SK7Q2M4X');
});

test.each([
  ['success', NotificationFeedbackType.Success],
  ['error', NotificationFeedbackType.Error],
] as const)('plays the %s haptic', (kind, expectedType) => {
  system.playHaptic(kind);
  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test('plays the selection haptic', () => {
  system.playHaptic('selection');
  expect(selectionAsync).toHaveBeenCalled();
});
