import type { LocationAdapter, Position } from '@soako/mobile/src/adapters';
import { createPermissionAdapter } from './permissions';

const OSU = { lat: 5.556, lng: -0.182 };

let updateTimer: ReturnType<typeof setInterval> | undefined;

/** The browser's position when the page already has that permission, otherwise Osu. */
async function getCurrentPosition(): Promise<Position> {
  const at = new Date().toISOString();
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'granted') return { ...OSU, at };
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
  return { lat: coords.latitude, lng: coords.longitude, at };
}

export const location: LocationAdapter = {
  ...createPermissionAdapter('location'),
  getCurrentPosition,
  async startUpdates(intervalMs, listener) {
    const reportPosition = (): Promise<void> => getCurrentPosition().then(listener);
    clearInterval(updateTimer);
    updateTimer = setInterval(reportPosition, intervalMs);
    await reportPosition();
  },
  stopUpdates: async () => clearInterval(updateTimer),
};
