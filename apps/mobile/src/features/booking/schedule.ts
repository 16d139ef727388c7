import { hasErrorCode } from '../../api/ApiError';
import { errorMessages } from '../../api/errorMessages';
import { toAccraTime } from '../../lib/dates';

const MIN_LEAD_MINUTES = 60;
export const MAX_LEAD_DAYS = 30;
const OPENING_HOUR = 6;
const CLOSING_HOUR = 19;
const SLOT_MINUTES = 30;

/** The limit that `time` breaks, in the customer's words. Each bound is itself allowed. */
export function getScheduleError(time: Date | string, now: number): string | undefined {
  const scheduled = toAccraTime(time);
  if (scheduled.diff(now, 'minute', true) < MIN_LEAD_MINUTES)
    return errorMessages.schedule_too_soon;
  if (scheduled.isAfter(toAccraTime(now).add(MAX_LEAD_DAYS, 'day')))
    return errorMessages.schedule_too_far;
  const hourOfDay = scheduled.diff(scheduled.startOf('day'), 'hour', true);
  if (hourOfDay < OPENING_HOUR || hourOfDay > CLOSING_HOUR)
    return errorMessages.schedule_outside_hours;
  return undefined;
}

/** The first allowed half hour that stays allowed for long enough to finish the checkout. */
export function suggestScheduleTime(now: number): Date {
  const checkoutEndTime = toAccraTime(now).add(15, 'minute').valueOf();
  let slot = toAccraTime(now).startOf('hour');
  while (getScheduleError(slot.toDate(), checkoutEndTime)) slot = slot.add(SLOT_MINUTES, 'minute');
  return slot.toDate();
}

export function isScheduleError(error: unknown): boolean {
  return hasErrorCode(error, 'schedule_too_soon', 'schedule_too_far', 'schedule_outside_hours');
}
