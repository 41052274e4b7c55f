import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_ROUTINE_STEP_COUNT } from '@/contracts/limits';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useCurrentPhase, useRemainingMinutes } from '@/hooks/timers/useCountdownValue';
import { radii, spacing } from '@/theme';

import { usePhaseColor } from './usePhaseColor';

/** One bar for each phase of `kind`. It advances by the minute; the header carries the position as text. */
export function PhaseSegments({
  countdown,
  kind,
}: {
  countdown: Countdown;
  kind: Phase['kind'];
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePhaseColor(kind);
  const { phase, phaseIndex } = useCurrentPhase(countdown);
  const remainingMinutes = useRemainingMinutes(countdown);

  function getElapsedFraction(index: number): number {
    if (index === phaseIndex) return Math.max(0, 1 - (remainingMinutes * MINUTE_MS) / phase.durationMs);
    return index < phaseIndex ? 1 : 0;
  }

  return (
    <View
      aria-hidden
      style={[styles.segments, countdown.phases.length > MAX_ROUTINE_STEP_COUNT && styles.denseSegments]}
    >
      {countdown.phases.map(
        (segmentPhase, index) =>
          segmentPhase.kind === kind && (
            <View key={index} style={styles.track}>
              {index <= phaseIndex && (
                <View
                  style={[styles.fill, { backgroundColor, width: `${getElapsedFraction(index) * 100}%` }]}
                />
              )}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  segments: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 2 },
  denseSegments: { gap: 2 },
  track: {
    flex: 1,
    maxWidth: 44,
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { height: '100%', minWidth: 6, borderRadius: radii.pill },
}));
