import { useMemo } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { getDayInterval } from '@/domain/dates/wallClock';
import type { PaletteColor } from '@/domain/palette';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { listPlannedTasks } from '@/domain/tasks/progress';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useDayRecords, usePartialRecords } from '@/hooks/store/useRecords';
import { listTasksDueOn } from '@/repositories/taskDeadlines';
import { listTimeboxes } from '@/repositories/timeboxes';

import { useCalendarEvents } from './useCalendarEvents';

/** The colours of the first `maxCount` things on `date`: tasks, deadlines, timeboxes without a task, then events. */
export function useDayColors(date: LocalDate, maxCount: number): PaletteColor[] {
  const timeZone = useTimeZone();
  const day = useMemo(() => getDayInterval(date, timeZone), [date, timeZone]);
  const tasks = useDayRecords([date], (records) => records.listByDate('task', date));
  const timeboxTitles = useDayRecords([date], (records) =>
    listTimeboxes(records, day).flatMap(({ taskId, title }) => (!taskId && title ? title : [])),
  );
  const dueTasks = usePartialRecords((records) => listTasksDueOn(records, date));
  const { timedEvents, allDayEvents } = useCalendarEvents(date);
  const eventCount = timedEvents.length + allDayEvents.length;

  return useMemo(() => {
    const sources = [
      ...sortTasksByOrder(listPlannedTasks(tasks ?? [])),
      ...dueTasks.filter((task) => task.date !== date),
      ...(timeboxTitles ?? []).map((title) => ({ title })),
    ];
    const recordColors = sources.slice(0, maxCount).map((source) => getTaskAppearance(source).color);
    return [...recordColors, ...Array<PaletteColor>(eventCount).fill('slate')].slice(0, maxCount);
  }, [date, tasks, dueTasks, timeboxTitles, eventCount, maxCount]);
}
