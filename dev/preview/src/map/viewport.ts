import { getBounds, type Coordinates } from '@soako/mobile/src/lib/geo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Near the equator a degree has the same length on both axes, so one scale serves both. */
export interface Viewport extends Size {
  center: Coordinates;
  pixelsPerDegree: number;
}

const FOCUS_MARGIN = 56;

export function fitViewport(points: Coordinates[], size: Size, topInset: number): Viewport {
  const { center, latSpan, lngSpan } = getBounds(points);
  const getFreeLength = (length: number): number =>
    Math.max(length - 2 * FOCUS_MARGIN, FOCUS_MARGIN);
  const pixelsPerDegree = Math.min(
    getFreeLength(size.width) / lngSpan,
    getFreeLength(size.height - topInset) / latSpan,
  );
  return {
    ...size,
    pixelsPerDegree,
    center: { ...center, lat: center.lat + topInset / 2 / pixelsPerDegree },
  };
}

export function projectCoordinates(
  { center, pixelsPerDegree, width, height }: Viewport,
  { lat, lng }: Coordinates,
): Point {
  return {
    x: width / 2 + (lng - center.lng) * pixelsPerDegree,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  };
}

export function offsetCoordinates(
  { lat, lng }: Coordinates,
  offset: Point,
  viewport: Viewport,
): Coordinates {
  return {
    lat: lat - offset.y / viewport.pixelsPerDegree,
    lng: lng + offset.x / viewport.pixelsPerDegree,
  };
}

export function createSvgPath(viewport: Viewport, lines: Coordinates[][]): string {
  const formatPoint = (coordinates: Coordinates): string => {
    const { x, y } = projectCoordinates(viewport, coordinates);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines
    .filter((line) => line.length > 0)
    .map((line) => `M${line.map(formatPoint).join('L')}`)
    .join('');
}
