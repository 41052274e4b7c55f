import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

/** One done task, two dropped ones, and one that was carried to tomorrow. */
function createCountRecords({ today, now }: PreviewDay): SampleRecord[] {
  const tasks = [
    { title: 'Write thesis intro', status: 'done' },
    { title: 'Sort the photos', status: 'dropped' },
    { title: 'Clean the oven', status: 'dropped' },
    { title: 'Call the bank', status: 'open', date: addDaysToDate(today, 1), carriedFrom: { [today]: true } },
  ] as const;
  return tasks.map((task, order) => ({
    type: 'task',
    id: `task-${order}`,
    fields: { date: today, order, estimateMin: 30, createdAt: now, ...task },
  }));
}

const countScene = { createRecords: createCountRecords, time: '21:00' };

export const scenes: Scene[] = [
  { name: 'finish', hasHistory: true, link: 'plan?step=done', isMain: true },
  { name: 'counts-today', ...countScene, isMain: true },
  { name: 'counts-tasks', ...countScene, prepare: (page) => pressControls(page, /^Anytime/) },
  { name: 'counts-retrospect', ...countScene, link: 'retrospect', isMain: true },
  { name: 'counts-finish', ...countScene, link: 'plan?step=done' },
  { name: 'counts-insights', ...countScene, link: 'insights' },
  { name: 'plan-late-evening', link: 'plan', time: '22:30' },
  { name: 'finish-empty', link: 'plan?step=done' },
  {
    name: 'date-picker',
    link: 'plan',
    isMain: true,
    prepare: (page) => page.getByLabel('Day to plan').click(),
  },
  { name: 'retrospect', hasHistory: true, link: 'retrospect', time: '21:00', isMain: true },
  {
    name: 'retrospect-closed',
    link: 'retrospect',
    time: '21:00',
    createRecords: ({ today, now }) => [
      {
        type: 'dayPlan',
        id: today,
        fields: {
          date: today,
          closedAt: now,
          retroWell: 'Started before nine, and left the phone in the kitchen.',
        },
      },
    ],
  },
  {
    name: 'reflections',
    hasHistory: true,
    link: 'retrospect',
    async prepare(page) {
      await pressControls(page, 'Earlier reflections');
      await page.waitForTimeout(TRANSITION_DURATION_MS);
    },
  },
  {
    name: 'reflections-empty',
    link: 'retrospect',
    prepare: (page) => page.getByLabel('Earlier reflections').click(),
  },
];
