import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getAdapters, type Position, type Unsubscribe } from '../../adapters';
import { sendJson } from '../../api/client';
import { driverQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { createSerialTask } from '../../lib/createSerialTask';
import { getNow } from '../../lib/dates';
import { useSessionStore } from '../../stores/session';
import { jobsQueryOptions } from './queries';
import { useStageQueue } from './stageQueue';
import { applyStageChanges } from './stages';

const TRIP_INTERVAL_MS = 10_000;
const IDLE_INTERVAL_MS = 60_000;

/** `hasFailed` means that positions are due, but the permission or location services are off. */
export const useLocationReporting = create(() => ({ hasFailed: false }));

let isRunning = false;
let appliedIntervalMs: number | undefined;

function getRequiredInterval(): number | undefined {
  const driver = queryClient.getQueryData(driverQueryOptions.queryKey);
  if (!isRunning || !driver?.verified || !driver.online) return undefined;
  const { changes } = useStageQueue.getState();
  const isOnTrip = queryClient
    .getQueryData(jobsQueryOptions.queryKey)
    ?.map((job) => applyStageChanges(job, changes).status)
    .some((status) => status === 'en_route' || status === 'in_progress');
  return isOnTrip ? TRIP_INTERVAL_MS : IDLE_INTERVAL_MS;
}

/** A position that fails is not retried, since the next one replaces it. */
function reportPosition({ lat, lng, at }: Position): void {
  if (useSessionStore.getState().user?.role !== 'driver' || !getRequiredInterval()) return;
  // On a slow phone clock, every position would look stale to the server.
  const serverTime = new Date(Date.parse(at) + getNow() - Date.now()).toISOString();
  void Promise.allSettled([sendJson('post', '/driver/locations', { lat, lng, at: serverTime })]);
}

async function applyRequiredInterval(): Promise<void> {
  const { location } = getAdapters();
  const isPermitted = (await location.getPermission()) === 'granted';
  const requiredIntervalMs = getRequiredInterval();
  const intervalMs = isPermitted ? requiredIntervalMs : undefined;
  // Android refuses to start a foreground service from the background.
  const isDeferred = intervalMs !== undefined && AppState.currentState === 'background';

  if (intervalMs !== appliedIntervalMs && !isDeferred) {
    await (intervalMs ? location.startUpdates(intervalMs, reportPosition) : location.stopUpdates());
    appliedIntervalMs = intervalMs;
  }
  useLocationReporting.setState({ hasFailed: requiredIntervalMs !== undefined && !isPermitted });
}

/** Starts, adjusts or stops position updates to match the driver's state. */
export const syncLocationReporting = createSerialTask(() =>
  applyRequiredInterval().catch(() => useLocationReporting.setState({ hasFailed: true })),
);

export function startLocationReporting(): Unsubscribe {
  isRunning = true;
  const unsubscribes = [
    new QueryObserver(queryClient, driverQueryOptions).subscribe(syncLocationReporting),
    new QueryObserver(queryClient, jobsQueryOptions).subscribe(syncLocationReporting),
    useStageQueue.subscribe(syncLocationReporting),
  ];
  const appStateSubscription = AppState.addEventListener('change', syncLocationReporting);
  void syncLocationReporting();
  return () => {
    isRunning = false;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
    void syncLocationReporting();
  };
}
