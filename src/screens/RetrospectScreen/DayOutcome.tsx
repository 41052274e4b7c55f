import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, RingGauge, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { NO_PROGRESS } from '@/domain/tasks/progress';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { useDayRecords } from '@/hooks/store/useRecords';
import { getDayCounts } from '@/repositories/dayPlans';
import { spacing } from '@/theme';

function getEncouragement(doneCount: number, plannedCount: number): string {
  if (plannedCount === 0) return 'An unplanned day counts too.';
  if (doneCount === plannedCount) return 'You did everything you planned.';
  return doneCount === 0 ? 'Some days go differently. That’s fine.' : 'That’s real progress.';
}

export function DayOutcome({ date }: { date: LocalDate }): ReactElement {
  const { plannedCount, doneCount } =
    useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const focusMinutes = useFocusMinutes(date);
  const fraction = plannedCount === 0 ? 0 : doneCount / plannedCount;
  return (
    <Card accessible style={styles.card}>
      <RingGauge fraction={fraction} size={84} strokeWidth={9}>
        <Icon name={fraction === 1 ? 'checkmark-done' : 'moon'} size={28} tone="accent" />
      </RingGauge>
      <View style={styles.text}>
        <Typography variant="title">
          {plannedCount === 0 ? 'No tasks planned' : `${doneCount} of ${plannedCount} done`}
        </Typography>
        <Typography
          variant="calloutStrong"
          tone="accent"
        >{`${formatDuration(focusMinutes)} focused`}</Typography>
        <Typography variant="caption" tone="secondary">
          {getEncouragement(doneCount, plannedCount)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
