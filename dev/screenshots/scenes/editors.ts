import type { Page } from 'playwright-core';
import type { RecordFields } from '@/contracts/records';
import { HOUR_MS } from '@/domain/dates/wallClock';
import { ceilToGrid } from '@/domain/scheduling/grid';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const NOTES = 'Use the reading list at https://example.com/history/week-4';

/** Opens the sheet of a task with `fields`, on a day with one other timebox, and presses `labels`. */
function createTaskScene(
  name: string,
  fields: Partial<RecordFields<'task'>>,
  ...labels: (string | RegExp)[]
): Scene {
  return {
    name,
    link: 'plan?step=brainstorm',
    createRecords({ today: date, now }) {
      const start = ceilToGrid(now) + 2 * HOUR_MS;
      const task = {
        title: 'History essay',
        date,
        order: 0,
        estimateMin: 90,
        status: 'open',
        createdAt: now,
      } as const;
      const timebox = { title: 'Seminar', date, start, end: start + 2 * HOUR_MS, isFixed: true };
      return [
        { type: 'task', id: 'essay', fields: { ...task, ...fields } },
        {
          type: 'timebox',
          id: 'seminar',
          fields: { ...timebox, taskId: null, source: 'manual', status: 'planned' },
        },
      ];
    },
    prepare: (page) => pressControls(page, /^Edit /, ...labels),
  };
}

/** Types into the editor that `label` opens, restarts the app and opens the editor again. */
async function reopenWithDraft(page: Page, label: string, name: string): Promise<void> {
  const url = page.url();
  await pressControls(page, label);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.goto(url);
  await pressControls(page, label);
}

export const scenes: Scene[] = [
  { ...createTaskScene('task-sheet', { notes: NOTES, priority: 1 }), isMain: true },
  {
    ...createTaskScene('task-sheet-done', {
      title: 'Go through every comment on the second draft and answer each one',
      status: 'done',
    }),
    isMain: true,
  },
  createTaskScene('task-sheet-day', {}, /^Day, /),
  { ...createTaskScene('task-sheet-time', {}, /^Time, /, /^Hour (11|11a)\b/), isMain: true },
  createTaskScene('task-sheet-length', {}, /^Length, /),
  createTaskScene('task-sheet-menu', {}, 'Drop or delete'),
  {
    ...createTaskScene('task-sheet-draft', {}),
    async prepare(page) {
      await pressControls(page, /^Edit /);
      await page.getByLabel('Notes', { exact: true }).fill('A long quotation. '.repeat(250));
    },
  },
  {
    name: 'routine-draft',
    link: 'routines',
    prepare: (page) => reopenWithDraft(page, 'New routine', 'Lunch reset'),
  },
  { name: 'habit-draft', link: 'habits', prepare: (page) => reopenWithDraft(page, 'New habit', 'Floss') },
  {
    name: 'reflection-draft',
    link: 'retrospect',
    async prepare(page) {
      await page.getByLabel('What went well?').fill('Started before nine');
      await page.getByLabel(/^Draft, /).scrollIntoViewIfNeeded();
    },
  },
];
