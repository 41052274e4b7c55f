import type { IconName } from '@/components/ui';
import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { formatLocalTime } from '@/domain/dates/formatting';
import { getTimeboxDate } from '@/domain/dates/planningDate';
import { getLocalTime } from '@/domain/dates/wallClock';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import { formatDeadlineAndLength } from '@/domain/tasks/deadlines';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getSettings } from '@/repositories/settings';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { getTaskRecurrence } from '@/repositories/taskSeries';
import { listTaskTimeboxes } from '@/repositories/timeboxes';

interface RowDetail {
  key: string;
  icon?: IconName;
  text?: string;
  /** Replaces `text` for screen readers. */
  hint?: string;
}

/** The start of the task's first timebox on its day, else its `fixedTime`. An open task skips its done sittings. */
function useTaskTime(task: Task, workingHours: WorkingHours): string | undefined {
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const timeboxes = usePartialRecords((records) => listTaskTimeboxes(records, task.id));
  const timebox = timeboxes.find(
    (candidate) =>
      getTimeboxDate(candidate, workingHours, timeZone) === task.date &&
      (task.status !== 'open' || candidate.status !== 'done'),
  );
  const time = timebox ? getLocalTime(timebox.start, timeZone) : task.fixedTime;
  return time ? formatLocalTime(time, is24HourClock) : undefined;
}

/** The values that the user set on `task`. The time is one of the `details` if `isTimeInline`. */
export function useTaskRowDetails(
  task: Task,
  listName: string | undefined,
  isTimeInline: boolean,
): { details: RowDetail[]; trailingTime: string | undefined } {
  const today = useToday();
  // One subscription, because every mounted row runs its selectors on every write.
  const { workingHours, focusedMinutes, recurrence, hasOtherVersions } = usePartialRecords((records) => ({
    workingHours: getSettings(records).workingHours,
    focusedMinutes: getTaskFocusedMinutes(records, task.id),
    recurrence: getTaskRecurrence(records, task),
    hasOtherVersions: records.hasOtherVersions('task', task.id),
  }));
  const time = useTaskTime(task, workingHours);
  const deadlineAndLength = formatDeadlineAndLength(task, focusedMinutes, today);
  const { status, dueDate, steps = [], label, notes } = task;

  const details: RowDetail[] = [];
  if (status === 'dropped') details.push({ key: 'status', text: recurrence ? 'Skipped' : 'Dropped' });
  if (listName) details.push({ key: 'list', text: listName });
  if (time && isTimeInline) details.push({ key: 'time', text: time });
  if (recurrence) details.push({ key: 'recurrence', icon: 'repeat', text: describeRecurrence(recurrence) });
  if (deadlineAndLength) {
    const icon = dueDate && status === 'open' ? 'flag' : undefined;
    details.push({ key: 'deadline', icon, text: deadlineAndLength });
  }
  if (steps.length > 0) {
    const doneCount = steps.filter((step) => step.isDone).length;
    const hint = `${doneCount} of ${steps.length} steps done`;
    details.push({ key: 'steps', icon: 'list', text: `${doneCount}/${steps.length}`, hint });
  }
  if (label) details.push({ key: 'label', text: `#${label}` });
  if (hasOtherVersions)
    details.push({ key: 'versions', icon: 'git-compare-outline', text: 'Other\u00a0version' });
  if (notes) details.push({ key: 'notes', icon: 'document-text-outline', hint: 'Has notes' });
  return { details, trailingTime: isTimeInline ? undefined : time };
}
