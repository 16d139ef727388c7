import type { Schemas } from '../../api/types';

export interface Variant {
  label: string;
  /** What one unit of the price buys. */
  unit: string;
}

export const rubbishSizes: Record<Schemas['Size'], Variant> = {
  small: { label: 'Small', unit: 'Up to 2 bags' },
  large: { label: 'Large', unit: 'A full 240 L bin' },
};

export const supplyItems: Record<Schemas['SupplyItem'], Variant> = {
  sand: { label: 'Sand', unit: 'A tipper trip' },
  stone: { label: 'Stone', unit: 'A tipper trip' },
  water: { label: 'Water', unit: '1,000 gallons (about 4,500 L)' },
};

export const tankSizes: Record<Schemas['TankSize'], Variant> = {
  small: { label: 'Small', unit: 'About 5 m³' },
  medium: { label: 'Medium', unit: 'About 10 m³' },
  large: { label: 'Large', unit: 'About 15 m³' },
};

export const debrisSizes: Record<Schemas['Size'], Variant> = {
  small: { label: 'Small', unit: 'A tricycle load' },
  large: { label: 'Large', unit: 'A truck load' },
};

export const debrisTypeLabels: Record<Schemas['DebrisType'], string> = {
  glass: 'Glass',
  home: 'Home',
  construction: 'Construction',
};

/** "2 trips" or "2,000 gallons". */
export function formatSupplyQuantity(item: Schemas['SupplyItem'], quantity: number): string {
  if (item === 'water') return `${quantity},000 gallons`;
  return quantity === 1 ? '1 trip' : `${quantity} trips`;
}
