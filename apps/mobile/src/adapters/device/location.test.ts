import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: () => new Promise(() => undefined),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
});

function deliverFix(timestamp: number) {
  const runTask = jest.mocked(defineTask).mock.calls[0][1];
  return runTask({
    data: { locations: [{ coords: { latitude: 5.67, longitude: 0 }, timestamp }] },
  });
}

test.each([
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reports status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status, canAskAgain });
  expect(await location.getPermission()).toBe(expected);
});

describe('with location services off on Android', () => {
  let platform: jest.ReplaceProperty<string>;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status: 'granted' });
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  });
  afterEach(() => platform.restore());

  test('reports a granted permission as denied', async () => {
    expect(await location.getPermission()).toBe('denied');
  });

  test('grants a request when the user turns the services on', async () => {
    jest.mocked(Location.enableNetworkProviderAsync).mockResolvedValue();
    expect(await location.requestPermission()).toBe('granted');
  });

  test('denies a request when the user leaves the services off', async () => {
    jest.mocked(Location.enableNetworkProviderAsync).mockRejectedValue(new Error('declined'));
    expect(await location.requestPermission()).toBe('denied');
  });
});

test('reports at most one position per interval', async () => {
  const listener = jest.fn();
  await location.startUpdates(10_000, listener);
  for (const timestamp of [60_000, 61_000, 70_000]) await deliverFix(timestamp);
  expect(listener.mock.calls).toEqual([
    [{ lat: 5.67, lng: 0, at: '1970-01-01T00:01:00.000Z' }],
    [{ lat: 5.67, lng: 0, at: '1970-01-01T00:01:10.000Z' }],
  ]);
});

test('stops a task that has no listener', async () => {
  await location.stopUpdates();
  jest.mocked(Location.stopLocationUpdatesAsync).mockClear();
  await deliverFix(60_000);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('rejects when no fix arrives', async () => {
  jest.useFakeTimers();
  const position = location.getCurrentPosition();
  jest.runAllTimers();
  await expect(position).rejects.toThrow('no position');
});
