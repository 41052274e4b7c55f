import type { ReactElement } from 'react';

import type { Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getSittingMinutes } from '@/domain/tasks/taskLength';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

import { TimeboxTimeSheet } from './TimeboxTimeSheet';
import { useTimeboxEdits } from '../useTimeboxEdits';

interface PlaceTaskSheetProps {
  task: Task;
  schedule: DaySchedule;
  /** Defaults to the task's estimate, rounded up to the grid. */
  durationMinutes?: number;
  onPlaced?: (interval: Interval) => void;
  onClose: () => void;
}

/** Adds a timebox for `task` at the time that the user picks. */
export function PlaceTaskSheet({
  task,
  schedule,
  durationMinutes = roundUpDuration(getSittingMinutes(task)),
  onPlaced,
  onClose,
}: PlaceTaskSheetProps): ReactElement {
  const edits = useTimeboxEdits();

  function placeTask(interval: Interval): void {
    onClose();
    edits.placeTask(task, interval);
    onPlaced?.(interval);
  }

  return (
    <TimeboxTimeSheet
      title={task.title}
      schedule={schedule}
      durationMinutes={durationMinutes}
      onSave={placeTask}
      onClose={onClose}
    />
  );
}
