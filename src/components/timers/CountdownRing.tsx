import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RingGauge, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { getCountdownPosition, isPaused, SECOND_MS } from '@/domain/timers/countdown';
import { formatCountdown, formatDurationMs, formatSpokenCountdown } from '@/domain/timers/formatting';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';
import { COMPACT_FONT_SCALE_LIMIT, spacing, textStyles } from '@/theme';
import { clamp } from '@/utils/clamp';

import { TideFill } from './TideFill';
import { usePhaseColor } from './usePhaseColor';

const MAX_RING_SIZE = 292;
const STROKE_WIDTH = 14;
/** The height of everything on a timer screen but the ring, at its most compact. */
const SURROUNDING_HEIGHT = 390;
const MIN_RING_SIZE = 170;
/** The length of "25:00", which fills the largest ring at the timer's full font size. */
const FULL_SIZE_CHARACTER_COUNT = 5;

/** The only component that re-renders each second. */
export function CountdownRing({ countdown, phase }: { countdown: Countdown; phase: Phase }): ReactElement {
  const colors = useColors();
  const phaseColor = usePhaseColor(phase.kind);
  const { width, height } = useWindowDimensions();
  const remainingSec = useCountdownValue(countdown, (now) =>
    Math.ceil(getCountdownPosition(countdown, now).remainingMs / SECOND_MS),
  );
  const size = clamp(
    Math.min(width - 2 * spacing.xxl, height - SURROUNDING_HEIGHT),
    MIN_RING_SIZE,
    MAX_RING_SIZE,
  );
  const fraction = Math.min(1, (remainingSec * SECOND_MS) / phase.durationMs);
  const digits = formatCountdown(remainingSec);
  const scale = (size / MAX_RING_SIZE) * (FULL_SIZE_CHARACTER_COUNT / digits.length);
  const color = isPaused(countdown) ? colors.textSecondary : phaseColor;
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={formatSpokenCountdown(remainingSec)}
      style={styles.ring}
    >
      <RingGauge fraction={fraction} size={size} strokeWidth={STROKE_WIDTH} color={color}>
        <TideFill fraction={fraction} size={size - 2 * (STROKE_WIDTH + spacing.sm)} color={color} />
        <Typography
          variant="timer"
          allowFontScaling={false}
          style={{
            fontSize: textStyles.timer.fontSize * scale,
            lineHeight: textStyles.timer.lineHeight * scale,
          }}
        >
          {digits}
        </Typography>
        <Typography variant="callout" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {isPaused(countdown) ? 'Paused' : `of ${formatDurationMs(phase.durationMs)}`}
        </Typography>
      </RingGauge>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center' } });
