import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { getInstant, MINUTES_PER_DAY } from '@/domain/dates/wallClock';
import { REMINDER_DAY_COUNT } from '@/domain/reminders/expectedNotifications';
import type { NotificationSources } from '@/domain/reminders/NotificationSources';
import { getOccurrenceId } from '@/domain/routines/routineOccurrences';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useDayRecords, useHistoryRecords } from '@/hooks/store/useRecords';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import {
  earlyReminderKeysValue,
  getPlanCoverage,
  listDeadlineTasks,
  snoozesValue,
} from '@/repositories/reminderSources';
import { listDayRuns, listRoutines } from '@/repositories/routines';
import { getSettings } from '@/repositories/settings';
import { listOwnSessions, listTitledTimeboxes } from '@/repositories/timeboxDetails';
import { timerValue } from '@/repositories/timers';
import type { DayReader, RecordReader } from '@/storage/records/RecordStore';

/** Null until the coming days are loaded, because their reminders would be cancelled as unexpected. */
export function useNotificationSources(): NotificationSources | null {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const timer = useActiveTimer();
  const [storedTimer] = useLocalValue(timerValue);
  const [snoozes] = useLocalValue(snoozesValue);
  const [earlyReminderKeys] = useLocalValue(earlyReminderKeysValue);
  const deadlineTasks = useHistoryRecords(
    useDeepSelector((records: RecordReader) =>
      getSettings(records).deadlineReminderOn ? listDeadlineTasks(records) : [],
    ),
  );
  // The last plan reminder depends on the day after it.
  const dates = useMemo(() => listDates(today, REMINDER_DAY_COUNT + 1), [today]);
  // A run near midnight can belong to an occurrence of the adjacent date.
  const runDates = useMemo(() => listDates(addDaysToDate(today, -1), 3), [today]);
  const interval = {
    start: getInstant(today, 0, timeZone),
    end: getInstant(today, REMINDER_DAY_COUNT * MINUTES_PER_DAY, timeZone),
  };

  function selectSources(records: DayReader): NotificationSources | null {
    const settings = getSettings(records);
    if (settings.deadlineReminderOn && deadlineTasks === null) return null;
    const timeboxes = settings.timeboxReminderOn ? listTitledTimeboxes(records, interval, timeZone) : [];
    const openTimeboxes = timeboxes.filter(({ status }) => status === 'planned');
    const hasPlanReminders = settings.planReminderOn || settings.dayStartReminderOn;
    const coverages = hasPlanReminders ? dates.map((date) => getPlanCoverage(records, date)) : [];
    return {
      settings,
      timer,
      endedTimer: timer ? null : storedTimer,
      openTimeboxes,
      startedTimeboxIds: openTimeboxes
        .filter((timebox) => listOwnSessions(records, timebox).length > 0)
        .map(({ id }) => id),
      routines: listRoutines(records),
      runOccurrenceIds: runDates
        .flatMap((date) => listDayRuns(records, date))
        .map(({ routineId, date }) => getOccurrenceId(routineId, date)),
      plannedDates: dates.filter((_, index) => coverages[index] === 'complete'),
      partlyPlannedDates: dates.filter((_, index) => coverages[index] === 'partial'),
      deadlineTasks: deadlineTasks ?? [],
      snoozes,
      earlyReminderKeys,
      timeZone,
      is24HourClock,
    };
  }

  return useDayRecords(dates, useDeepSelector(selectSources));
}
