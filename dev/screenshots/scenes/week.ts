import type { Page } from 'playwright-core';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

function createRecords({ today, now }: PreviewDay): SampleRecord[] {
  const task = { order: 0, status: 'open', createdAt: now } as const;
  const createSeries = (id: string, title: string, startTime: string, weekdays: number[]): SampleRecord => ({
    type: 'taskSeries',
    id,
    fields: {
      title,
      startTime,
      timeboxMinutes: 90,
      recurrence: { frequency: 'weekly', interval: 1, weekdays },
      startDate: today,
      createdAt: now,
    },
  });
  const steps = [{ id: 'outline', title: 'Outline section 2', isDone: false }];
  const essay = {
    title: 'History essay',
    estimateMin: 600,
    priority: 1,
    dueDate: addDaysToDate(today, 4),
    steps,
  };
  return [
    createSeries('lecture', 'Psychology lecture', '10:00', [1, 5]),
    createSeries('gym', 'Gym', '17:30', [1, 6]),
    { type: 'task', id: 'essay', fields: { ...task, ...essay, date: today } },
    { type: 'task', id: 'dentist', fields: { ...task, title: 'Book dentist', date: today } },
    {
      type: 'task',
      id: 'grandma',
      fields: { ...task, title: 'Call grandma', date: addDaysToDate(today, 1) },
    },
  ];
}

async function openUpcoming(page: Page): Promise<void> {
  await pressControls(page, 'Upcoming');
  // A trial click waits for the screen's transition to end.
  await page.getByLabel('Add to Tomorrow').click({ trial: true });
}

const weekScene = { createRecords, localStorage: { 'permission.calendar': 'granted' }, isMain: true };

export const scenes: Scene[] = [
  { name: 'week-top-priority', createRecords, isMain: true },
  { name: 'week-date-picker', ...weekScene, prepare: (page) => pressControls(page, 'Choose a day') },
  { name: 'week-upcoming', ...weekScene, prepare: openUpcoming },
  { name: 'week-upcoming-empty', prepare: openUpcoming },
];
