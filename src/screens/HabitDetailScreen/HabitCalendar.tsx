import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthSwitcher } from '@/components/habits/MonthSwitcher';
import { useSelectedMonth } from '@/components/habits/useSelectedMonth';
import { Card, MonthGrid, SkeletonRows, StatTiles, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Habit, LocalDate } from '@/contracts/records';
import { EDITABLE_PAST_DAY_COUNT, isDateEditable } from '@/domain/habits/editableDays';
import { getCheckedFraction, summarizeMonth } from '@/domain/habits/monthBoard';
import { formatCount } from '@/domain/text/formatCount';
import { useHabitTone } from '@/hooks/layout/useHabitTone';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { listDayStates } from '@/repositories/habitHistory';
import { setHabitChecked } from '@/repositories/habits';
import { spacing } from '@/theme';

import { HabitDayCell } from './HabitDayCell';

interface HabitCalendarProps {
  habit: Habit;
  initialMonthStart: LocalDate | null;
}

/** One month of a habit, with its totals. */
export function HabitCalendar({ habit, initialMonthStart }: HabitCalendarProps): ReactElement {
  const context = useWriteContext();
  const today = useToday();
  const tone = useHabitTone(habit.color);
  const { monthStart, dates, selectMonth } = useSelectedMonth(initialMonthStart);
  const dayStates = useDayRecords(dates, (records) => listDayStates(records, habit, dates, today));
  const summary = dayStates && summarizeMonth(dayStates);

  function renderDay(date: LocalDate): ReactElement {
    const isChecked = dayStates?.[dates.indexOf(date)] === 'checked';
    return (
      <HabitDayCell
        date={date}
        tone={tone}
        isChecked={isChecked}
        isToday={date === today}
        isEditable={!habit.archived && isDateEditable(date, today)}
        onToggle={() => setHabitChecked(context, habit.id, date, !isChecked)}
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.switcher}>
          <MonthSwitcher monthStart={monthStart} onChange={selectMonth} />
        </View>
        {dayStates ? (
          <MonthGrid monthStart={monthStart} renderDay={renderDay} />
        ) : (
          <SkeletonRows isOnSurface rowCount={5} rowHeight={38} />
        )}
        <Typography variant="caption" tone="secondary" isCentered style={styles.hint}>
          {habit.archived
            ? 'Restore this habit to tick it again.'
            : `Tap today or any of the ${EDITABLE_PAST_DAY_COUNT} days before.`}
        </Typography>
      </Card>
      {summary && summary.trackedCount > 0 && (
        <StatTiles
          stats={[
            { value: `${summary.checkedCount} of ${summary.trackedCount}`, label: 'Days done' },
            { value: `${Math.round(getCheckedFraction(summary) * 100)}%`, label: 'Kept' },
            { value: formatCount(summary.longestStreak, 'day'), label: 'Best run' },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  switcher: { paddingLeft: spacing.sm },
  hint: { padding: spacing.sm },
});
