import type { Page } from 'playwright-core';
import { createSyncRecord } from '@/contracts/syncRecord';
import { DAY_MS } from '@/domain/dates/calendarDates';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

const TASK_FIELDS = { date: null, order: 0, estimateMin: 30, status: 'open', createdAt: 0 };
const ROUTINE_FIELDS = {
  name: 'Wind down',
  isReminderOn: false,
  days: [1, 2, 3, 4, 5],
  createdAt: 0,
  steps: ['Dim the lights', 'Lay out clothes', 'Read'].map((title, index) => ({
    id: `step${index}`,
    title,
    minutes: 10,
  })),
};

const DELETED_RECORDS = [
  {
    type: 'task',
    ageInDays: 0,
    fields: {
      ...TASK_FIELDS,
      title: 'Book dentist',
      notes: 'Ask for a Friday morning, and bring the insurance card.',
    },
  },
  { type: 'routine', ageInDays: 6, fields: ROUTINE_FIELDS },
  {
    type: 'task',
    ageInDays: 29.5,
    fields: {
      ...TASK_FIELDS,
      title: 'Compare the three quotes for the kitchen window and call the cheapest',
    },
  },
];

async function openRecentlyDeleted(page: Page): Promise<void> {
  await page.route('**/pullChanges', async (route) => {
    const { result } = await (await route.fetch()).json();
    const records = DELETED_RECORDS.map(({ type, ageInDays, fields }, index) =>
      createSyncRecord(
        type,
        `deleted${index}`,
        { ...fields, deleted: true },
        result.serverTime - ageInDays * DAY_MS,
      ),
    );
    await route.fulfill({ json: { result: { ...result, records } } });
  });
  await pressControls(page, 'Recently deleted');
  await page.clock.fastForward('01:05');
  await page.getByText('Wind down').waitFor();
}

/** `replacedTexts` is keyed by stored field, and goes into the slots of a second phone. */
function createConflict(
  type: string,
  id: string,
  fields: object,
  replacedTexts: Record<string, string>,
): SampleRecord[] {
  const slots = Object.entries(replacedTexts).map(([field, text]) => [`versions.phone0.${field}`, text]);
  return [{ type, id, fields: { ...fields, ...Object.fromEntries(slots) } } as SampleRecord];
}

function createReflectionConflict({ today, now }: PreviewDay): SampleRecord[] {
  const fields = { date: today, closedAt: now, retroWell: 'Finished the draft before lunch.' };
  return createConflict('dayPlan', today, fields, { retroWell: 'A long walk, and no phone until ten.' });
}

async function showOtherVersion(page: Page, ...labels: string[]): Promise<void> {
  await pressControls(page, ...labels);
  await page.getByLabel('Use this').last().scrollIntoViewIfNeeded();
}

function createTaskConflict({ today }: PreviewDay): SampleRecord[] {
  const fields = { ...TASK_FIELDS, date: today, title: 'Book dentist', notes: 'Ask for a Friday morning.' };
  return createConflict('task', 'task', fields, {
    notes: 'Bring the insurance card.\nParking is behind the bakery.',
  });
}

export const scenes: Scene[] = [
  {
    name: 'other-version-task',
    link: 'plan?step=brainstorm',
    isMain: true,
    createRecords: createTaskConflict,
    prepare: (page) => showOtherVersion(page, 'Edit Book dentist'),
  },
  { name: 'other-version-row', createRecords: createTaskConflict },
  { name: 'recently-deleted', link: 'settings', account: 'free', isMain: true, prepare: openRecentlyDeleted },
  {
    name: 'recently-deleted-confirm',
    link: 'settings',
    account: 'free',
    async prepare(page) {
      await openRecentlyDeleted(page);
      await pressControls(page, 'Delete for good: Book dentist');
    },
  },
  {
    name: 'recently-deleted-empty',
    link: 'settings',
    prepare: (page) => pressControls(page, 'Recently deleted'),
  },
  {
    name: 'other-version-reflection',
    link: 'retrospect',
    isMain: true,
    createRecords: createReflectionConflict,
    prepare: (page) => showOtherVersion(page),
  },
  {
    name: 'other-version-reflections',
    link: 'retrospect',
    createRecords: createReflectionConflict,
    prepare: (page) => pressControls(page, 'Earlier reflections'),
  },
  {
    name: 'other-version-step',
    link: 'routines',
    createRecords: () =>
      createConflict('routine', 'routine', ROUTINE_FIELDS, { 'steps.step2.title': 'Read one chapter' }),
    prepare: (page) => showOtherVersion(page, 'Edit Wind down'),
  },
];
