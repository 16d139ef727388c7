import { decode } from '@mapbox/polyline';

export interface Coordinates {
  lat: number;
  lng: number;
}

const ACCRA_CENTER: Coordinates = { lat: 5.56, lng: -0.205 };

export function decodePolyline(polyline: string): Coordinates[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** The box around `points`, at least a few streets wide. With no points it shows central Accra. */
export function getBounds(points: Coordinates[]): {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
} {
  if (points.length === 0) return { center: ACCRA_CENTER, latSpan: 0.05, lngSpan: 0.05 };
  const minimumSpan = 0.004;
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latSpan: Math.max(north - south, minimumSpan),
    lngSpan: Math.max(east - west, minimumSpan),
  };
}
