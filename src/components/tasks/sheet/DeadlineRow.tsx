import { useState, type ReactElement } from 'react';

import { Chip, DatePickerSheet } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatDueDate } from '@/domain/tasks/deadlines';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { setTaskDeadline } from '@/repositories/taskDeadlines';

import { PropertyRow } from './PropertyRow';

export function DeadlineRow({ task }: { task: Task }): ReactElement {
  const context = useWriteContext();
  const today = useToday();
  const showUndoToast = useShowUndoToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dueDate = null } = task;

  function saveDeadline(date: LocalDate | null): void {
    setIsPickerOpen(false);
    if (date === dueDate) return;
    const taskName = formatTaskNames([task]);
    const message = date
      ? `Set the deadline of ${taskName} to ${formatDueDate(date, today)}`
      : `Removed the deadline of ${taskName}`;
    showUndoToast(message, setTaskDeadline(context, task.id, date));
  }

  return (
    <>
      <PropertyRow
        icon="flag-outline"
        title="Deadline"
        value={dueDate ? formatDueDate(dueDate, today) : 'None'}
        isUnset={!dueDate}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title="Deadline"
          value={dueDate}
          extraShortcut={
            <Chip label="No deadline" isSelected={!dueDate} onPress={() => saveDeadline(null)} />
          }
          onSelect={saveDeadline}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
