import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { fontFamilies } from '@/theme';

const DOT_SPACING = 5;
/** The advance of one dot of `styles.dots`, without its letter spacing. */
const DOT_WIDTH = 3.2;
const LINE_HEIGHT = 18;

/**
 * A vertical line from the top of its parent. It is one rotated row of dots, because iOS draws no dotted border on a
 * single side, and an SVG would load react-native-svg at launch.
 */
export const DottedLine = memo(function DottedLine({
  centerX,
  length,
}: {
  centerX: number;
  length: number;
}): ReactElement {
  const color = useColors().textSecondary;
  const position = { left: centerX - length / 2, top: (length - LINE_HEIGHT) / 2, width: length };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[styles.dots, position, { color }]}
    >
      {'·'.repeat(Math.floor(length / DOT_SPACING - 0.5))}
    </Text>
  );
});

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    fontFamily: fontFamilies.bold,
    fontSize: 13,
    lineHeight: LINE_HEIGHT,
    letterSpacing: DOT_SPACING - DOT_WIDTH,
    textAlign: 'center',
    opacity: 0.45,
    transform: [{ rotate: '90deg' }],
  },
});
