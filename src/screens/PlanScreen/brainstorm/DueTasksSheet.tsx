import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Sheet, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

/** A sheet is not virtualized. */
const MAX_ROW_COUNT = 20;

interface DueTasksSheetProps {
  tasks: readonly Task[];
  date: LocalDate;
  onClose: () => void;
}

export function DueTasksSheet({ tasks, date, onClose }: DueTasksSheetProps): ReactElement {
  const today = useToday();
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const shownTasks = tasks.slice(0, MAX_ROW_COUNT);
  return (
    <Sheet title="Deadlines" subtitle="Not in this plan yet" onClose={onClose}>
      <View style={styles.rows}>
        {shownTasks.map((task, index) => (
          <TaskRow
            key={task.id}
            task={task}
            listName={formatListName(task.date, today)}
            moveDate={date}
            isFirst={index === 0}
            isLast={index === shownTasks.length - 1}
            onEdit={setEditedTaskId}
          />
        ))}
      </View>
      {tasks.length === 0 && <Typography tone="secondary">Nothing else is due soon.</Typography>}
      {tasks.length > MAX_ROW_COUNT && (
        <Typography variant="caption" tone="secondary">
          And {formatCount(tasks.length - MAX_ROW_COUNT, 'task')} after these.
        </Typography>
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding.
  rows: { marginHorizontal: -spacing.md },
});
