import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Habit, LocalDate } from '@/contracts/records';
import { summarizeMonth } from '@/domain/habits/monthBoard';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatCount } from '@/domain/text/formatCount';
import { useHabitTone } from '@/hooks/layout/useHabitTone';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listDayStates } from '@/repositories/habitHistory';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { DayStrip } from './DayStrip';

/** For a habit whose first tracked day of the month is today. */
const NO_DAYS_TEXT = 'Not ticked yet';

interface BoardRowProps {
  habit: Habit;
  /** Every date of one month. */
  dates: readonly LocalDate[];
}

export const BoardRow = memo(function BoardRow({ habit, dates }: BoardRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const tone = useHabitTone(habit.color);
  const dayStates = useDayRecords(dates, (records) => listDayStates(records, habit, dates, today)) ?? [];
  const { checkedCount, trackedCount } = summarizeMonth(dayStates);
  const name = habit.archived ? `${habit.name} (archived)` : habit.name;
  const hasTrackedDays = trackedCount > 0;
  const countLabel = hasTrackedDays ? `${checkedCount} of ${formatCount(trackedCount, 'day')}` : NO_DAYS_TEXT;
  return (
    <PressableArea
      accessibilityLabel={`${name}, ${countLabel}`}
      accessibilityHint="Opens its calendar"
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id, monthStart: dates[0] })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Icon name={getTaskAppearance({ title: habit.name }).icon} size={14} color={tone.base} />
        <Typography variant="caption" numberOfLines={1} style={styles.name}>
          {name}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {hasTrackedDays ? `${checkedCount} of ${trackedCount}` : NO_DAYS_TEXT}
        </Typography>
      </View>
      <DayStrip dayStates={dayStates} tone={tone} />
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
