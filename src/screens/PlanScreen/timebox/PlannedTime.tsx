import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { sumPlannedMinutes } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

export function PlannedTime({
  schedule: { axis, entries, freeWindows },
}: {
  schedule: DaySchedule;
}): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const plannedMin = sumPlannedMinutes(entries, axis);
  const freeMinutes = sumDurationMinutes(freeWindows);
  return (
    <View style={styles.summary}>
      <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatDuration(plannedMin)} planned{isNarrowWindow ? '\n' : ' · '}
        {formatDuration(freeMinutes)} free
      </Typography>
      <ProgressBar fraction={plannedMin / Math.max(plannedMin + freeMinutes, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xs + 2 } });
