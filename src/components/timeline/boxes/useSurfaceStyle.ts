import type { ViewStyle } from 'react-native';

import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import { radii, type ToneName } from '@/theme';

import { usePanelColor } from '../usePanelColor';
import { BOX_ROW_HEIGHT } from './BoxContent';

export function getBoxRadius(height: number): number {
  return height < BOX_ROW_HEIGHT ? radii.sm - 4 : radii.md;
}

/** The background of any box. An `outlined` box adds a BoxOutline. */
export function useSurfaceStyle(
  tone: ToneName,
  height: number,
  variant: 'filled' | 'missed' | 'outlined',
): ViewStyle {
  const colors = useColors();
  const panelColor = usePanelColor();
  const missedColor = useIsDarkScheme() ? colors.surface : colors.surfaceSunken;
  const backgroundColor = { filled: colors[tone].tint, missed: missedColor, outlined: panelColor }[variant];
  return { backgroundColor, borderRadius: getBoxRadius(height) };
}
