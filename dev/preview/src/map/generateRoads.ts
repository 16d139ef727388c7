export interface Road {
  class: 'major' | 'minor';
  points: [number, number][];
}

export type Box = Record<'south' | 'west' | 'north' | 'east', number>;

const BLOCK_DEGREES = 0.0009;
const MAX_BLOCKS_ACROSS = 60;

/** A warped grid with gaps, fixed to the ground so that it pans with the map. */
export function generateRoads({ south, west, north, east }: Box): Road[] {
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
