import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import { spacing } from '@/theme';

const DOT_SIZE = 2;
const DOT_SPACING = 5;

/** A vertical line from the top of its parent. It is an SVG, because iOS draws no dotted border on a single side. */
export const DottedLine = memo(function DottedLine({
  centerX,
  length,
}: {
  centerX: number;
  length: number;
}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={2 * centerX} height={length} style={styles.line}>
      <Line
        x1={centerX}
        x2={centerX}
        y1={spacing.xs}
        y2={length - DOT_SIZE}
        stroke={colors.textSecondary}
        strokeOpacity={0.45}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_SPACING]}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ line: { position: 'absolute', top: 0, left: 0 } });
