import type { Schemas } from '../../api/types';
import { formatTime, parseAccraTime, toAccraTime } from '../../lib/dates';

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

const MINIMUM_LEAD_MINUTES = 60;
const GENERATION_LEAD_MS = 24 * 60 * 60 * 1000;

/** Today at `timeOfDay` ("07:00") in Accra. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseAccraTime(`${toAccraTime().format('YYYY-MM-DD')} ${timeOfDay}`).toDate();
}

/** "Every Thursday, 7:00 am" or "Every other Thursday, 7:00 am". */
export function describeSchedule({ weekday, frequency, timeOfDay }: Schedule): string {
  const prefix = frequency === 'weekly' ? 'Every' : 'Every other';
  return `${prefix} ${WEEKDAY_NAMES[weekday]}, ${formatTime(parseTimeOfDay(timeOfDay))}`;
}

/** Previews the server's choice: the next occurrence at least 60 minutes after `now`. */
export function getFirstPickupTime({ weekday, timeOfDay }: Schedule, now: number): Date {
  const earliest = toAccraTime(now).add(MINIMUM_LEAD_MINUTES, 'minute');
  const occurrence = parseAccraTime(`${earliest.day(weekday).format('YYYY-MM-DD')} ${timeOfDay}`);
  return (occurrence.isBefore(earliest) ? occurrence.add(1, 'week') : occurrence).toDate();
}

export function isChargedAtOnce(pickupTime: Date, now: number): boolean {
  return pickupTime.getTime() - now <= GENERATION_LEAD_MS;
}

/** The booked pickup, if there is one, then the ones to come. */
export function listPickupTimes({ upcomingPickup, nextDates }: Schemas['Subscription']): string[] {
  return upcomingPickup ? [upcomingPickup.scheduledFor, ...nextDates] : nextDates;
}
