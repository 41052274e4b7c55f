import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { CarryOverButton } from '@/components/tasks/CarryOverButton';
import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { SelectionMenu } from '@/components/tasks/selection/SelectionMenu';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Button, Screen, ScreenFooter, SkeletonRows, StackHeader, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { sortTasksByLatestDay } from '@/domain/tasks/order';
import { formatListName } from '@/domain/tasks/taskMessages';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import { useIsHistoryLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import type { RootScreenProps } from '@/navigation/routes';
import { listUnfinishedTasks } from '@/repositories/tasks';
import { spacing, TOAST_CLEARANCE } from '@/theme';

export function UnfinishedTasksScreen({ navigation }: RootScreenProps<'UnfinishedTasks'>): ReactElement {
  const today = useToday();
  const date = useViewedDate(today);
  const isHistoryLoaded = useIsHistoryLoaded();
  const unsortedTasks = usePartialRecords((records) => listUnfinishedTasks(records, date, today));
  const tasks = useMemo(() => sortTasksByLatestDay(unsortedTasks), [unsortedTasks]);
  const selection = useTaskSelection(tasks);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);

  function renderFooter(): ReactElement {
    if (selection.isActive) return <SelectionBar selection={selection} canDrop />;
    if (tasks.length > 1) return <CarryOverButton tasks={tasks} targetDate={date} />;
    return (
      <Button
        label="Back to planning"
        variant={tasks.length === 0 ? 'solid' : 'tinted'}
        onPress={() => navigation.goBack()}
      />
    );
  }

  const header = (
    <Typography variant="callout" tone="secondary" style={styles.header}>
      Plans change. Nothing moves until you choose. Swipe a task left to set it aside, or tap it for more.
    </Typography>
  );
  const emptyState = isHistoryLoaded ? (
    <EmptyRecordsState
      drawing="sailboat"
      title="All caught up"
      message="Nothing is left over from earlier days."
    />
  ) : (
    <SkeletonRows />
  );
  return (
    <Screen>
      <StackHeader title="Unfinished">
        {tasks.length > 0 && <SelectionMenu selection={selection} />}
      </StackHeader>
      <FlashList
        {...TASK_LIST_PROPS}
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item, index }) => (
          <TaskRow
            {...selection.getRowProps(item)}
            task={item}
            isStarred={Boolean(item.priority)}
            listName={formatListName(item.date, today)}
            moveDate={date}
            isFirst={index === 0}
            isLast={index === tasks.length - 1}
            onEdit={setEditedTaskId}
          />
        )}
        ListHeaderComponent={tasks.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>{renderFooter()}</ScreenFooter>
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each choice shows a toast, which the last row must be able to clear.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
  header: { paddingBottom: spacing.md },
});
