import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getCountdownPosition, SECOND_MS } from '@/domain/timers/countdown';
import type { Countdown } from '@/domain/timers/timer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';

import { Waves } from './Waves';

const WAVE_HEIGHT = 64;
const LEVEL_TRANSITION = { transitionProperty: 'transform', transitionDuration: SECOND_MS / 2 } as const;

/** Water that covers the window at the start of each phase and has drained at its end. */
export function Tide({ countdown, color }: { countdown: Countdown; color: string }): ReactElement {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // Whole points, so that a long phase re-renders less often than each second.
  const translateY = useCountdownValue(countdown, (now) => {
    const { phase, remainingMs } = getCountdownPosition(countdown, now);
    const elapsedFraction = remainingMs === 0 ? 1 : 1 - remainingMs / phase.durationMs;
    return Math.round(elapsedFraction * (height - WAVE_HEIGHT));
  });
  return (
    <View aria-hidden style={styles.clip}>
      <Animated.View
        style={[styles.fill, { transform: [{ translateY }] }, !isMotionReduced && LEVEL_TRANSITION]}
      >
        <Waves height={WAVE_HEIGHT} frontColor={color} backColor={color} backOpacity={0.5} />
        <View style={[styles.fill, { backgroundColor: color }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1 },
});
