import type { Page, Route } from 'playwright-core';
import type { LocalDate } from '@/contracts/records';
import { createSyncRecord } from '@/contracts/syncRecord';
import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { PALETTE_COLORS } from '@/domain/palette';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import { hashToFraction } from '../../seed/hashToFraction';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

const SCROLL_STEP = 200;
const SCROLL_INTERVAL_MS = 100;
const MAX_SCROLL_COUNT = 50;
const HABIT_NAMES = [
  'Meditate',
  'Walk outside before looking at any screen, even when it is raining',
  'Journal',
  'Spanish',
  'Floss',
  'Vitamins',
  'Make the bed',
  'Piano',
  'No sugar',
  'Push-ups',
  'Inbox zero',
  'Call home',
  'Tidy desk',
  'Sketch',
  'Yoga',
  'Cook',
  'Flashcards',
  'Water plants',
  'Bed by 11',
  'Gratitude',
];

/** Each habit is one day younger than the one before it. */
function createHabits(habitCount: number, ageInDays: number): (day: PreviewDay) => SampleRecord[] {
  return ({ today, now }) =>
    HABIT_NAMES.slice(0, habitCount).flatMap((name, index): SampleRecord[] => {
      const id = `habit-${index}`;
      const dayCount = Math.max(ageInDays - index, 0);
      const createdDate = addDaysToDate(today, -dayCount);
      const color = PALETTE_COLORS[index % PALETTE_COLORS.length] ?? 'teal';
      const isChecked = (date: LocalDate): boolean =>
        hashToFraction(`${id} ${date}`) < 0.85 - (index % 4) / 10;
      return [
        { type: 'habit', id, fields: { name, color, archived: false, createdDate, createdAt: now + index } },
        ...listDates(createdDate, dayCount)
          .filter(isChecked)
          .map((date): SampleRecord => ({
            type: 'habitCheck',
            id: `${id}_${date}`,
            fields: { habitId: id, date, checked: true },
          })),
      ];
    });
}

async function enterHabitName(page: Page, name: string): Promise<void> {
  await pressControls(page, 'New habit');
  await page.getByLabel('Name', { exact: true }).fill(name);
}

/** The list mounts a row only near the viewport, so this scrolls until the control `label` exists. */
async function scrollToControl(page: Page, label: string): Promise<void> {
  const control = page.getByLabel(label, { exact: true });
  await page.mouse.move(SCROLL_STEP, SCROLL_STEP);
  for (let count = 0; count < MAX_SCROLL_COUNT && (await control.count()) === 0; count += 1) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
  }
  await control.scrollIntoViewIfNeeded();
}

async function openRecap(page: Page): Promise<void> {
  await scrollToControl(page, 'Replay month');
  await pressControls(page, 'Replay month');
  await page.locator('[role="img"][aria-busy="false"]').waitFor();
}

async function openPreviousRecap(page: Page): Promise<void> {
  await scrollToControl(page, 'Previous month');
  await pressControls(page, 'Previous month');
  await openRecap(page);
}

const link = 'habits';

function createRecapAssetScene(name: string, handleIconRequest: (route: Route) => unknown): Scene {
  return {
    name,
    link,
    hasHistory: true,
    async prepare(page) {
      await page.route(/\/icon(\.\w+)?\.png/, handleIconRequest);
      await scrollToControl(page, 'Replay month');
      await pressControls(page, 'Replay month');
      await page.waitForTimeout(TRANSITION_DURATION_MS);
    },
  };
}

async function pullHabitTombstone(route: Route): Promise<void> {
  const { result } = await (await route.fetch()).json();
  const records = [createSyncRecord('habit', 'habit-0', { deleted: true }, result.serverTime)];
  await route.fulfill({ json: { result: { ...result, records } } });
}

async function deleteHabitRemotely(page: Page): Promise<void> {
  await page.route('**/pullChanges', pullHabitTombstone);
  await page.clock.fastForward('01:05');
  await page.getByText('This habit is gone').waitFor();
}

export const scenes: Scene[] = [
  { name: 'habits', link, hasHistory: true, isMain: true },
  { name: 'habits-empty', link, isMain: true },
  { name: 'habits-new', link, prepare: (page) => pressControls(page, 'Stretch'), isMain: true },
  {
    name: 'habits-board',
    link,
    createRecords: createHabits(20, 80),
    prepare: (page) => scrollToControl(page, 'Replay month'),
  },
  { name: 'habits-started-this-month', link, createRecords: createHabits(3, 9) },
  {
    name: 'habits-archived',
    link,
    hasHistory: true,
    prepare: (page) => pressControls(page, /^Archived habits/),
  },
  {
    name: 'habit-detail',
    link,
    hasHistory: true,
    isMain: true,
    prepare: (page) => pressControls(page, /^Stretch, .* days$/),
  },
  {
    name: 'habit-deleted',
    link,
    account: 'free',
    createRecords: createHabits(1, 9),
    async prepare(page) {
      await pressControls(page, /^Meditate, .* days$/);
      await deleteHabitRemotely(page);
    },
  },
  {
    name: 'habit-deleted-while-editing',
    link,
    account: 'free',
    isMain: true,
    createRecords: createHabits(1, 9),
    async prepare(page) {
      await pressControls(page, /^Meditate, .* days$/, 'Edit habit');
      await page.getByLabel('Name', { exact: true }).fill('Meditate for ten minutes');
      await deleteHabitRemotely(page);
    },
  },
  {
    name: 'habit-name-taken',
    link,
    hasHistory: true,
    isMain: true,
    async prepare(page) {
      await enterHabitName(page, 'stretch');
      await page.keyboard.press('Enter');
    },
  },
  {
    name: 'habit-discard',
    link,
    hasHistory: true,
    async prepare(page) {
      await enterHabitName(page, 'Practise piano');
      await pressControls(page, 'Close');
    },
  },
  { name: 'recap', link, hasHistory: true, isMain: true, prepare: openRecap },
  createRecapAssetScene('recap-loading', () => {}),
  createRecapAssetScene('recap-failed', (route) => route.fulfill({ body: 'not an image' })),
  { name: 'recap-1-habit', link, createRecords: createHabits(1, 80), prepare: openPreviousRecap },
  { name: 'recap-20-habits', link, createRecords: createHabits(20, 80), prepare: openPreviousRecap },
];
