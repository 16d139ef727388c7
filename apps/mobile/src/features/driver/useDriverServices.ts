import { useEffect } from 'react';
import { useUser } from '../../stores/session';
import { startLocationReporting } from './locationReporting';
import { startStageQueue } from './stageQueue';

/** Runs the stage queue and location reporting for as long as a driver is signed in. */
export function useDriverServices(): void {
  const isDriver = useUser().role === 'driver';
  useEffect(() => (isDriver ? startStageQueue() : undefined), [isDriver]);
  useEffect(() => (isDriver ? startLocationReporting() : undefined), [isDriver]);
}
