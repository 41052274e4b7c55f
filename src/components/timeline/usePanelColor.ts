import { useColors, useIsDarkScheme } from '@/context/ThemeContext';

/** In the dark scheme the panel is darker than the cards that float on it. */
export function usePanelColor(): string {
  const colors = useColors();
  return useIsDarkScheme() ? colors.surfaceSunken : colors.surface;
}
