import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ROUTINE_STEP_COUNT } from '@/contracts/limits';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { useCurrentPhase, useRemainingMinutes } from '@/hooks/timers/useCountdownValue';
import { radii, sceneColors, spacing } from '@/theme';

/** One bar for each phase of `kind`, if there are several. It advances by the minute. */
export function PhaseSegments({
  countdown,
  kind,
}: {
  countdown: Countdown;
  kind: Phase['kind'];
}): ReactElement | null {
  const { phase, phaseIndex } = useCurrentPhase(countdown);
  const remainingMinutes = useRemainingMinutes(countdown);

  function getElapsedFraction(index: number): number {
    if (index === phaseIndex) return Math.max(0, 1 - (remainingMinutes * MINUTE_MS) / phase.durationMs);
    return index < phaseIndex ? 1 : 0;
  }

  const segmentCount = countdown.phases.filter((segmentPhase) => segmentPhase.kind === kind).length;
  if (segmentCount < 2) return null;
  return (
    <View
      role="progressbar"
      accessibilityLabel={phase.title}
      style={[styles.segments, countdown.phases.length > MAX_ROUTINE_STEP_COUNT && styles.denseSegments]}
    >
      {countdown.phases.map(
        (segmentPhase, index) =>
          segmentPhase.kind === kind && (
            <View key={index} style={styles.track}>
              {index <= phaseIndex && (
                <View style={[styles.fill, { width: `${getElapsedFraction(index) * 100}%` }]} />
              )}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 2, marginTop: spacing.md },
  denseSegments: { gap: 2 },
  track: {
    flex: 1,
    maxWidth: 44,
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: sceneColors.control,
  },
  fill: { height: '100%', minWidth: 6, borderRadius: radii.pill, backgroundColor: sceneColors.text },
});
