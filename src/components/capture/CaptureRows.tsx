import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RowPosition } from '@/components/tasks/GroupedRow';
import type { TaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { TaskRow } from '@/components/tasks/TaskRow';
import type { LocalDate, Task } from '@/contracts/records';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { usePartialRecords, useRecords } from '@/hooks/store/useRecords';
import { spacing, TOAST_CLEARANCE } from '@/theme';

/** A longer scroll jumps, because an animation would render every row that it passes. */
const MAX_ANIMATED_ROW_COUNT = 5;

/** Holds no task, so that an edit leaves the list's data equal and re-renders only its own row. */
interface RowItem extends RowPosition {
  taskId: string;
  isStarred: boolean;
}

interface RowHandlers {
  getRowProps: TaskSelection['getRowProps'];
  onEdit: (taskId: string) => void;
}

function listRowItems(tasks: readonly Task[]): RowItem[] {
  const priorityTaskIds = getPriorityTaskIds(tasks);
  return sortTasksByOrder(tasks).map(({ id }, index) => ({
    taskId: id,
    isStarred: priorityTaskIds.includes(id),
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
}

function StoredTaskRow({ taskId, getRowProps, ...rowProps }: RowItem & RowHandlers): ReactElement | null {
  const task = useRecords((records) => records.getRecord('task', taskId));
  return task ? <TaskRow {...rowProps} {...getRowProps(task)} task={task} /> : null;
}

interface CaptureRowsProps extends RowHandlers {
  listDate: LocalDate;
  isTyping: boolean;
  /** Each increase scrolls to the last row. */
  scrollRequestCount: number;
  header: ReactElement | null | undefined;
  footer: ReactElement | null | undefined;
  emptyState: ReactElement | null;
}

export function CaptureRows({
  listDate,
  isTyping,
  scrollRequestCount,
  header,
  footer,
  emptyState,
  getRowProps,
  onEdit,
}: CaptureRowsProps): ReactElement {
  const items = usePartialRecords(
    useDeepSelector((records) => listRowItems(records.listByDate('task', listDate))),
  );
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<RowItem>>(null);
  const listHeightRef = useRef(0);

  const scrollToLastRow = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || items.length === 0) return;
    const hiddenRowCount = items.length - 1 - list.computeVisibleIndices().endIndex;
    list.scrollToEnd({ animated: !isMotionReduced && hiddenRowCount <= MAX_ANIMATED_ROW_COUNT });
  });
  useEffect(() => {
    if (scrollRequestCount > 0) scrollToLastRow();
  }, [scrollRequestCount]);

  // The list grows while the user drags the keyboard down, and must not scroll during that gesture.
  function keepLastRowVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < listHeightRef.current;
    listHeightRef.current = layout.height;
    if (isTyping && hasShrunk) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View onLayout={keepLastRowVisible} style={styles.fill}>
      <FlashList
        {...TASK_LIST_PROPS}
        ref={listRef}
        data={items}
        keyExtractor={({ taskId }) => taskId}
        renderItem={({ item }) => <StoredTaskRow {...item} getRowProps={getRowProps} onEdit={onEdit} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
});
