import type { Schemas } from '../../api/types';

type Driver = Schemas['DriverOption'];

export const DRIVER_ORDERS = [
  {
    label: 'Nearest',
    compare: (a: Driver, b: Driver): number => a.distanceMeters - b.distanceMeters,
  },
  {
    label: 'Top rated',
    compare: (a: Driver, b: Driver): number =>
      b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount,
  },
] as const;

export type DriverOrder = (typeof DRIVER_ORDERS)[number];
