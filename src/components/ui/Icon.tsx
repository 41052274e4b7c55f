import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { getTextColor, type TextTone } from './Typography';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/**
 * Decorative: the control around it carries the label. The app loads the font before its first screen, so this draws
 * the glyph without the two class components with which `Ionicons` waits for it.
 */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: color ?? getTextColor(colors, tone) }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
});
