import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

import { TaskRowContent } from './TaskRowContent';

export interface BulkMoveRequest {
  tasks: readonly Task[];
  /** The subset of `tasks` that moves only if it is ticked. */
  appointments: readonly Task[];
  date: LocalDate | null;
}

interface PassedAppointmentsSheetProps extends BulkMoveRequest {
  onConfirm: (tasks: readonly Task[]) => void;
  onClose: () => void;
}

export function PassedAppointmentsSheet({
  tasks,
  appointments,
  date,
  onConfirm,
  onClose,
}: PassedAppointmentsSheetProps): ReactElement {
  const today = useToday();
  const [excludedTasks, setExcludedTasks] = useState(appointments);
  const movedTasks = tasks.filter((task) => !excludedTasks.includes(task));
  const isSingle = appointments.length === 1;

  function toggleTask(task: Task): void {
    setExcludedTasks((current) =>
      current.includes(task) ? current.filter((other) => other !== task) : [...current, task],
    );
  }

  return (
    <Sheet
      title={isSingle ? 'This appointment has passed' : 'These appointments have passed'}
      subtitle={
        isSingle ? 'It stays on its day unless you tick it.' : 'They stay on their day unless you tick them.'
      }
      footer={
        <Button
          label={
            movedTasks.length === 0
              ? 'Tick a task to move it'
              : `Move ${formatCount(movedTasks.length, 'task')} to ${formatListName(date, today)}`
          }
          isDisabled={movedTasks.length === 0}
          onPress={() => onConfirm(movedTasks)}
        />
      }
      onClose={onClose}
    >
      <View style={styles.rows}>
        {appointments.map((task) => (
          <TaskRowContent
            key={task.id}
            task={task}
            listName={formatListName(task.date, today)}
            isSelected={!excludedTasks.includes(task)}
            accessibilityLabel={`Also move ${task.title}`}
            onPress={() => toggleTask(task)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.sm } });
