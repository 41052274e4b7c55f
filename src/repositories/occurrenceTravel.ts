import { z } from 'zod';

import type { LocalDate } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getCalendarDate } from '@/domain/dates/planningDate';
import { getInstant, getLocalDate, getLocalTime, MINUTE_MS, toMinuteOfDay } from '@/domain/dates/wallClock';
import type { RecordChange } from '@/storage/records/RecordStore';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import { listTimeboxSessions } from './focusSessions';
import { getSettings } from './settings';
import { listSeriesTasks } from './taskSeries';
import { getTimeboxChange, listTaskTimeboxes } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** The zone of this device's last generation. Only a change of it retimes, so devices in two zones do not alternate. */
export const occurrenceTimeZoneValue: LocalValue<string | null> = {
  key: 'occurrenceTimeZone',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Moves the stored, unused fixed timeboxes of `seriesId` from `today` on to their `startTime` in the current zone. */
export function getTravelChanges(
  { records, localValues, clock }: WriteContext,
  seriesId: string,
  today: LocalDate,
): RecordChange[] {
  const { workingHours } = getSettings(records);
  const timeZone = clock.getTimeZone();
  const previousTimeZone = localValues.getValue(occurrenceTimeZoneValue) ?? timeZone;
  return listSeriesTasks(records, seriesId)
    .filter(({ status, date }) => status === 'open' && date !== null && date >= today)
    .flatMap(({ id }) => listTaskTimeboxes(records, id))
    .filter(({ isFixed, isDetached, status }) => isFixed && !isDetached && status === 'planned')
    .filter(
      ({ id }) => !records.isProvisional('timebox', id) && listTimeboxSessions(records, id).length === 0,
    )
    .flatMap((timebox) => {
      const { id, date, startTime } = timebox;
      if (!date || !startTime || getLocalTime(timebox.start, timeZone) === startTime) return [];
      // Its calendar date can be the one after `date`. The working hours decide only if it was set in a third zone.
      const calendarDate =
        getLocalTime(timebox.start, previousTimeZone) === startTime
          ? getLocalDate(timebox.start, previousTimeZone)
          : getCalendarDate(date, startTime, workingHours);
      const start = getInstant(calendarDate, toMinuteOfDay(startTime), timeZone);
      return getTimeboxChange(id, { start, end: start + getDurationMinutes(timebox) * MINUTE_MS });
    });
}
