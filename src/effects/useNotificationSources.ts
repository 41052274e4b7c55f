import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { listDates } from '@/domain/dates/calendarDates';
import { getInstant, MINUTES_PER_DAY } from '@/domain/dates/wallClock';
import { REMINDER_DAY_COUNT, type NotificationSources } from '@/domain/reminders/expectedNotifications';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useAreDaysLoaded } from '@/hooks/store/useAreDaysLoaded';
import { useRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { useTitledTimeboxes } from '@/hooks/schedule/useTitledTimeboxes';
import { getStepReached } from '@/repositories/dayPlans';
import { isRoutineDone, listRoutines } from '@/repositories/routines';

function useOpenTimeboxes(today: LocalDate, timeZone: string, isEnabled: boolean): TitledTimebox[] {
  const interval = useMemo(
    () => ({
      start: getInstant(today, 0, timeZone),
      end: getInstant(today, REMINDER_DAY_COUNT * MINUTES_PER_DAY, timeZone),
    }),
    [today, timeZone],
  );
  const timeboxes = useTitledTimeboxes(interval);
  return useMemo(
    () => (isEnabled ? timeboxes.filter(({ status }) => status === 'planned') : []),
    [timeboxes, isEnabled],
  );
}

/** Null until the coming days are loaded, because their reminders would be cancelled as unexpected. */
export function useNotificationSources(): NotificationSources | null {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const settings = useSettings();
  const timer = useActiveTimer();
  // The last plan reminder depends on the day after it.
  const dates = useMemo(() => listDates(today, REMINDER_DAY_COUNT + 1), [today]);
  const isLoaded = useAreDaysLoaded(dates);
  const openTimeboxes = useOpenTimeboxes(today, timeZone, settings.timeboxReminderOn);
  const routines = useRecords(listRoutines);
  const doneRoutineIds = useRecords((records) =>
    routines.map(({ id }) => id).filter((id) => isRoutineDone(records, id, today)),
  );
  const plannedDates = useRecords((records) =>
    dates.filter((date) => getStepReached(records, date) === 'done'),
  );
  return useMemo(
    () =>
      isLoaded
        ? {
            settings,
            timer,
            openTimeboxes,
            routines,
            doneRoutineIds,
            plannedDates,
            timeZone,
            is24HourClock,
          }
        : null,
    [
      isLoaded,
      settings,
      timer,
      openTimeboxes,
      routines,
      doneRoutineIds,
      plannedDates,
      timeZone,
      is24HourClock,
    ],
  );
}
