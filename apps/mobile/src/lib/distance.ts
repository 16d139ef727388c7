/** "350 m" or "1.2 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(1)} km`;
}
