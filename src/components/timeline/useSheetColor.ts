import { useColors, useIsDarkScheme } from '@/context/ThemeContext';

/** In the dark scheme the sheet is darker than the cards that float on it. */
export function useSheetColor(): string {
  const colors = useColors();
  return useIsDarkScheme() ? colors.surfaceSunken : colors.surface;
}
