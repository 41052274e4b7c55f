import type { Page } from 'playwright-core';
import type { LocalTime } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

const calendarScene = { hasHistory: true, localStorage: { 'permission.calendar': 'granted' } };
const timeboxStepScene = { ...calendarScene, link: 'plan?step=timebox' };
const failedCalendarScene = {
  createRecords: createMissedTimeboxRecords,
  localStorage: { ...calendarScene.localStorage, 'fault.calendar': 'throw' },
};

function createTaskWithTimebox(
  day: PreviewDay,
  title: string,
  time: LocalTime,
  estimateMin: number,
): SampleRecord[] {
  const id = `task-${time.replace(':', '')}`;
  const start = day.toInstant(time);
  const end = start + estimateMin * 60_000;
  return [
    {
      type: 'task',
      id,
      fields: { title, date: day.today, order: 0, estimateMin, status: 'open', createdAt: day.now },
    },
    {
      type: 'timebox',
      id: `box-${id}`,
      fields: { taskId: id, start, end, source: 'manual', status: 'planned', isFixed: false },
    },
  ];
}

function createMissedTimeboxRecords(day: PreviewDay): SampleRecord[] {
  return [
    ...createTaskWithTimebox(day, 'Reply to landlord', '08:45', 30),
    ...createTaskWithTimebox(day, 'Write thesis intro', '09:45', 60),
    ...createTaskWithTimebox(day, 'Call the bank', '10:45', 15),
  ];
}

function createOverlappingRecords(day: PreviewDay): SampleRecord[] {
  return [
    ...createTaskWithTimebox(
      day,
      'Prepare the slides for Friday’s review with the whole research group 🎓',
      '09:30',
      75,
    ),
    ...createTaskWithTimebox(day, 'Call the bank', '10:15', 45),
    ...createTaskWithTimebox(day, 'مراجعة الفصل الرابع', '11:00', 15),
    ...createTaskWithTimebox(day, 'Water the plants', '12:00', 15),
  ];
}

/** Up to seven at a time, so that some are behind a count. */
function createCrowdedRecords(day: PreviewDay): SampleRecord[] {
  const titles = [
    'Call the bank',
    'Gym',
    'Write report',
    'Read chapter 4',
    'Email Sam',
    'Laundry',
    'Pay rent',
  ];
  return titles.flatMap((title, index) => createTaskWithTimebox(day, title, `10:${10 + 5 * index}`, 60));
}

/** Leaves the mouse button down, so that the image shows the drag in progress. */
async function startTaskDrag(page: Page): Promise<void> {
  // The suggested times change the cards' layout when they arrive.
  await page.getByLabel(/^Schedule Read chapter 4/).waitFor();
  await page.getByLabel(/^Place Read chapter 4/).hover();
  await page.mouse.down();
  await page.getByTestId('drag-preview').waitFor();
  await page.mouse.move(220, 380, { steps: 8 });
}

async function scrollPastAnytime(page: Page): Promise<void> {
  await page.getByText('Research seminar', { exact: true }).waitFor();
  const header = await page.getByTestId('timeline-header').boundingBox();
  await page.getByTestId('timeline').evaluate((element, top) => element.scrollBy({ top }), header?.height);
}

