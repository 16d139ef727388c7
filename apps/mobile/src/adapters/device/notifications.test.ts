import * as Notifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('reports the tap that started the app, and clears it', () => {
  const data = { bookingId: 'booking-1' };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
