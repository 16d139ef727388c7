import type { Schemas } from '../../api/types';
import { errorMessages } from '../../api/errorMessages';
import { isEnded, isLive, JOB_STATUSES } from '../bookings';

type Booking = Schemas['Booking'];
type Status = Schemas['BookingStatus'];

/** The stages that a driver can reach without a connection. Accepting needs the server's response. */
export type Stage = Extract<Status, 'en_route' | 'arrived' | 'in_progress' | 'completed'>;

const MAX_EARLY_START_MS = 2 * 60 * 60 * 1000;

export const nextStages: Partial<Record<Status, Stage>> = {
  assigned: 'en_route',
  en_route: 'arrived',
  arrived: 'in_progress',
  in_progress: 'completed',
};

export const stageLabels: Record<Stage, string> = {
  en_route: 'En route',
  arrived: 'Arrived',
  in_progress: 'Started',
  completed: 'Completed',
};

/** The job as it will be once `changes` are sent. A job that the server has ended stays ended. */
export function applyStageChanges(
  job: Booking,
  changes: { bookingId: string; status: Stage }[],
): Booking {
  const status = changes.filter((change) => change.bookingId === job.id).at(-1)?.status;
  const isAhead =
    status &&
    !isEnded(job.status) &&
    JOB_STATUSES.indexOf(status) > JOB_STATUSES.indexOf(job.status);
  return isAhead ? { ...job, status } : job;
}

/** The server's reason to refuse `en_route`, known in advance so that it is not found out after a queued trip. */
export function getStartError(job: Booking, jobs: Booking[], now: number): string | undefined {
  if (job.status !== 'assigned') return undefined;
  if (job.scheduledFor && Date.parse(job.scheduledFor) - now > MAX_EARLY_START_MS)
    return errorMessages.start_too_early;
  return jobs.some((other) => other.id !== job.id && isLive(other.status))
    ? errorMessages.driver_busy
    : undefined;
}
