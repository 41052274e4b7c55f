import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';

interface CardColors {
  background: string;
  text: string;
  /** The status line, the icon and the fill of the button. */
  accent: string;
  onAccent: string;
}

/** The card is solid in the light scheme. In the dark one it is tinted, since a solid card would glare. */
export function useCardColors(tone: ToneName): CardColors {
  const colors = useColors();
  const { base, tint, onBase } = colors[tone];
  return useIsDarkScheme()
    ? { background: tint, text: colors.text, accent: base, onAccent: onBase }
    : { background: base, text: onBase, accent: onBase, onAccent: base };
}
