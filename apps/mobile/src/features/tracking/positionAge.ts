import type { Schemas } from '../../api/types';

const STALE_POSITION_MINUTES = 2;

/** The whole minutes since a position that is overdue. A driver who has arrived sends none. */
export function getStalePositionMinutes(
  status: Schemas['BookingStatus'],
  position: Schemas['TimedPosition'] | undefined,
  now: number,
): number | undefined {
  if (!position || (status !== 'en_route' && status !== 'in_progress')) return undefined;
  const ageMinutes = Math.floor((now - Date.parse(position.at)) / 60_000);
  return ageMinutes >= STALE_POSITION_MINUTES ? ageMinutes : undefined;
}
