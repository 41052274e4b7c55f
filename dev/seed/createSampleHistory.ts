import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { getInstant, getLocalDate } from '@/domain/dates/wallClock';

import { createSampleDay, toTaskFields } from './createSampleDay';
import { createSampleHabits } from './createSampleHabits';
import { createSampleRoutines } from './createSampleRoutines';
import type { SampleContext } from './SampleContext';
import type { SampleRecord } from './SampleRecord';
import { SAMPLE_LATER_TASKS } from './sampleWeek';

const DEFAULT_PAST_DAY_COUNT = 42;

interface SampleOptions extends Pick<SampleContext, 'now' | 'timeZone' | 'isPro'> {
  pastDayCount?: number;
}

/** The records of the past days, and a plan for today that is done up to `now`. */
export function createSampleHistory({
  pastDayCount = DEFAULT_PAST_DAY_COUNT,
  ...options
}: SampleOptions): SampleRecord[] {
  const today = getLocalDate(options.now, options.timeZone);
  const firstDate = addDaysToDate(today, -pastDayCount);
  const startedAt = getInstant(firstDate, 0, options.timeZone);
  const context = { ...options, today, startedAt, dates: listDates(firstDate, pastDayCount + 1) };

  const laterTasks = SAMPLE_LATER_TASKS.map((task, order): SampleRecord => ({
    type: 'task',
    id: `sample_later_${order}`,
    fields: toTaskFields(task, { date: null, order, status: 'open', createdAt: startedAt }),
  }));
  return [
    ...context.dates.flatMap((date) => createSampleDay(context, date)),
    ...laterTasks,
    ...createSampleRoutines(context),
    ...createSampleHabits(context),
  ];
}
