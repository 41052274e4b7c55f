import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, RingGauge, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { formatProgress, NO_PROGRESS, type Progress } from '@/domain/tasks/progress';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { useDayRecords } from '@/hooks/store/useRecords';
import { getDayCounts } from '@/repositories/taskCounts';
import { spacing } from '@/theme';

function getEncouragement({ plannedCount, doneCount, droppedCount }: Progress): string {
  if (plannedCount + droppedCount === 0) return 'An unplanned day counts too.';
  if (doneCount === 0) return 'Some days go differently. That’s fine.';
  if (doneCount < plannedCount) return 'That’s real progress.';
  return droppedCount === 0 ? 'You did everything you planned.' : 'You finished what you kept.';
}

export function DayOutcome({ date }: { date: LocalDate }): ReactElement {
  const progress = useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const focusMinutes = useFocusMinutes(date);
  const { plannedCount, doneCount, droppedCount } = progress;
  const fraction = plannedCount === 0 ? 0 : doneCount / plannedCount;
  return (
    <Card accessible style={styles.card}>
      <RingGauge fraction={fraction} size={84} strokeWidth={9}>
        <Icon
          name={fraction === 1 && droppedCount === 0 ? 'checkmark-done' : 'moon'}
          size={28}
          tone="accent"
        />
      </RingGauge>
      <View style={styles.text}>
        <Typography variant="title">
          {formatProgress(progress)?.replace(', ', ',\n') ?? 'No tasks planned'}
        </Typography>
        <Typography
          variant="calloutStrong"
          tone="accent"
        >{`${formatDuration(focusMinutes)} focused`}</Typography>
        <Typography variant="caption" tone="secondary">
          {getEncouragement(progress)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
