import { useState, type ReactElement } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { LocalTime, Task } from '@/contracts/records';
import { getLocalTime } from '@/domain/dates/wallClock';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useAreDaysLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { findTaskTimebox, removeTaskTime, setTaskTime } from '@/repositories/taskTime';

import { PropertyRow } from './PropertyRow';
import { TaskTimeSheet } from './TaskTimeSheet';

export function TimeRow({ task }: { task: Task }): ReactElement {
  const context = useWriteContext();
  const timeZone = useTimeZone();
  const formatTime = useFormatTime();
  const showUndoToast = useShowUndoToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDayLoaded = useAreDaysLoaded(task.date === null ? [] : [task.date]);
  const timebox = usePartialRecords(() => findTaskTimebox(context, task));
  const time = timebox ? getLocalTime(timebox.start, timeZone) : (task.fixedTime ?? null);

  function saveTime(nextTime: LocalTime | null): void {
    setIsPickerOpen(false);
    const taskName = formatTaskNames([task]);
    if (nextTime === null) showUndoToast(`Removed the time of ${taskName}`, removeTaskTime(context, task));
    else showUndoToast(`Set ${taskName} for ${formatTime(nextTime)}`, setTaskTime(context, task, nextTime));
  }

  return (
    <>
      <PropertyRow
        icon="time-outline"
        title="Time"
        value={time === null ? 'Anytime' : formatTime(time)}
        isUnset={time === null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && isDayLoaded && (
        <TaskTimeSheet
          task={task}
          timebox={timebox}
          time={time}
          onSelect={saveTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
