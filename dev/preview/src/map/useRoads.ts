import type { Coordinates } from '@soako/mobile/src/lib/geo';
import { useEffect, useMemo, useState } from 'react';
import { apiUrl } from '../settings';
import type { Viewport } from './viewport';

interface Road {
  class: 'major' | 'minor';
  points: [number, number][];
}

type Box = Record<'south' | 'west' | 'north' | 'east', number>;

const BLOCK_DEGREES = 0.0009;
const MAX_BLOCKS_ACROSS = 60;

/** A warped grid with gaps, fixed to the ground so that it pans with the map. */
function generateRoads({ south, west, north, east }: Box): Road[] {
  const step =
    BLOCK_DEGREES *
    2 ** Math.max(0, Math.ceil(Math.log2((north - south) / BLOCK_DEGREES / MAX_BLOCKS_ACROSS)));
  const getJunction = (row: number, column: number): [number, number] => [
    (row + 1.4 * Math.sin(column / 4) + 0.18 * Math.sin(row * 5)) * step,
    (column + 1.2 * Math.sin(row / 5) + 0.22 * Math.sin(column * 7)) * step,
  ];
  const roads: Road[] = [];
  const addRoad = (lineIndex: number, seed: number, points: Road['points']): void => {
    if (lineIndex % 7 === 0) roads.push({ class: 'major', points });
    else if (Math.sin(seed * 12.9898) > -0.7) roads.push({ class: 'minor', points });
  };
  for (let row = Math.floor(south / step) - 2; row < north / step + 2; row++) {
    for (let column = Math.floor(west / step) - 2; column < east / step + 2; column++) {
      addRoad(row, row * column, [getJunction(row, column), getJunction(row, column + 1)]);
      addRoad(column, row * column + row, [getJunction(row, column), getJunction(row + 1, column)]);
    }
  }
  return roads;
}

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
