import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPermission } from '../../../test/adapters';
import { buildUser } from '../../../test/builders';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { FakeSocketServer } from '../../../test/FakeSocketServer';
import { renderApp, renderElement } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { navigationRef } from '../../navigation/routes';
import { useConnectionStore } from '../../stores/connection';
import { NotificationsOffBanner } from './NotificationsOffBanner';

const TOKEN_PATH = '/me/device-token';
const bookingId = 'booking-1';

let socketServer: FakeSocketServer;

beforeEach(() => {
  socketServer = new FakeSocketServer();
});

afterEach(() => socketServer.stop());

async function startApp({ pushEnabled = false, tokenStatus = 204, chatMessages = true } = {}) {
  fakeApi.onGet('/config').reply(200, { pushEnabled, serverTime: new Date().toISOString() });
  fakeApi.onPut(TOKEN_PATH).reply(tokenStatus);
  fakeApi.onGet('/me/notification-settings').reply(200, { bookingUpdates: true, chatMessages });
  await renderApp();
  await waitFor(() => expect(useConnectionStore.getState().isSocketConnected).toBe(true));
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.config)).toBeDefined());
}

/** Resolves once the app has refetched what the notification invalidates. */
async function emitNotification(type = 'driver_arrived') {
  act(() =>
    socketServer.emit('notification:new', { type, title: 'Arrived', body: 'Come out.', bookingId }),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('registers the device token once when push is enabled', async () => {
  await startApp({ pushEnabled: true });
  await emitNotification();
  expect(getRequestBodies('put', TOKEN_PATH)).toEqual([
    { platform: 'android', token: 'device-token' },
  ]);
});

test('leaves the alert to the push once the token is registered', async () => {
  await startApp({ pushEnabled: true });
  await waitFor(() => expect(fakeApi.history.put).not.toEqual([]));
  await emitNotification();
  expect(getAdapters().notifications.showAlert).not.toHaveBeenCalled();
});

test('requests no device token when push is disabled', async () => {
  await startApp();

  // The alert proves that the app has run its effects since it received the configuration.
  await emitNotification();
  await waitFor(() => expect(getAdapters().notifications.showAlert).toHaveBeenCalled());

  expect(getAdapters().notifications.getDeviceToken).not.toHaveBeenCalled();
});

test.each([[{ pushEnabled: false }], [{ pushEnabled: true, tokenStatus: 503 }]])(
  'shows one local alert with %o',
  async (options) => {
    await startApp(options);
    await emitNotification();
    expect(jest.mocked(getAdapters().notifications.showAlert).mock.calls).toEqual([
      [{ title: 'Arrived', body: 'Come out.', data: { type: 'driver_arrived', bookingId } }],
    ]);
  },
);

test('shows the alert inside the app without the permission', async () => {
  Object.assign(getAdapters().notifications, createPermission('denied'));
  await startApp({ pushEnabled: true });
  await emitNotification();
  expect(await screen.findByText('Arrived · Come out.')).toBeOnTheScreen();
});

test('shows no local alert for a category that is switched off', async () => {
  await startApp({ chatMessages: false });
  await emitNotification('message_received');
  expect(getAdapters().notifications.showAlert).not.toHaveBeenCalled();
});

test.each([
  ['customer', { type: 'driver_nearby', bookingId }, 'Tracking'],
  ['customer', { type: 'message_received', bookingId }, 'Chat'],
  ['customer', { type: 'refund_issued', bookingId }, 'Wallet'],
  ['customer', { type: 'subscription_paused', subscriptionId: 'subscription-1' }, 'Subscriptions'],
  ['driver', { type: 'job_offered', bookingId }, 'JobDetail'],
  ['driver', {}, 'Notifications'],
] as const)('a %s’s tap on %o opens %s from a cold start', async (role, data, expectedRoute) => {
  jest.mocked(getAdapters().notifications.subscribeToTaps).mockImplementation((listener) => {
    listener(data);
    return jest.fn();
  });
  await renderApp({ user: buildUser({ role }) });
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute));
});

test.each([
  ['undetermined', 1],
  ['denied', 0],
] as const)(
  'with permission %s, the banner prompts %d times by itself',
  async (permission, expectedCount) => {
    Object.assign(getAdapters().notifications, createPermission(permission));
    await renderElement(<NotificationsOffBanner asksOnMount />);
    expect(getAdapters().notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

test('the banner leads to Settings when notifications are blocked', async () => {
  Object.assign(getAdapters().notifications, createPermission('blocked'));
  await renderElement(<NotificationsOffBanner />);
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});
