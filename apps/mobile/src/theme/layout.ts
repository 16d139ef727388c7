export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 52 } as const;

export const motion = { pressScale: 0.98, transitionMs: 220, markerGlideMs: 1000 } as const;
