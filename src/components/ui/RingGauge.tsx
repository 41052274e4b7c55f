import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

interface RingGaugeProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: string;
  children?: ReactNode;
}

export function RingGauge({ fraction, size, strokeWidth, color, children }: RingGaugeProps): ReactElement {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.progress}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - Math.min(fraction, 1))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
