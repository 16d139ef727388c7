import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createPermission } from '../../../test/adapters';
import { buildBooking, buildDriver, buildUser } from '../../../test/builders';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { getAdapters } from '../../adapters';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { setServerTime } from '../../lib/dates';
import { endSession, useSessionStore } from '../../stores/session';
import {
  startLocationReporting,
  syncLocationReporting,
  useLocationReporting,
} from './locationReporting';
import { enqueueStageChange } from './stageQueue';

let stopReporting: () => void;

const getStartCalls = () => jest.mocked(getAdapters().location.startUpdates).mock.calls;
const listIntervals = () => getStartCalls().map(([intervalMs]) => intervalMs);

async function startReporting(status?: Schemas['BookingStatus'], driver = buildDriver()) {
  useSessionStore.setState({ token: 'test-token', user: buildUser({ role: 'driver' }) });
  queryClient.setQueryData(queryKeys.driver, driver);
  queryClient.setQueryData(queryKeys.jobs, status ? [buildBooking({ status })] : []);
  stopReporting = startLocationReporting();
  await syncLocationReporting();
}

function deliverPosition() {
  const [, listener] = getStartCalls()[0];
  listener({ lat: 5.67, lng: 0, at: new Date().toISOString() });
}

afterEach(async () => {
  AppState.currentState = 'active';
  stopReporting();
  await syncLocationReporting();
});

test.each([
  [undefined, 60_000],
  ['assigned', 60_000],
  ['en_route', 10_000],
  ['in_progress', 10_000],
] as const)('with job status %s, reports every %d ms', async (status, expectedIntervalMs) => {
  await startReporting(status);
  expect(listIntervals()).toEqual([expectedIntervalMs]);
});

test.each([[{ online: false }], [{ verified: false }]])(
  'does not report for a driver with %o',
  async (overrides) => {
    await startReporting('en_route', buildDriver(overrides));
    expect(listIntervals()).toEqual([]);
  },
);

test('speeds up for a stage change that is not sent yet', async () => {
  await startReporting('assigned');
  enqueueStageChange({ bookingId: 'booking-1', status: 'en_route' });
  await waitFor(() => expect(listIntervals()).toEqual([60_000, 10_000]));
});

test('stops when the driver goes offline', async () => {
  await startReporting('en_route');
  jest.mocked(getAdapters().location.stopUpdates).mockClear();
  queryClient.setQueryData(queryKeys.driver, buildDriver({ online: false }));
  await waitFor(() => expect(getAdapters().location.stopUpdates).toHaveBeenCalled());
});

test('sends no position that arrives after sign-out', async () => {
  await startReporting('en_route');
  await endSession('signed_out');
  jest.useFakeTimers();
  deliverPosition();
  await syncLocationReporting();
  // A request reaches fakeApi only after axios's asynchronous interceptors.
  await jest.advanceTimersByTimeAsync(0);
  expect(fakeApi.history.post).toEqual([]);
});

test('waits for the foreground before it restarts the service', async () => {
  await startReporting('en_route');
  AppState.currentState = 'background';
  queryClient.setQueryData(queryKeys.jobs, []);
  await syncLocationReporting();
  expect(listIntervals()).toEqual([10_000]);

  AppState.currentState = 'active';
  await syncLocationReporting();
  expect(listIntervals()).toEqual([10_000, 60_000]);
});

test('stamps a position with the server’s clock', async () => {
  await startReporting();
  setServerTime('2030-01-01T09:00:30Z');
  deliverPosition();
  await waitFor(() =>
    expect(getRequestBodies('post', '/driver/locations')).toEqual([
      { lat: 5.67, lng: 0, at: expect.stringContaining('2030-01-01T09:00') },
    ]),
  );
});

describe('without the permission', () => {
  beforeEach(async () => {
    Object.assign(getAdapters().location, createPermission('undetermined'));
    await startReporting();
  });

  test('reports a failure', () => {
    expect(useLocationReporting.getState().hasFailed).toBe(true);
  });

  test('shows no prompt', () => {
    expect(getAdapters().location.requestPermission).not.toHaveBeenCalled();
  });
});

test('reports a failure when location services are off', async () => {
  jest.mocked(getAdapters().location.startUpdates).mockRejectedValue(new Error('services are off'));
  await startReporting();
  expect(useLocationReporting.getState().hasFailed).toBe(true);
});
