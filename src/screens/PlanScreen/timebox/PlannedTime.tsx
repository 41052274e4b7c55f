import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { sumPlannedMinutes } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

export function PlannedTime({
  schedule: { axis, entries, freeWindows },
}: {
  schedule: DaySchedule;
}): ReactElement {
  const plannedMinutes = sumPlannedMinutes(entries, axis);
  const freeMinutes = sumDurationMinutes(freeWindows);
  return (
    <View style={styles.summary}>
      <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatDuration(plannedMinutes)} planned · {formatDuration(freeMinutes)} free
      </Typography>
      <View style={styles.bar}>
        <ProgressBar fraction={plannedMinutes / Math.max(plannedMinutes + freeMinutes, 1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
