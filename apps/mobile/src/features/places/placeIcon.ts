import type { IconName } from '../../ui';

export const PLACE_PRESETS = [
  { label: 'Home', icon: 'home' },
  { label: 'Work', icon: 'briefcase' },
  { label: 'Shop', icon: 'storefront' },
  { label: 'Site', icon: 'construct' },
] as const;

export function getPlaceIcon(label: string): IconName {
  const name = label.trim().toLowerCase();
  return PLACE_PRESETS.find((preset) => preset.label.toLowerCase() === name)?.icon ?? 'location';
}
