import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarryOverButton } from '@/components/tasks/CarryOverButton';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { useDayRecords, usePartialRecords } from '@/hooks/store/useRecords';
import { isSuperseded } from '@/repositories/dueOccurrences';
import { listOpenTasks } from '@/repositories/tasks';
import { spacing } from '@/theme';

/** The list is not virtualized; the next task appears when a row is removed. */
const MAX_ROW_COUNT = 20;

export function UnfinishedGroup({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const tasks = useDayRecords([date], (records) => listOpenTasks(records, date)) ?? [];
  const visibleTasks = tasks.slice(0, MAX_ROW_COUNT);
  const targetDate = date < today ? today : addDaysToDate(date, 1);
  // A repeating task that is due again by then would appear twice.
  const movableTasks = usePartialRecords((records) =>
    tasks.filter((task) => !isSuperseded(records, task, targetDate)),
  );
  return (
    <>
      {tasks.length > 0 && (
        <View style={styles.group}>
          <Typography variant="captionStrong" tone="secondary" role="heading" style={styles.note}>
            {`Still open · ${tasks.length}`}
          </Typography>
          <View>
            {visibleTasks.map((task, index) => (
              <TaskRow
                key={task.id}
                task={task}
                isStarred={Boolean(task.priority)}
                moveDate={movableTasks.includes(task) ? targetDate : undefined}
                isFirst={index === 0}
                isLast={index === visibleTasks.length - 1}
                onEdit={setEditedTaskId}
              />
            ))}
          </View>
          <Typography variant="caption" tone="secondary" style={styles.note}>
            Anything you leave is offered again when you next plan.
          </Typography>
        </View>
      )}
      {movableTasks.length > 1 && (
        <CarryOverButton tasks={movableTasks} targetDate={targetDate} variant="tinted" />
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm }, note: { paddingHorizontal: spacing.lg } });
