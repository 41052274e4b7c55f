import { useState, type ReactElement } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';

import { TaskDayPicker } from '../TaskDayPicker';
import { useTaskActions } from '../useTaskActions';
import { PropertyRow } from './PropertyRow';

export function DayRow({ task }: { task: Task }): ReactElement {
  const today = useToday();
  const actions = useTaskActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function moveTask(date: LocalDate | null): void {
    setIsPickerOpen(false);
    if (date !== task.date) actions.moveTasks([task], date);
  }

  return (
    <>
      <PropertyRow
        icon="calendar-outline"
        title="Day"
        value={formatListName(task.date, today)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TaskDayPicker
          title="Day"
          value={task.date}
          onSelect={moveTask}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
