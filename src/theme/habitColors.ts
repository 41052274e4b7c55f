import { darkColors, lightColors, type Tone } from './colors';

/** In the order in which new habits take them. */
export const HABIT_COLORS = ['blue', 'violet', 'teal', 'coral', 'amber', 'pink', 'green', 'slate'] as const;

export type HabitColor = (typeof HABIT_COLORS)[number];

const LIGHT_TONES: Record<HabitColor, Tone> = {
  blue: lightColors.event,
  violet: lightColors.routine,
  teal: lightColors.accent,
  coral: lightColors.priority,
  amber: { base: '#945A00', tint: '#FCEDCB', onBase: '#FFFFFF' },
  pink: { base: '#B02D6E', tint: '#FBE1ED', onBase: '#FFFFFF' },
  green: { base: '#38701B', tint: '#E1F2D3', onBase: '#FFFFFF' },
  slate: { base: '#4B5C78', tint: '#E3E8F1', onBase: '#FFFFFF' },
};

const DARK_TONES: Record<HabitColor, Tone> = {
  blue: darkColors.event,
  violet: darkColors.routine,
  teal: darkColors.accent,
  coral: darkColors.priority,
  amber: { base: '#F7C965', tint: '#42361A', onBase: '#06201E' },
  pink: { base: '#F79CC6', tint: '#472637', onBase: '#06201E' },
  green: { base: '#A5DB7E', tint: '#2A3F21', onBase: '#06201E' },
  slate: { base: '#BCC9DE', tint: '#2D3949', onBase: '#06201E' },
};

/** A `color` that this version does not know, synced from a newer one, is drawn in teal. */
export function getHabitTone(color: string, isDarkScheme: boolean): Tone {
  const knownColor = HABIT_COLORS.find((habitColor) => habitColor === color) ?? 'teal';
  return (isDarkScheme ? DARK_TONES : LIGHT_TONES)[knownColor];
}

/** The first of the colours that `usedColors` holds least often. */
export function getLeastUsedColor(usedColors: readonly string[]): HabitColor {
  const countUses = (color: HabitColor): number => usedColors.filter((used) => used === color).length;
  return HABIT_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
