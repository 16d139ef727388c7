import type { Coordinates } from '../../lib/geo';

// Degrees of latitude and longitude have nearly the same length in Ghana.
function getDistanceDegrees(from: Coordinates, to: Coordinates): number {
  return Math.hypot(from.lat - to.lat, from.lng - to.lng);
}

/** Drops the part of `route` behind `position`, since positions arrive more often than routes. */
export function getRemainingRoute(route: Coordinates[], position: Coordinates): Coordinates[] {
  const detours = route.slice(1).map((end, index) => {
    const start = route[index] ?? end;
    return (
      getDistanceDegrees(start, position) +
      getDistanceDegrees(position, end) -
      getDistanceDegrees(start, end)
    );
  });
  const segmentIndex = detours.indexOf(Math.min(...detours));
  return [position, ...route.slice(segmentIndex + 1)];
}
