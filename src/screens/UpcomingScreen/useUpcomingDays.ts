import { useMemo } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { getDayEvents } from '@/domain/calendar/calendarEvents';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { getTimeboxDate } from '@/domain/dates/planningDate';
import { getDayInterval } from '@/domain/dates/wallClock';
import { buildUpcomingDay, type UpcomingDay } from '@/domain/planning/upcoming';
import { getPriorityTaskIds, sortTasksByPriority } from '@/domain/tasks/priorities';
import { listPlannedTasks } from '@/domain/tasks/progress';
import { useVisibleEvents } from '@/hooks/schedule/useCalendarEvents';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useAreDaysLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { listTasksDueOn } from '@/repositories/taskDeadlines';
import { listTimeboxes } from '@/repositories/timeboxes';

/** Empty until `dates` are loaded. `dates` must be memoized. */
export function useUpcomingDays(dates: readonly LocalDate[]): UpcomingDay[] {
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const events = useVisibleEvents(dates);
  // Requesting a date also generates its repeats.
  const isLoaded = useAreDaysLoaded(dates);

  const calendarDays = useMemo(
    () =>
      dates.map((date) => {
        const { allDayEvents, timedEvents } = getDayEvents(events, date, timeZone);
        return { date, interval: getDayInterval(date, timeZone), events: [...allDayEvents, ...timedEvents] };
      }),
    [dates, events, timeZone],
  );
  const daySources = usePartialRecords(
    useDeepSelector((records) => {
      if (!isLoaded) return [];
      return calendarDays.map((day) => {
        const { date, interval } = day;
        const tasks = records.listByDate('task', date);
        return {
          ...day,
          tasks: sortTasksByPriority(listPlannedTasks(tasks)),
          priorityTaskIds: getPriorityTaskIds(tasks),
          // A timebox of this date can start after its midnight.
          timeboxes: listTimeboxes(records, { start: interval.start, end: interval.end + DAY_MS }).filter(
            (timebox) => getTimeboxDate(timebox, workingHours, timeZone) === date,
          ),
          dueTasks: listTasksDueOn(records, date),
        };
      });
    }),
  );
  return useMemo(() => daySources.map(buildUpcomingDay), [daySources]);
}
