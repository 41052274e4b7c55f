import type { ReactElement } from 'react';

import { useNextSittingMinutes } from '@/components/tasks/useTaskProgress';
import type { Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

import { TimeboxTimeSheet } from './TimeboxTimeSheet';
import { useTimeboxEdits } from '../useTimeboxEdits';

interface PlaceTaskSheetProps {
  task: Task;
  schedule: DaySchedule;
  /** Defaults to the task's next sitting, rounded up to the grid. */
  durationMinutes?: number;
  onPlaced?: (interval: Interval) => void;
  onClose: () => void;
}

/** Adds a timebox for `task` at the time that the user picks. */
export function PlaceTaskSheet({
  task,
  schedule,
  durationMinutes,
  onPlaced,
  onClose,
}: PlaceTaskSheetProps): ReactElement {
  const edits = useTimeboxEdits();
  const sittingMinutes = useNextSittingMinutes(task);

  function placeTask(interval: Interval): void {
    onClose();
    edits.placeTask(task, interval);
    onPlaced?.(interval);
  }

  return (
    <TimeboxTimeSheet
      title={task.title}
      schedule={schedule}
      durationMinutes={durationMinutes ?? roundUpDuration(sittingMinutes)}
      onSave={placeTask}
      onClose={onClose}
    />
  );
}
