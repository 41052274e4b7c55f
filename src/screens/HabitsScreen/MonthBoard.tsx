import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthSwitcher } from '@/components/habits/MonthSwitcher';
import { useSelectedMonth } from '@/components/habits/useSelectedMonth';
import { Button, Card, SkeletonRows, Typography } from '@/components/ui';
import { useDayRecords, useRecords } from '@/hooks/store/useRecords';
import { hasHabitChecks, listBoardHabits } from '@/repositories/habitHistory';
import { listActiveHabits } from '@/repositories/habits';
import { spacing } from '@/theme';

import { BoardRow } from './BoardRow';
import { DayAxis } from './DayAxis';

export function MonthBoard(): ReactElement {
  const navigation = useNavigation();
  const { monthStart, dates, selectMonth } = useSelectedMonth();
  const habits = useDayRecords(dates, (records) => listBoardHabits(records, dates));
  const activeHabitCount = useRecords((records) => listActiveHabits(records).length);
  const hasChecks = useDayRecords(dates, (records) => hasHabitChecks(records, dates));

  return (
    <Card style={styles.card}>
      <MonthSwitcher monthStart={monthStart} onChange={selectMonth} />
      {habits === null && (
        <SkeletonRows isOnSurface rowCount={Math.max(activeHabitCount, 1)} rowHeight={40} />
      )}
      {habits?.length === 0 && (
        <Typography variant="callout" tone="secondary" isCentered style={styles.emptyText}>
          You had no habits in this month.
        </Typography>
      )}
      {habits && habits.length > 0 && (
        <>
          {habits.map((habit) => (
            <BoardRow key={habit.id} habit={habit} dates={dates} />
          ))}
          <DayAxis dayCount={dates.length} />
          <Button
            label="Replay month"
            icon="play"
            variant="tinted"
            size="small"
            isDisabled={!hasChecks}
            onPress={() => navigation.navigate('MonthRecap', { monthStart })}
            style={styles.replay}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  emptyText: { paddingVertical: spacing.xl },
  replay: { marginTop: spacing.sm },
});
