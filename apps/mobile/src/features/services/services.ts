import type { Schemas } from '../../api/types';
import type { VehicleKind } from '../../ui';

/** The fields that a draft and a booking share. */
export type ServiceSelection = Pick<Schemas['Booking'], 'service' | 'details'>;

interface ServiceLabels {
  name: string;
  title: string;
  tagline: string;
  completedTitle: string;
}

const RUBBISH_LABELS: ServiceLabels = {
  name: 'Rubbish',
  title: 'Rubbish pickup',
  tagline: 'From your gate',
  completedTitle: 'Rubbish collected',
};

export const serviceLabels: Record<Schemas['Service'], ServiceLabels> = {
  rubbish: RUBBISH_LABELS,
  contactless: { ...RUBBISH_LABELS, title: 'Contactless pickup' },
  supply: {
    name: 'Supplies',
    title: 'Supply delivery',
    tagline: 'Sand, stone, water',
    completedTitle: 'Supplies delivered',
  },
  sewage: {
    name: 'Sewage',
    title: 'Sewage removal',
    tagline: 'Empty your tank',
    completedTitle: 'Tank emptied',
  },
  towing: {
    name: 'Towing',
    title: 'Towing',
    tagline: 'Tracked live',
    completedTitle: 'Vehicle delivered',
  },
  debris: {
    name: 'Debris',
    title: 'Debris removal',
    tagline: 'Glass, home, building',
    completedTitle: 'Debris cleared',
  },
  cargo: {
    name: 'Cargo',
    title: 'Cargo transport',
    tagline: 'Across town',
    completedTitle: 'Cargo delivered',
  },
};

/** In the order of `serviceLabels`. Contactless is an option of rubbish. */
export const LISTED_SERVICES = (Object.keys(serviceLabels) as Schemas['Service'][]).filter(
  (service) => service !== 'contactless',
);

export function hasDropPoint(service: Schemas['Service']): boolean {
  return service === 'towing' || service === 'cargo';
}

export function getVehicleKind({ service, details }: ServiceSelection): VehicleKind {
  return details.item && details.item !== 'sand' ? details.item : service;
}
