import dayjs, { extend, type ConfigType, type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

extend(utc);
extend(timezone);

export const ACCRA_TIME_ZONE = 'Africa/Accra';

let serverClockOffsetMs = 0;

export function setServerTime(serverTime: ConfigType): void {
  serverClockOffsetMs = dayjs(serverTime).valueOf() - Date.now();
}

/** Epoch milliseconds on the server's clock, since a phone's clock may be wrong. */
export function getNow(): number {
  return Date.now() + serverClockOffsetMs;
}

/** An instant (default: now) in Accra time, whatever the phone's own zone. */
export function toAccraTime(instant: ConfigType = getNow()): Dayjs {
  return dayjs(instant).tz(ACCRA_TIME_ZONE);
}

/** Reads a wall-clock time such as "2027-01-14 07:00" as Accra time. */
export function parseAccraTime(wallClockTime: string): Dayjs {
  return dayjs.tz(wallClockTime, ACCRA_TIME_ZONE);
}

/** "7:00 am" */
export function formatTime(instant: ConfigType): string {
  return toAccraTime(instant).format('h:mm a');
}

/** "Thu 14 Jan", with the year when it is not the current one. */
export function formatDate(instant: ConfigType): string {
  const time = toAccraTime(instant);
  return time.format(time.year() === toAccraTime().year() ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** In UTC, because `startOf` in a named zone makes several Intl calls, which are slow under Hermes. */
function getCalendarDay(instant?: ConfigType): Dayjs {
  return dayjs.utc(toAccraTime(instant).format('YYYY-MM-DD'));
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(instant: ConfigType): string {
  const dayOffset = getCalendarDay(instant).diff(getCalendarDay(), 'day');
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(instant);
}

/** "Today, 8:14 am" or "Thu 14 Jan, 7:00 am". */
export function formatDateTime(instant: ConfigType): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** "4:12". A negative duration reads "0:00". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
