import { z } from 'zod';

import type { LocalDate } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getPlanningInstant } from '@/domain/dates/planningDate';
import { MINUTE_MS } from '@/domain/dates/wallClock';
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
  { records, clock }: WriteContext,
  seriesId: string,
  today: LocalDate,
): RecordChange[] {
  const { workingHours } = getSettings(records);
  return listSeriesTasks(records, seriesId)
    .filter(({ status, date }) => status === 'open' && date !== null && date >= today)
    .flatMap(({ id }) => listTaskTimeboxes(records, id))
    .filter(({ isFixed, isDetached, status }) => isFixed && !isDetached && status === 'planned')
    .filter(
      ({ id }) => !records.isProvisional('timebox', id) && listTimeboxSessions(records, id).length === 0,
    )
    .flatMap((timebox) => {
      const { id, date, startTime } = timebox;
      if (!date || !startTime) return [];
      const start = getPlanningInstant(date, startTime, workingHours, clock.getTimeZone());
      return getTimeboxChange(id, { start, end: start + getDurationMinutes(timebox) * MINUTE_MS });
    });
}
