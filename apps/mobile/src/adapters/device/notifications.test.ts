import * as Notifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

describe('after a tap has started the app', () => {
  const data = { bookingId: 'booking-1' };

  beforeEach(() => {
    jest.mocked(Notifications.clearLastNotificationResponse).mockClear();
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValue({ notification: { request: { content: { data } } } });
  });

  test('reports the tap to a new subscriber', () => {
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith(data);
  });

  test('clears the tap once it is reported', () => {
    notifications.subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test('reports a denial before the first prompt as undetermined', async () => {
  expect(await notifications.getPermission()).toBe('undetermined');
});

test('reports a denial after the first prompt as denied', async () => {
  await notifications.requestPermission();
  expect(await notifications.getPermission()).toBe('denied');
});

test('shows an alert with sound', async () => {
  await notifications.showAlert({ title: 'New request', body: 'Osu', data: {} });
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
  expect(request.content).toMatchObject({ title: 'New request', sound: true });
});
