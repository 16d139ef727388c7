import { colors } from '../../theme';

export const tripPoints = {
  pickup: { label: 'Pickup point', icon: 'location', color: colors.accentText },
  drop: { label: 'Drop point', icon: 'flag', color: colors.success },
} as const;

export type LocationTarget = keyof typeof tripPoints;

export const LOCATION_TARGETS: LocationTarget[] = ['pickup', 'drop'];
