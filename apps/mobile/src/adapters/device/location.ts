import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import type { LocationAdapter, PermissionState, Position } from '../types';
import { createPermissionAdapter } from './permissions';

const TASK_NAME = 'driver-location';
const POSITION_TIMEOUT_MS = 20_000;

let subscription:
  { intervalMs: number; listener: (position: Position) => void; lastTimestamp: number } | undefined;

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() };
}

async function stopUpdates(): Promise<void> {
  subscription = undefined;
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}

// The system may run the task before any screen mounts, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // The task outlived the process that started it.
  if (!subscription) return stopUpdates();
  const latestFix = error ? undefined : data.locations.at(-1);
  // iOS ignores timeInterval. The margin keeps an Android fix that arrives slightly early.
  if (
    !latestFix ||
    latestFix.timestamp - subscription.lastTimestamp < subscription.intervalMs * 0.9
  )
    return;
  subscription.lastTimestamp = latestFix.timestamp;
  subscription.listener(toPosition(latestFix));
});

// Updates that start in the foreground continue with the screen off under the
// while-in-use permission, so the app never asks for background location.
const appPermission = createPermissionAdapter(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

/** With location services off, Android keeps the permission and starts updates that never arrive. */
async function areServicesOff(permission: PermissionState): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    permission === 'granted' &&
    !(await Location.hasServicesEnabledAsync())
  );
}

export const location: LocationAdapter = {
  async getPermission() {
    const permission = await appPermission.getPermission();
    return (await areServicesOff(permission)) ? 'denied' : permission;
  },

  async requestPermission() {
    const permission = await appPermission.requestPermission();
    if (!(await areServicesOff(permission))) return permission;
    // Shows the system's dialog, and rejects when the user declines it.
    return Location.enableNetworkProviderAsync().then(
      () => 'granted',
      () => 'denied',
    );
  },

  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then((fix) => resolve(toPosition(fix)), reject)
        .finally(() => clearTimeout(timeout));
    }),

  async startUpdates(intervalMs, listener) {
    subscription = { intervalMs, listener, lastTimestamp: 0 };
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: intervalMs,
      distanceInterval: 0,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Soako is sharing your location',
        notificationBody: 'Go offline to stop sharing.',
        notificationColor: colors.accent,
        killServiceOnDestroy: true,
      },
    });
  },

  stopUpdates,
};
