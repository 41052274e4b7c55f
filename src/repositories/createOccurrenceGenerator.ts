import { shallow } from 'zustand/shallow';

import { addDaysToDate } from '@/domain/dates/calendarDates';
import { REMINDER_DAY_COUNT } from '@/domain/reminders/expectedNotifications';
import { yieldToEventLoop } from '@/utils/forEachSlice';

import { getGenerationChanges, type GenerationRange } from './occurrenceGeneration';
import { getTravelChanges, occurrenceTimeZoneValue } from './occurrenceTravel';
import { listSeriesTasks } from './taskSeries';
import { getToday } from './today';
import type { WriteContext } from './WriteContext';

const SLICE_SERIES_COUNT = 2;

/**
 * Returns a function that brings the occurrences of every series up to date, for the reminder horizon and the
 * days that were opened. It skips each series whose inputs are unchanged, and yields between slices.
 */
export function createOccurrenceGenerator(context: WriteContext, signal?: AbortSignal): () => Promise<void> {
  const { records, localValues, clock } = context;
  const inputsBySeriesId = new Map<string, unknown[]>();

  function getRange(): GenerationRange {
    const today = getToday(context);
    const lastDate = addDaysToDate(today, REMINDER_DAY_COUNT);
    return { today, lastDate, extraDates: records.listRequestedDates().filter((date) => date > lastDate) };
  }

  function listSeriesIds(): Set<string> {
    // A series whose creation was undone is hidden, and has left provisional tasks.
    return new Set([
      ...records.listUndated('taskSeries').map(({ id }) => id),
      ...records.listProvisional('task').flatMap(({ seriesId }) => seriesId ?? []),
    ]);
  }

  /** Returns false if every series is up to date. */
  function generateSlice(): boolean {
    const seriesIds = listSeriesIds();
    if (seriesIds.size === 0) return false;
    const range = getRange();
    const timeZone = clock.getTimeZone();
    const hasTimeZoneChanged = localValues.getValue(occurrenceTimeZoneValue) !== timeZone;
    const sharedInput = JSON.stringify([range, timeZone]);
    const listInputs = (id: string): unknown[] => [
      sharedInput,
      records.getRecord('taskSeries', id),
      listSeriesTasks(records, id),
    ];
    const staleIds: string[] = [];
    for (const id of seriesIds) {
      if (!shallow(listInputs(id), inputsBySeriesId.get(id))) staleIds.push(id);
      if (staleIds.length === SLICE_SERIES_COUNT) break;
    }
    if (staleIds.length === 0) {
      if (hasTimeZoneChanged) localValues.setValue(occurrenceTimeZoneValue, timeZone);
      return false;
    }
    try {
      if (hasTimeZoneChanged)
        records.write(staleIds.flatMap((id) => getTravelChanges(context, id, range.today)));
      records.write(staleIds.flatMap((id) => getGenerationChanges(context, id, range)));
    } finally {
      // Also after an error, so that one series cannot block the others.
      for (const id of staleIds) inputsBySeriesId.set(id, listInputs(id));
    }
    return true;
  }

  return async () => {
    while (!signal?.aborted && generateSlice()) await yieldToEventLoop();
  };
}
