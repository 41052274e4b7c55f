import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectedMonth } from '@/components/habits/useSelectedMonth';
import { GroupedRow, type RowPosition } from '@/components/tasks/GroupedRow';
import { TabBarFade } from '@/components/ui';
import type { Habit } from '@/contracts/records';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { useDayRecords, useRecords } from '@/hooks/store/useRecords';
import { listBoardHabits } from '@/repositories/habitHistory';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { ArchivedHabits } from './ArchivedHabits';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { BoardRow } from './BoardRow';
import { HabitCheckRow } from './HabitCheckRow';
import { NoHabitsCard } from './NoHabitsCard';

type Row =
  | ({ type: 'check'; habit: Habit } & RowPosition)
  | { type: 'boardHeader' }
  | { type: 'board'; habit: Habit }
  | { type: 'boardFooter' };

function listRows(activeHabits: readonly Habit[], boardHabits: readonly Habit[]): Row[] {
  return [
    ...activeHabits.map((habit, index): Row => ({
      type: 'check',
      habit,
      isFirst: index === 0,
      isLast: index === activeHabits.length - 1,
    })),
    { type: 'boardHeader' },
    ...boardHabits.map((habit): Row => ({ type: 'board', habit })),
    { type: 'boardFooter' },
  ];
}

interface HabitListProps {
  activeHabits: readonly Habit[];
  onAdd: (name: string) => void;
}

/** Today's checks and the month's board, as one virtualized list. */
export function HabitList({ activeHabits, onAdd }: HabitListProps): ReactElement {
  const paddingBottom = useTabBarInset() + TOAST_CLEARANCE;
  const { monthStart, dates, selectMonth } = useSelectedMonth();
  const hasAnyHabit = useRecords((records) => records.listUndated('habit').length > 0);
  const boardHabits = useDayRecords(dates, (records) => listBoardHabits(records, dates));

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'check':
        return (
          <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
            <HabitCheckRow habit={row.habit} />
          </GroupedRow>
        );
      case 'boardHeader':
        return <BoardHeader monthStart={monthStart} onChangeMonth={selectMonth} />;
      case 'board':
        return (
          <GroupedRow isFirst={false} isLast={false} hasDivider={false}>
            <BoardRow habit={row.habit} dates={dates} />
          </GroupedRow>
        );
      case 'boardFooter':
        return (
          <BoardFooter monthStart={monthStart} dates={dates} rowCount={boardHabits && boardHabits.length} />
        );
    }
  }

  return (
    <>
      <FlashList
        data={hasAnyHabit ? listRows(activeHabits, boardHabits ?? []) : []}
        keyExtractor={(row) => ('habit' in row ? `${row.type}:${row.habit.id}` : row.type)}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={activeHabits.length === 0 ? <NoHabitsCard onAdd={onAdd} /> : null}
        ListFooterComponent={
          <View style={styles.footer}>
            <ArchivedHabits />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      <TabBarFade />
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
