import { formatDay, formatTime } from '../lib/dates';
import { useIsOnline } from '../stores/connection';

/** A header subtitle with the age of cached data, while offline or after a failed refetch. */
export function useLastUpdatedLabel(query: {
  dataUpdatedAt: number;
  error: unknown;
}): string | undefined {
  const isStale = !useIsOnline() || Boolean(query.error);
  if (!isStale || query.dataUpdatedAt === 0) return undefined;
  // The day and the time together do not fit beside the Offline badge.
  const day = formatDay(query.dataUpdatedAt);
  return day === 'Today'
    ? `Last updated ${formatTime(query.dataUpdatedAt)}`
    : `Last updated: ${day}`;
}
