import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Chip, SkeletonRows } from '@/components/ui';
import type { LocalDate, Task } from '@/contracts/records';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useAreDaysLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { TaskListSummary } from './TaskListSummary';
import { CaptureDock } from './CaptureDock';
import { CaptureInput } from './CaptureInput';

/** A longer scroll jumps, because an animation would render every row that it passes. */
const MAX_ANIMATED_ROW_COUNT = 5;

interface CaptureListProps {
  listDate: LocalDate;
  bottomInset?: number;
  emptyState: ReactElement;
  autoFocus?: boolean;
  summaryActions?: ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  /** Renders `footer` above the input, where no toast covers it, instead of after the last row. */
  isFooterDocked?: boolean;
}

/** A day's tasks with its summary above and the input below. With the keyboard up it shows only rows. */
export function CaptureList({
  listDate,
  bottomInset,
  emptyState,
  autoFocus = false,
  summaryActions,
  header,
  footer,
  isFooterDocked = false,
}: CaptureListProps): ReactElement {
  const placeholder = useIsNarrowForText() ? 'Add a task' : 'Add a task or paste a list';
  const isLoading = !useAreDaysLoaded([listDate]);
  // Partial, so that a task added during the load shows at once.
  const unsortedTasks = usePartialRecords((records) => records.listByDate('task', listDate));
  const tasks = useMemo(() => sortTasksByOrder(unsortedTasks), [unsortedTasks]);
  const selection = useTaskSelection(tasks);
  // `renderItem` depends only on these, which a check leaves equal, so that it re-renders no other cell.
  const { getRowProps } = selection;
  const priorityTaskIds = usePartialRecords((records) =>
    getPriorityTaskIds(records.listByDate('task', listDate)),
  );
  const firstTaskId = tasks[0]?.id;
  const lastTaskId = tasks.at(-1)?.id;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Task>>(null);
  const listHeightRef = useRef(0);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [submitCount, setSubmitCount] = useState(0);
  const isTyping =
    useKeyboardState((keyboard) => keyboard.isVisible) && editedTaskId === null && !selection.isActive;
  const visibleFooter = isTyping || selection.isActive || tasks.length === 0 ? null : footer;

  const scrollToNewestTask = useEffectEvent(() => {
    const list = listRef.current;
    if (!list) return;
    const hiddenRowCount = tasks.length - 1 - list.computeVisibleIndices().endIndex;
    list.scrollToEnd({ animated: !isMotionReduced && hiddenRowCount <= MAX_ANIMATED_ROW_COUNT });
  });
  useEffect(() => {
    if (submitCount > 0) scrollToNewestTask();
  }, [submitCount]);

  // The list grows while the user drags the keyboard down, and must not scroll during that gesture.
  function keepNewestRowsVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < listHeightRef.current;
    listHeightRef.current = layout.height;
    if (isTyping && hasShrunk) listRef.current?.scrollToEnd({ animated: false });
  }

  function renderEmptyState(): ReactElement | null {
    if (isLoading) return <SkeletonRows />;
    return isTyping ? null : emptyState;
  }

  // Outside the expression that reads `selection`, which changes with every task.
  const input = (
    <CaptureInput
      listDate={listDate}
      placeholder={placeholder}
      autoFocus={autoFocus}
      onAdded={() => setSubmitCount((count) => count + 1)}
    />
  );
  return (
    <View style={styles.fill}>
      <TaskListSummary tasks={tasks} isLoading={isLoading} selection={selection}>
        {isTyping ? (
          <Chip
            label="Done"
            icon="chevron-down"
            accessibilityLabel="Hide the keyboard"
            onPress={() => Keyboard.dismiss()}
          />
        ) : (
          summaryActions
        )}
      </TaskListSummary>
      <View onLayout={keepNewestRowsVisible} style={styles.fill}>
        <FlashList
          {...TASK_LIST_PROPS}
          ref={listRef}
          data={tasks}
          keyExtractor={(task) => task.id}
          renderItem={({ item }) => (
            <TaskRow
              {...getRowProps(item)}
              task={item}
              isStarred={priorityTaskIds.includes(item.id)}
              isFirst={item.id === firstTaskId}
              isLast={item.id === lastTaskId}
              onEdit={setEditedTaskId}
            />
          )}
          ListHeaderComponent={isTyping ? null : header}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={isFooterDocked ? null : visibleFooter}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        />
      </View>
      <CaptureDock bottomInset={bottomInset}>
        {isFooterDocked && visibleFooter}
        {selection.isActive ? <SelectionBar selection={selection} /> : input}
      </CaptureDock>
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
});
