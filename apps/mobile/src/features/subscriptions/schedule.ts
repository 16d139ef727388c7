import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { parseAccraTime, toAccraTime } from '../../lib/dates';
import { getScheduleError } from '../booking/schedule';

type Schedule = Pick<Schemas['Subscription'], 'weekday' | 'frequency' | 'timeOfDay'>;

/** Indexed as the API does, from Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const GENERATION_LEAD_MS = 24 * 60 * 60 * 1000;

/** Today at `timeOfDay` ("07:00") in Accra. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseAccraTime(`${toAccraTime().format('YYYY-MM-DD')} ${timeOfDay}`).toDate();
}

/** "Every Thursday" or "Every other Thursday". */
export function describeSchedule({ weekday, frequency }: Schedule): string {
  return `${frequency === 'weekly' ? 'Every' : 'Every other'} ${WEEKDAY_NAMES[weekday]}`;
}

/** Previews the server's choice: the next occurrence at least 60 minutes after `now`. */
export function getFirstPickupTime({ weekday, timeOfDay }: Schedule, now: number): Date {
  const day = toAccraTime(now).day(weekday).format('YYYY-MM-DD');
  const occurrence = parseAccraTime(`${day} ${timeOfDay}`);
  const isTooSoon = getScheduleError(occurrence.toDate(), now) === errorMessages.schedule_too_soon;
  return occurrence.add(isTooSoon ? 1 : 0, 'week').toDate();
}

export function isChargedAtOnce(pickupTime: Date, now: number): boolean {
  return pickupTime.getTime() - now <= GENERATION_LEAD_MS;
}

/** The booked pickup, if there is one, then the ones to come. */
export function listPickupTimes({ upcomingPickup, nextDates }: Schemas['Subscription']): string[] {
  return upcomingPickup ? [upcomingPickup.scheduledFor, ...nextDates] : nextDates;
}
