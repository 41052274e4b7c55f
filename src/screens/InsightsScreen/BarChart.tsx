import { Canvas, Line, RoundedRect, vec } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { formatDuration } from '@/domain/dates/formatting';
import { getAxisMaximumMinutes, getPeakIndex } from '@/domain/statistics/chartValues';
import { spacing, textStyles } from '@/theme';

export interface Bar {
  /** The full name, for the text alternative. */
  name: string;
  axisLabel?: string;
  minutes: number;
}

const PLOT_HEIGHT = 132;
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 6;
const AXIS_LABEL_WIDTH = 40;
const GRID_FRACTIONS = [1, 0.5];
const AXIS_LABEL_PROPS = {
  variant: 'micro',
  tone: 'secondary',
  maxFontSizeMultiplier: 1,
  numberOfLines: 1,
} as const;

export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const values = bars.map(({ minutes }) => minutes);
  const maximumMinutes = getAxisMaximumMinutes(values);
  const peakIndex = getPeakIndex(values);
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.74, MAX_BAR_WIDTH);

  function getBarColor(minutes: number, index: number): string {
    if (minutes === 0) return colors.track;
    return index === peakIndex ? colors.accent.base : colors.chartBar;
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Canvas style={styles.canvas}>
          {GRID_FRACTIONS.map((fraction) => {
            const y = PLOT_HEIGHT * (1 - fraction) + 0.5;
            return (
              <Line key={fraction} p1={vec(0, y)} p2={vec(width, y)} color={colors.divider} strokeWidth={1} />
            );
          })}
          {bars.map(({ name, minutes }, index) => {
            const height =
              minutes === 0
                ? EMPTY_BAR_HEIGHT
                : Math.max((minutes / maximumMinutes) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
            return (
              <RoundedRect
                key={name}
                x={index * slotWidth + (slotWidth - barWidth) / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                r={Math.min(BAR_RADIUS, height / 2)}
                color={getBarColor(minutes, index)}
              />
            );
          })}
        </Canvas>
        <View style={styles.horizontalAxis}>
          {bars.map(
            ({ name, axisLabel }, index) =>
              axisLabel !== undefined && (
                <Typography
                  key={name}
                  {...AXIS_LABEL_PROPS}
                  isCentered
                  style={[styles.horizontalLabel, { left: (index + 0.5) * slotWidth - AXIS_LABEL_WIDTH / 2 }]}
                >
                  {axisLabel}
                </Typography>
              ),
          )}
        </View>
      </View>
      <View style={styles.verticalAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <Typography key={fraction} {...AXIS_LABEL_PROPS} style={styles.verticalLabel}>
            {formatDuration(maximumMinutes * fraction)}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  plot: { flex: 1 },
  canvas: { height: PLOT_HEIGHT },
  horizontalAxis: { height: textStyles.micro.lineHeight, marginTop: spacing.sm },
  horizontalLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH },
  verticalAxis: { marginTop: -textStyles.micro.lineHeight / 2 },
  verticalLabel: { height: PLOT_HEIGHT / 2 },
});
