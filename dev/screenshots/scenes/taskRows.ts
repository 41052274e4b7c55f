import type { Page } from 'playwright-core';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';
import { toTaskRecords } from './capture';

const UNFINISHED = /unfinished from earlier/;

function createRecords(day: PreviewDay): SampleRecord[] {
  const yesterday = addDaysToDate(day.today, -1);
  const steps = ['Find five sources', 'Outline', 'Introduction', 'Body', 'Proofread'].map((title, index) => ({
    id: `step-${index}`,
    title,
    isDone: index === 0,
  }));
  const gymSeries: SampleRecord = {
    type: 'taskSeries',
    id: 'task-2',
    fields: {
      title: 'Gym',
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [1, 4, 6] },
      startDate: day.today,
      createdAt: day.now,
    },
  };
  const tasks = toTaskRecords(day, [
    { title: 'History essay', priority: 1, estimateMin: 600, dueDate: addDaysToDate(day.today, 6), steps },
    { title: 'Lunch with Sam', estimateMin: 45, fixedTime: '13:00' },
    { title: 'Gym', estimateMin: 60, fixedTime: '17:30', seriesId: gymSeries.id, occurrenceDate: day.today },
    { title: 'Book dentist', estimateMin: null },
    { title: 'Descale the kettle', estimateMin: null, label: 'home' },
    { title: 'Ask Jo about Friday', estimateMin: null, status: 'done' },
    { title: 'Return the library books', date: yesterday, estimateMin: null },
    { title: 'Haircut', date: yesterday, estimateMin: null, fixedTime: '15:00' },
    { title: 'Email the reading group', date: addDaysToDate(day.today, -3), estimateMin: 10 },
    { title: 'Renew passport', date: null, estimateMin: null },
    { title: 'Fix dripping tap', date: null, estimateMin: null, label: 'home' },
  ]);
  return [...tasks, gymSeries];
}

async function longPressRow(page: Page, title: string): Promise<void> {
  // A row that is still moving would leave the pointer.
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.getByLabel(`Edit ${title}`).last().hover();
  await page.mouse.down();
  await page.getByText('1 selected').waitFor();
  await page.mouse.up();
}

function createScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name: `task-rows-${name}`,
    link: 'plan?step=brainstorm',
    isMain: true,
    createRecords,
    prepare: (page) => pressControls(page, ...labels),
  };
}

export const scenes: Scene[] = [
  createScene('details'),
  createScene('prioritize', 'Step 2: Prioritize'),
  {
    ...createScene('retrospect'),
    link: 'retrospect',
    prepare: (page) => page.getByLabel('Edit Gym').last().hover(),
  },
  createScene('menu', 'List options'),
  {
    ...createScene('selection'),
    async prepare(page) {
      await longPressRow(page, 'History essay');
      await pressControls(page, 'Select Gym');
    },
  },
  createScene('icon-picker', 'Edit History essay', 'Icon and colour'),
  createScene('later-selection', /^Later,/, 'List options', 'Select all tasks'),
  createScene('bulk-label', 'List options', 'Select all tasks', 'Label selected tasks'),
  {
    ...createScene('search-selection'),
    async prepare(page) {
      await pressControls(page, 'Search tasks');
      await page.getByLabel('Search all tasks').fill('the');
      await longPressRow(page, 'Return the library books');
    },
  },
  createScene('unfinished-selection', UNFINISHED, 'List options', 'Select all tasks'),
  createScene('passed-appointment', UNFINISHED, 'Move all to Today'),
];
