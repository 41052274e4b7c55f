import { PALETTE_COLORS } from '@/domain/palette';
import { darkColors, lightColors } from '@/theme';
import { getHabitTone } from '@/theme/habitColors';

type HexColor = `#${string}`;

/** Plain data, because the iOS widget receives it as props. */
export interface WidgetPalette {
  gradientStart: HexColor;
  gradientEnd: HexColor;
  surface: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  accent: HexColor;
  onAccent: HexColor;
  /** By the colour key of a task or habit. */
  tones: Record<string, HexColor>;
}

export function getWidgetPalette(isDarkScheme: boolean): WidgetPalette {
  const colors = isDarkScheme ? darkColors : lightColors;
  const toneEntries = PALETTE_COLORS.map((color) => [color, getHabitTone(color, isDarkScheme).base]);
  // The theme types every token as a string; these ones are hexadecimal.
  return {
    gradientStart: colors.gradient[0],
    gradientEnd: colors.gradient[2],
    surface: colors.surface,
    text: colors.text,
    textSecondary: colors.textSecondary,
    accent: colors.accent.base,
    onAccent: colors.accent.onBase,
    tones: Object.fromEntries(toneEntries),
  } as WidgetPalette;
}