export const scenes: Scene[] = [
  { name: 'today', ...calendarScene, time: '10:17', isMain: true },
  { name: 'today-scrolled', ...calendarScene, time: '10:17', prepare: scrollPastAnytime },
  { name: 'today-empty', isMain: true },
  { name: 'today-events-only', localStorage: calendarScene.localStorage, date: '2026-10-20' },
  { name: 'today-past-empty', link: 'today?date=2026-10-21' },
  { name: 'today-evening', ...calendarScene, time: '21:10' },
  { name: 'today-tomorrow', ...calendarScene, link: 'today?date=2026-10-23' },
  {
    name: 'today-overlaps',
    ...calendarScene,
    hasHistory: false,
    createRecords: createOverlappingRecords,
    isMain: true,
  },
  {
    name: 'today-unfinished',
    createRecords: (day) => [
      ...createTaskWithTimebox(day, 'Write thesis intro', '10:00', 60),
      {
        type: 'task',
        id: 'unfinished',
        fields: {
          title: 'Call the bank',
          date: addDaysToDate(day.today, -1),
          order: 0,
          estimateMin: 15,
          status: 'open',
          createdAt: day.now,
        },
      },
    ],
  },
  { name: 'today-crowded', createRecords: createCrowdedRecords },
  {
    name: 'timebox-crowded-list',
    link: timeboxStepScene.link,
    createRecords: createCrowdedRecords,
    prepare: (page) => pressControls(page, /^3 more from/),
  },
  { name: 'today-missed', createRecords: createMissedTimeboxRecords },
  {
    name: 'today-shift-preview',
    createRecords: createMissedTimeboxRecords,
    isMain: true,
    prepare: (page) => pressControls(page, 'Shift my day'),
  },
  {
    name: 'today-shift-no-room',
    time: '20:20',
    createRecords: (day) => [
      ...createTaskWithTimebox(day, 'Reply to landlord', '18:00', 45),
      ...createTaskWithTimebox(day, 'Write thesis intro', '15:00', 120),
      ...createTaskWithTimebox(day, 'Sort the photos', '20:45', 60),
    ],
    isMain: true,
    prepare: (page) => pressControls(page, 'Shift my day'),
  },
  { name: 'today-calendar-failed', ...failedCalendarScene },
  {
    name: 'today-shift-calendar-failed',
    ...failedCalendarScene,
    prepare: (page) => pressControls(page, 'More', /^Shift the rest of my day/),
  },
  {
    name: 'today-early-start',
    createRecords: (day) => createTaskWithTimebox(day, 'Write thesis intro', '14:00', 120),
    prepare: (page) => pressControls(page, 'Write thesis intro, Next at 14:00'),
  },
  { name: 'today-menu', ...calendarScene, isMain: true, prepare: (page) => pressControls(page, 'More') },
  {
    name: 'today-anytime',
    isMain: true,
    ...calendarScene,
    prepare: (page) => pressControls(page, /^Anytime/),
  },
  { name: 'timebox', hasHistory: true, link: timeboxStepScene.link, isMain: true },
  { name: 'timebox-dragging', ...timeboxStepScene, time: '11:40', prepare: startTaskDrag },
  {
    name: 'timebox-pick-time',
    ...timeboxStepScene,
    isMain: true,
    prepare: (page) => pressControls(page, /^Place Book dentist/),
  },
  {
    name: 'timebox-actions',
    ...timeboxStepScene,
    isMain: true,
    prepare: (page) => pressControls(page, /^Write thesis intro, \d/),
  },
  { name: 'timebox-add', ...timeboxStepScene, prepare: (page) => pressControls(page, /^Add at 12:00/) },
  {
    name: 'timebox-overlap-confirmation',
    ...timeboxStepScene,
    prepare: async (page) => {
      await startTaskDrag(page);
      await page.getByLabel(/^Research seminar, \d/).hover({ force: true });
      await page.mouse.up();
      await page.getByText('That time is taken').waitFor();
    },
  },
  {
    name: 'timebox-ai-offline-without-calendar',
    ...timeboxStepScene,
    account: 'pro',
    isMain: true,
    localStorage: { ...calendarScene.localStorage, 'fault.calendar': 'throw' },
    async prepare(page) {
      await page.getByLabel(/^Place Book dentist/).waitFor();
      await page.context().setOffline(true);
      await pressControls(page, 'AI arrange');
      await page.getByText('Arranged offline').waitFor();
    },
  },
  {
    name: 'timebox-ai-proposal',
    ...timeboxStepScene,
    account: 'pro',
    isMain: true,
    prepare: async (page) => {
      await page.getByText('Research seminar').waitFor();
      await page.getByLabel('AI arrange', { exact: true }).click();
      await page.getByLabel('Accept').waitFor();
    },
  },
];
