export const colors = {
  canvas: '#0A0E14',
  surface: '#0D1119',
  input: '#131923',
  card: '#161C26',
  cardSelected: '#272224',
  raised: '#222A36',
  cardBorder: '#FFFFFF12',
  divider: '#222A36',
  outline: '#6B7689',
  track: '#FFFFFF1F',
  scrim: '#000000A6',
  text: '#F4F6F9',
  textSecondary: '#9AA4B2',
  onAccent: '#0A0D12',
  accent: '#FF6B00',
  accentText: '#FF8A33',
  accentPressed: '#CC5500',
  link: '#FBBF24',
  success: '#4ADE80',
  warning: '#FBBF24',
  info: '#60A5FA',
  error: '#F87171',
  switchOn: '#22A55A',
} as const;

export type ColorName = keyof typeof colors;

export const toneColors = {
  neutral: colors.textSecondary,
  accent: colors.accentText,
  success: colors.success,
  warning: colors.warning,
  info: colors.info,
  error: colors.error,
} as const;

export type Tone = keyof typeof toneColors;

export const serviceTints = {
  rubbish: '#4ADE80',
  contactless: '#4ADE80',
  supply: '#FBBF24',
  sewage: '#60A5FA',
  towing: '#FF8A33',
  debris: '#FB7185',
  cargo: '#A78BFA',
} as const;

export const heroGradient = ['#2A1808', '#16110C', '#121620'] as const;

export const mapColors = {
  land: '#10161F',
  water: '#0A1A2B',
  minorRoad: '#232C3B',
  majorRoad: '#3A475E',
} as const;

/** The 13% fill of badges and icon tiles. `color` is in #RRGGBB form. */
export function getTintFill(color: string): string {
  return `${color}21`;
}

/** The 13% fill with its 33% border. `color` is in #RRGGBB form. */
export function getTintStyle(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: getTintFill(color), borderColor: `${color}54` };
}
