import type { Coordinates } from '@soako/mobile/src/lib/geo';
import { useEffect, useMemo, useState } from 'react';
import { apiUrl } from '../apiUrl';
import { generateRoads, type Box, type Road } from './generateRoads';
import type { Viewport } from './viewport';

/** The viewport's box, rounded outwards so that a small pan needs no request. */
function getBox({ center, width, height, pixelsPerDegree }: Viewport): Box {
  const radius = Math.max(width, height) / pixelsPerDegree / 2;
  const step = 2 ** Math.floor(Math.log2(radius));
  return {
    south: Math.floor((center.lat - radius) / step) * step,
    west: Math.floor((center.lng - radius) / step) * step,
    north: Math.ceil((center.lat + radius) / step) * step,
    east: Math.ceil((center.lng + radius) / step) * step,
  };
}

/** The dev server's imported roads, or a generated pattern where it has none. */
export function useRoads(viewport: Viewport): {
  major: Coordinates[][];
  minor: Coordinates[][];
  isImported: boolean;
} {
  const { south, west, north, east } = getBox(viewport);
  const [importedRoads, setImportedRoads] = useState<Road[]>([]);

  useEffect(() => {
    const request = new AbortController();
    fetch(`${apiUrl}/dev/map/roads?south=${south}&west=${west}&north=${north}&east=${east}`, {
      signal: request.signal,
    })
      .then((response) => response.json() as Promise<{ roads?: Road[] }>)
      .then((body) => setImportedRoads(body.roads ?? []))
      // While offline, the last roads stay on screen.
      .catch(() => undefined);
    return () => request.abort();
  }, [south, west, north, east]);

  return useMemo(() => {
    const isImported = importedRoads.length > 0;
    const roads = isImported ? importedRoads : generateRoads({ south, west, north, east });
    const getLines = (roadClass: Road['class']): Coordinates[][] =>
      roads
        .filter((road) => road.class === roadClass)
        .map((road) => road.points.map(([lat, lng]) => ({ lat, lng })));
    return { major: getLines('major'), minor: getLines('minor'), isImported };
  }, [importedRoads, south, west, north, east]);
}
