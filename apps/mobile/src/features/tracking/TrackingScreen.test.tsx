import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPermission } from '../../../test/adapters';
import { buildBooking } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { FakeSocketServer, TEST_SOCKET_URL } from '../../../test/FakeSocketServer';
import { renderScreen } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { queryClient } from '../../api/queryClient';
import { socket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { setServerTime } from '../../lib/dates';
import { useConnectionStore } from '../../stores/connection';
import * as trackingActions from './TrackingActions';
import { TrackingScreen } from './TrackingScreen';

const bookingId = 'booking-1';
const routeUpdatedAt = '2027-01-11T10:00:00Z';
const TRACKING_PATH = `/bookings/${bookingId}/tracking`;
const FIRST_TRACKING = {
  position: { lat: 5.57, lng: -0.19, at: routeUpdatedAt },
  etaMinutes: 6,
  distanceMeters: 1800,
  routeUpdatedAt,
};

let server: FakeSocketServer;

beforeEach(() => {
  server = new FakeSocketServer();
  setServerTime('2027-01-11T10:00:40Z');
});

afterEach(() => {
  act(() => socket.disconnect());
  server.stop();
  jest.restoreAllMocks();
});

function replyWithBooking(overrides: Partial<Schemas['Booking']>) {
  fakeApi.onGet(`/bookings/${bookingId}`).reply(200, buildBooking(overrides));
}

async function renderTracking(overrides: Partial<Schemas['Booking']> = {}) {
  replyWithBooking({ status: 'en_route', ...overrides });
  fakeApi.onGet(TRACKING_PATH).reply(200, FIRST_TRACKING);
  socket.connect(TEST_SOCKET_URL, 'test-token');
  await waitFor(() => expect(useConnectionStore.getState().isSocketConnected).toBe(true));
  const result = await renderScreen(TrackingScreen, { params: { bookingId } });
  await screen.findByRole('button', { name: 'Details' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return result;
}

function emitPosition(time: string, overrides: Partial<Schemas['DriverLocationEvent']>) {
  const event = { bookingId, lat: 5.565, lng: -0.185, at: `2027-01-11T${time}Z`, routeUpdatedAt };
  act(() => server.emit('driver:location', { ...event, ...overrides }));
}

function changeStatus(status: Schemas['BookingStatus']) {
  replyWithBooking({ status });
  act(() => server.emit('booking:status', { bookingId, status }));
}

function getMarkerLatitude() {
  return screen.getByLabelText('Driver’s position').props.coordinates.lat;
}

test('a position update changes the marker and the estimate', async () => {
  await renderTracking();

  emitPosition('10:00:10', { lat: 5.566, etaMinutes: 5 });

  expect(await screen.findByText('5 min away')).toBeOnTheScreen();
  expect(getMarkerLatitude()).toBe(5.566);
});

test('a position update does not re-render the rest of the screen', async () => {
  const renderActions = jest.spyOn(trackingActions, 'TrackingActions');
  await renderTracking();
  const expectedRenderCount = renderActions.mock.calls.length;

  emitPosition('10:00:10', { lat: 5.566, etaMinutes: 5 });

  await screen.findByText('5 min away');
  expect(expectedRenderCount).toBeGreaterThan(0);
  expect(renderActions).toHaveBeenCalledTimes(expectedRenderCount);
});

test('scenario 11: an event with an older position moves neither marker nor estimate', async () => {
  await renderTracking();

  emitPosition('10:00:30', { lat: 5.56, etaMinutes: 2 });
  emitPosition('10:00:10', { lat: 5.566, etaMinutes: 5 });

  await screen.findByText('2 min away');
  expect(getMarkerLatitude()).toBe(5.56);
});

test('a response with an older position than the last event does not move the marker back', async () => {
  await renderTracking();
  fakeApi.onGet(TRACKING_PATH).reply(200, { ...FIRST_TRACKING, etaMinutes: 3 });

  emitPosition('10:00:30', { lat: 5.56, routeUpdatedAt: '2027-01-11T10:00:30Z' });

  await screen.findByText('3 min away');
  expect(getMarkerLatitude()).toBe(5.56);
});

test('a position on an unchanged route causes no request', async () => {
  await renderTracking();
  fakeApi.resetHistory();

  emitPosition('10:00:10', { etaMinutes: 5 });

  await screen.findByText('5 min away');
  expect(fakeApi.history.get).toEqual([]);
});

test('without the socket, a new status arrives by polling', async () => {
  await renderTracking();
  jest.useFakeTimers();
  act(() => socket.disconnect());
  replyWithBooking({ status: 'arrived' });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('Kwame is here')).toBeOnTheScreen();
});

test('a new status is announced to screen readers', async () => {
  await renderTracking();

  changeStatus('arrived');

  await screen.findByText('Kwame is here');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Kwame is here. Waiting at Anumansa Street, Osu',
  );
});

test('completion replaces Tracking with Rate', async () => {
  const { navigationActions } = await renderTracking({ status: 'in_progress' });

  changeStatus('completed');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'Rate' } }]),
  );
});

test('Call dials the driver’s number', async () => {
  await renderTracking({ driver: { ...buildBooking().driver!, phone: '+233550000001' } });

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith('tel:+233550000001');
});

test('Chat shows the unread count', async () => {
  await renderTracking({ unreadMessageCount: 2 });

  expect(screen.getByRole('button', { name: 'Chat · 2 new' })).toBeOnTheScreen();
});

test('denied notifications show a banner', async () => {
  Object.assign(getAdapters().notifications, createPermission('denied'));

  await renderTracking();

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

test('Cancel is hidden once the driver is on the way', async () => {
  await renderTracking({ status: 'assigned' });
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();

  changeStatus('en_route');

  await screen.findByText('6 min away');
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});
