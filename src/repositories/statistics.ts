import type { Instant } from '@/contracts/records';
import { addRunningFocus } from '@/domain/focus/focusSessions';
import type { DayRange } from '@/domain/statistics/dayRange';
import {
  computeFocusStatistics,
  sumBy,
  type Statistics,
  type TaskTime,
} from '@/domain/statistics/statistics';
import { getEstimateMinutes, getTypedEstimateMinutes } from '@/domain/tasks/taskLength';
import type { RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { listDaySessions } from './focusSessions';
import { getPeriodCounts } from './taskCounts';

export const focusSessionsByTask: RecordIndex<'focusSession'> = {
  type: 'focusSession',
  getKey: ({ mode, taskId }) => (mode === 'sleep' ? null : (taskId ?? null)),
};

function getEstimateErrorMinutes({ estimatedMinutes, actualMin }: TaskTime): number {
  return Math.abs(actualMin - estimatedMinutes);
}

/** A task's actual time includes its sessions outside `range`, because its estimate covers all of its work. */
function listTaskTimes(records: RecordReader, range: DayRange): TaskTime[] {
  return range.days
    .flatMap(({ date }) => records.listByDate('task', date))
    .filter((task) => task.status === 'done' && getTypedEstimateMinutes(task))
    .map((task) => ({
      taskId: task.id,
      title: task.title,
      icon: task.icon,
      color: task.color,
      estimatedMinutes: getEstimateMinutes(task),
      actualMin: sumBy(records.listByIndex(focusSessionsByTask, task.id), ({ actualMin }) => actualMin),
    }))
    .filter(({ actualMin }) => actualMin > 0)
    .sort((first, second) => getEstimateErrorMinutes(second) - getEstimateErrorMinutes(first));
}

/** With `now`, a running session counts up to that instant. Without it, only its finished periods count. */
export function getStatistics(records: RecordReader, range: DayRange, now?: Instant): Statistics {
  const dates = range.days.map(({ date }) => date);
  const sessionsByDay = dates.map((date) =>
    listDaySessions(records, date, range.timeZone).map((session) =>
      now === undefined ? session : addRunningFocus(session, now),
    ),
  );
  const taskTimes = listTaskTimes(records, range);
  return {
    ...computeFocusStatistics(sessionsByDay, range),
    ...getPeriodCounts(records, dates),
    taskTimes,
    estimatedMinutes: sumBy(taskTimes, ({ estimatedMinutes }) => estimatedMinutes),
    actualMin: sumBy(taskTimes, ({ actualMin }) => actualMin),
  };
}
