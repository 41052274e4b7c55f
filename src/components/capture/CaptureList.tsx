import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Chip, SkeletonRows } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useAreDaysLoaded, usePartialRecords } from '@/hooks/store/useRecords';

import { CaptureDock } from './CaptureDock';
import { CaptureInput } from './CaptureInput';
import { CaptureRows } from './CaptureRows';
import { TaskListSummary } from './TaskListSummary';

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
  const tasks = sortTasksByOrder(usePartialRecords((records) => records.listByDate('task', listDate)));
  const selection = useTaskSelection(tasks);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [scrollRequestCount, setScrollRequestCount] = useState(0);
  const isTyping =
    useKeyboardState((keyboard) => keyboard.isVisible) && editedTaskId === null && !selection.isActive;
  const visibleFooter = isTyping || selection.isActive || tasks.length === 0 ? null : footer;

  function scrollToLastRow(): void {
    setScrollRequestCount((count) => count + 1);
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
      onFocus={scrollToLastRow}
      onAdded={scrollToLastRow}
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
      <CaptureRows
        listDate={listDate}
        isTyping={isTyping}
        scrollRequestCount={scrollRequestCount}
        header={isTyping ? null : header}
        footer={isFooterDocked ? null : visibleFooter}
        emptyState={renderEmptyState()}
        getRowProps={selection.getRowProps}
        onEdit={setEditedTaskId}
      />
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
});
