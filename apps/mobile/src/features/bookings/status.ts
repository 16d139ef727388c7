import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';

type Status = Schemas['BookingStatus'];

/** The statuses of an accepted job, in order. */
export const JOB_STATUSES: Status[] = [
  'assigned',
  'en_route',
  'arrived',
  'in_progress',
  'completed',
];

export const statusLabels: Record<Status, string> = {
  pending: 'Pending',
  assigned: 'Accepted',
  en_route: 'On the way',
  arrived: 'Arrived',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
  failed: 'Not completed',
};

export const statusTones: Record<Status, Tone> = {
  pending: 'warning',
  assigned: 'info',
  en_route: 'accent',
  arrived: 'accent',
  in_progress: 'accent',
  completed: 'success',
  cancelled: 'error',
  failed: 'error',
};

/** The driver shares a position in these statuses. */
export function isLive(status: Status): boolean {
  return status === 'en_route' || status === 'arrived' || status === 'in_progress';
}

export function isEnded(status: Status): boolean {
  return status === 'completed' || status === 'cancelled' || status === 'failed';
}

export function isCancellable(status: Status): boolean {
  return status === 'pending' || status === 'assigned';
}

/** The time under which a booking is listed. */
export function getBookingTime(booking: Schemas['Booking']): string {
  return booking.scheduledFor ?? booking.createdAt;
}

export function getStatusTime(booking: Schemas['Booking']): string {
  return booking.statusHistory.at(-1)?.at ?? booking.createdAt;
}

/** The live booking first, then the earliest. */
export function sortByUrgency(bookings: Schemas['Booking'][]): Schemas['Booking'][] {
  return [...bookings].sort(
    (a, b) =>
      Number(isLive(b.status)) - Number(isLive(a.status)) ||
      Date.parse(getBookingTime(a)) - Date.parse(getBookingTime(b)),
  );
}
