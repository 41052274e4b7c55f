import { PALETTE_COLORS, type PaletteColor } from '@/domain/palette';

import { darkColors, lightColors, type Tone } from './colors';

/** A `color` that this version does not know, synced from a newer one, is drawn in teal. */
export function getHabitTone(color: string, isDarkScheme: boolean): Tone {
  const knownColor = PALETTE_COLORS.find((paletteColor) => paletteColor === color) ?? 'teal';
  return (isDarkScheme ? darkColors : lightColors)[knownColor];
}

/** The first of the colours that `usedColors` holds least often. */
export function getLeastUsedColor(usedColors: readonly string[]): PaletteColor {
  const countUses = (color: PaletteColor): number => usedColors.filter((used) => used === color).length;
  return PALETTE_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
