import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Chip, SkeletonRows } from '@/components/ui';
import type { LocalDate, Task } from '@/contracts/records';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useAreDaysLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { listDayTasks } from '@/repositories/tasks';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { TaskListSummary } from './TaskListSummary';
import { CaptureDock } from './CaptureDock';
import { CaptureInput } from './CaptureInput';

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
  const tasks = usePartialRecords((records) => listDayTasks(records, listDate));
  const priorityTaskIds = useMemo(() => getPriorityTaskIds(tasks), [tasks]);
  const selection = useTaskSelection(tasks);
  const listRef = useRef<FlashListRef<Task>>(null);
  const listHeightRef = useRef(0);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [submitCount, setSubmitCount] = useState(0);
  const isTyping =
    useKeyboardState((keyboard) => keyboard.isVisible) && editedTaskId === null && !selection.isActive;
  const visibleFooter = isTyping || selection.isActive || tasks.length === 0 ? null : footer;

  useEffect(() => {
    if (submitCount > 0) listRef.current?.scrollToEnd({ animated: true });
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
          ref={listRef}
          data={tasks}
          keyExtractor={(task) => task.id}
          renderItem={({ item, index }) => (
            <TaskRow
              {...selection.getRowProps(item)}
              task={item}
              isStarred={priorityTaskIds.includes(item.id)}
              isFirst={index === 0}
              isLast={index === tasks.length - 1}
              onEdit={setEditedTaskId}
            />
          )}
          ListHeaderComponent={isTyping ? null : header}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={isFooterDocked ? null : visibleFooter}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        />
      </View>
      <CaptureDock bottomInset={bottomInset}>
        {isFooterDocked && visibleFooter}
        {selection.isActive ? (
          <SelectionBar selection={selection} />
        ) : (
          <CaptureInput
            listDate={listDate}
            placeholder={placeholder}
            autoFocus={autoFocus}
            onAdded={() => setSubmitCount((count) => count + 1)}
          />
        )}
      </CaptureDock>
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
});
