import type { Page } from 'playwright-core';
import type { RecordFields } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import { OLDEST_SEGMENT_KEY_SUFFIX, reloadWithStorageFault } from '../reloadWithStorageFault';
import type { Scene } from '../Scene';

const BRAINSTORM = 'plan?step=brainstorm';
const PRIORITIZE = 'plan?step=prioritize';

type TaskFields = Partial<RecordFields<'task'>> & { title: string };

export function toTaskRecords({ today, now }: PreviewDay, tasks: TaskFields[]): SampleRecord[] {
  return tasks.map((fields, order) => ({
    type: 'task',
    id: `task-${order}`,
    fields: { date: today, order, estimateMin: 30, status: 'open', createdAt: now, ...fields },
  }));
}

function createRecords(day: PreviewDay): SampleRecord[] {
  return toTaskRecords(day, [
    { title: 'Write thesis intro', estimateMin: 75, priority: 1 },
    { title: 'Reply to landlord', status: 'done' },
    { title: 'Lunch walk', estimateMin: 45 },
    { title: 'Book dentist', estimateMin: 15, notes: 'Ask for a morning slot.\nBring the referral letter.' },
    { title: 'Read chapter 4' },
    { title: 'Return the library books', date: addDaysToDate(day.today, -1), estimateMin: 20 },
    { title: 'Email the reading group', date: addDaysToDate(day.today, -3), estimateMin: 10 },
    { title: 'Learn to make bread', date: null, estimateMin: 120 },
    { title: 'Renew passport', date: null },
  ]);
}

function createEdgeCaseRecords(day: PreviewDay): SampleRecord[] {
  return toTaskRecords(day, [
    {
      title: 'Go through every comment on the second draft and answer each one, '.repeat(3).trim(),
      priority: 1,
    },
    { title: '👩‍👩‍👧 Photo day', priority: 2 },
    { title: 'לקנות חלב היום', priority: 3 },
    { title: 'Sort the garage', status: 'dropped' },
    { title: 'Water the plants' },
  ]);
}

/** One unfinished task, after enough done ones to fill a segment that a launch does not read. */
function createUnfinishedRecords(day: PreviewDay): SampleRecord[] {
  const doneTask = { title: 'Done', date: addDaysToDate(day.today, -30), status: 'done' } as const;
  return toTaskRecords(day, [
    ...Array.from({ length: 40 }, () => doneTask),
    { title: 'Return the library books', date: addDaysToDate(day.today, -1) },
  ]);
}

async function completeUnfinishedTask(page: Page): Promise<void> {
  await pressControls(page, /unfinished from earlier/);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await pressControls(page, /^Complete Return/);
}

function createTextScene(name: string, text: string): Scene {
  return {
    name,
    link: BRAINSTORM,
    createRecords,
    async prepare(page) {
      // The list scrolls on focus, before a user's text can make the field taller.
      await page.getByLabel('Add a task').focus();
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.getByLabel('Add a task').fill(text);
    },
  };
}

function createPressScene(name: string, link: string, label: string | RegExp): Scene {
  return { name, link, createRecords, prepare: (page) => page.getByLabel(label).click() };
}

async function submitLines(page: Page, lines: string[]): Promise<void> {
  for (const line of lines) {
    await page.getByLabel('Add a task').fill(line);
    await page.keyboard.press('Enter');
  }
}

async function searchTasks(page: Page, query: string): Promise<void> {
  await page.getByLabel('Search tasks').click();
  await page.getByLabel('Search all tasks').fill(query);
}

/** Leaves the mouse pressed, so that the row's action shows. */
async function startSwipe(page: Page, distance: number): Promise<void> {
  const row = page.getByLabel('Edit Lunch walk');
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe has no bounding box.');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 10 });
}

export const scenes: Scene[] = [
  { name: 'brainstorm-empty', link: BRAINSTORM, isMain: true },
  { ...createTextScene('brainstorm', 'Call the bank 20m tomorrow'), isMain: true },
  createTextScene('brainstorm-chips-suggestion', 'Lecture every mon and fri 10-12'),
  createTextScene('brainstorm-chips-wrapped', 'Essay next Friday at 8 2h due 28 Oct #uni !'),
  createTextScene('brainstorm-refused', 'A line without an end '.repeat(200)),
  { name: 'brainstorm-long-titles', link: BRAINSTORM, createRecords: createEdgeCaseRecords },
  {
    name: 'brainstorm-swipe-right',
    link: BRAINSTORM,
    createRecords,
    prepare: (page) => startSwipe(page, 130),
  },
  {
    name: 'brainstorm-swipe-left',
    link: BRAINSTORM,
    createRecords,
    prepare: (page) => startSwipe(page, -130),
  },
  {
    name: 'brainstorm-duplicate',
    link: BRAINSTORM,
    createRecords,
    prepare: (page) => submitLines(page, ['renew passport']),
  },
  {
    name: 'brainstorm-overlap-series',
    link: BRAINSTORM,
    createRecords,
    prepare: (page) => submitLines(page, ['Dentist tomorrow at 21:00', 'Gym every day at 21:00']),
  },
  {
    name: 'brainstorm-overlap',
    link: BRAINSTORM,
    prepare: (page) => submitLines(page, ['Gym 3pm 1h', 'Dentist at 15:30']),
  },
  { name: 'capture', link: 'capture?text=Pick%20up%20the%20parcel%20at%205pm', createRecords },
  { name: 'capture-empty', link: 'capture' },
  createPressScene('later', BRAINSTORM, /^Later,/),
  { name: 'later-empty', link: BRAINSTORM, prepare: (page) => page.getByLabel(/^Later,/).click() },
  { ...createPressScene('unfinished', BRAINSTORM, /unfinished from earlier/), isMain: true },
  {
    name: 'unfinished-empty',
    link: BRAINSTORM,
    createRecords: createUnfinishedRecords,
    prepare: completeUnfinishedTask,
  },
  {
    name: 'unfinished-loading',
    link: BRAINSTORM,
    createRecords: createUnfinishedRecords,
    async prepare(page) {
      await reloadWithStorageFault(page, 'stall', OLDEST_SEGMENT_KEY_SUFFIX);
      await completeUnfinishedTask(page);
    },
  },
  {
    name: 'later-loading',
    link: BRAINSTORM,
    createRecords: createUnfinishedRecords,
    async prepare(page) {
      await reloadWithStorageFault(page, 'stall', OLDEST_SEGMENT_KEY_SUFFIX);
      await pressControls(page, /^Later,/);
    },
  },
  createPressScene('search-empty', BRAINSTORM, 'Search tasks'),
  { name: 'search', link: BRAINSTORM, createRecords, prepare: (page) => searchTasks(page, 'let') },
  {
    name: 'search-no-matches',
    link: BRAINSTORM,
    createRecords,
    prepare: (page) => searchTasks(page, 'zebra'),
  },
  { name: 'prioritize', link: PRIORITIZE, createRecords, isMain: true },
  { name: 'prioritize-empty', link: PRIORITIZE },
  {
    name: 'prioritize-all-done',
    link: PRIORITIZE,
    createRecords: ({ today, now }) => [
      {
        type: 'task',
        id: 'done',
        fields: { title: 'Essay', date: today, order: 0, estimateMin: 30, status: 'done', createdAt: now },
      },
    ],
  },
  createPressScene('prioritize-reorder', PRIORITIZE, 'Reorder Book dentist'),
  {
    name: 'prioritize-limit',
    link: PRIORITIZE,
    createRecords: createEdgeCaseRecords,
    prepare: (page) => page.getByLabel('Star Water the plants').click(),
  },
];
