import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { sumDurationMin } from '@/domain/scheduling/freeWindows';
import { sumPlannedMin } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/useDaySchedule';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

export function PlannedTime({
  schedule: { axis, entries, freeWindows },
}: {
  schedule: DaySchedule;
}): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const plannedMin = sumPlannedMin(entries, axis);
  const freeMin = sumDurationMin(freeWindows);
  return (
    <View style={styles.summary}>
      <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatDuration(plannedMin)} planned{isNarrowWindow ? '\n' : ' · '}
        {formatDuration(freeMin)} free
      </Typography>
      <ProgressBar fraction={plannedMin / Math.max(plannedMin + freeMin, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xs + 2 } });
