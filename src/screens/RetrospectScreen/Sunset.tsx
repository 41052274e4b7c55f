import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Waves } from '@/components/timers/Waves';
import { radii, sceneColors, spacing, sunsetColors } from '@/theme';

export const SUNSET_DURATION_MS = 900;

const SUN_SIZE = 64;
const WAVE_HEIGHT = 28;
const SUN_TRANSITION = { transitionProperty: 'transform', transitionDuration: SUNSET_DURATION_MS } as const;
const STARS = [
  { top: 16, right: '30%', size: 3 },
  { top: 40, right: '9%', size: 4 },
  { top: 22, right: '17%', size: 2 },
] as const;

interface SunsetProps {
  hasSunSet: boolean;
  /** Drawn on the water. */
  footer: ReactNode;
  /** Drawn on the sky. */
  children: ReactNode;
}

export function Sunset({ hasSunSet, footer, children }: SunsetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const translateY = hasSunSet ? SUN_SIZE * 0.4 : 0;
  return (
    <View style={styles.card}>
      <LinearGradient colors={sunsetColors.sky} locations={[0, 0.7, 1]}>
        {STARS.map(({ top, right, size }) => (
          <View key={top} style={[styles.star, { top, right, width: size, height: size }]} />
        ))}
        <Animated.View
          style={[styles.sun, { transform: [{ translateY }] }, !isMotionReduced && SUN_TRANSITION]}
        />
        <View style={styles.sky}>{children}</View>
        <Waves height={WAVE_HEIGHT} frontColor={sunsetColors.frontWave} backColor={sunsetColors.backWave} />
      </LinearGradient>
      <View style={styles.water}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  sky: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: 2 },
  star: { position: 'absolute', borderRadius: radii.pill, backgroundColor: sceneColors.text },
  sun: {
    position: 'absolute',
    right: spacing.xl,
    bottom: -spacing.md,
    width: SUN_SIZE,
    height: SUN_SIZE,
    borderRadius: radii.pill,
    backgroundColor: sunsetColors.sun,
  },
  water: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: sunsetColors.frontWave,
  },
});
