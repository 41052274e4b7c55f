import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { GroupedRow, type RowPosition } from '@/components/tasks/GroupedRow';
import { SearchButton } from '@/components/tasks/SearchButton';
import { TaskDayPicker } from '@/components/tasks/TaskDayPicker';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { CalendarErrorBanner } from '@/components/timeline/CalendarErrorBanner';
import { Button, Screen, SkeletonRows, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import type { UpcomingDay, UpcomingItem } from '@/domain/planning/upcoming';
import { useCalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { DayHeading } from './DayHeading';
import { ItemRow } from './ItemRow';
import { useUpcomingDays } from './useUpcomingDays';

const PAGE_DAY_COUNT = 14;

type Row =
  { key: string; day: UpcomingDay } | ({ key: string; date: LocalDate; item: UpcomingItem } & RowPosition);

function listRows(day: UpcomingDay): Row[] {
  const { date, items } = day;
  const itemRows = items.map((item, index) => ({
    key: `${date} ${item.kind} ${item.id}`,
    date,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ key: date, day }, ...itemRows];
}

export function UpcomingScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const actions = useTaskActions();
  const firstDate = addDaysToDate(useToday(), 1);
  const calendarStatus = useCalendarStatus(firstDate);
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [movedTask, setMovedTask] = useState<Task | null>(null);
  const dates = useMemo(() => listDates(firstDate, dayCount), [firstDate, dayCount]);
  const days = useUpcomingDays(dates);
  const rows = useMemo(() => days.flatMap(listRows), [days]);

  function renderRow(row: Row): ReactElement {
    if ('day' in row) return <DayHeading day={row.day} />;
    return (
      <View style={row.isLast && styles.lastRow}>
        <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
          <ItemRow item={row.item} date={row.date} onEdit={setEditedTaskId} onMove={setMovedTask} />
        </GroupedRow>
      </View>
    );
  }

  const isEmpty =
    calendarStatus === 'ready' && days.length > 0 && days.every(({ items }) => items.length === 0);
  const header = isEmpty ? (
    <EmptyRecordsState drawing="calendar" title="Clear days ahead" message="Tap + to add a task to a day." />
  ) : null;
  const footer =
    days.length === 0 ? (
      <SkeletonRows rowCount={3} />
    ) : (
      <Button
        label="Show two more weeks"
        variant="text"
        onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
      />
    );
  return (
    <Screen>
      <StackHeader title="Upcoming">
        <SearchButton />
      </StackHeader>
      <View style={styles.banners}>
        {calendarStatus === 'failed' && <CalendarErrorBanner />}
        <SyncBanner />
      </View>
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => ('day' in row ? 'day' : row.item.kind)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + TOAST_CLEARANCE }}
      />
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
      {movedTask && (
        <TaskDayPicker
          title="Move to"
          value={movedTask.date}
          onClose={() => setMovedTask(null)}
          onSelect={(date) => {
            setMovedTask(null);
            if (date !== movedTask.date) actions.moveTasks([movedTask], date);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  lastRow: { paddingBottom: spacing.sm },
});
