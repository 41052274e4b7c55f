import type { Page } from 'playwright-core';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

/** A series that began last week, so that every occurrence on screen is generated. */
function createRecords({ now }: PreviewDay): SampleRecord[] {
  const fields = {
    title: 'Gym',
    estimateMin: 60,
    startTime: '10:00',
    timeboxMinutes: 60,
    recurrence: { frequency: 'weekly' as const, interval: 1, weekdays: [2, 4, 6] },
    startDate: '2027-01-05',
    createdAt: now,
  };
  return [{ type: 'taskSeries', id: 'gym', fields }];
}

function createScene(name: string, labels: string[], finish?: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    date: '2027-01-12',
    link: 'plan?step=brainstorm',
    createRecords,
    async prepare(page) {
      await pressControls(page, 'Edit Gym', ...labels);
      await finish?.(page);
    },
  };
}

const REPEAT_ROW = 'Repeat, Tue, Thu, Sat';

export const scenes: Scene[] = [
  { ...createScene('repeat-weekly', [REPEAT_ROW]), isMain: true },
  createScene('repeat-monthly', [REPEAT_ROW, 'Month', 'On the 2nd Tue']),
  createScene('repeat-after-done', [REPEAT_ROW, 'After it’s done']),
  createScene('repeat-ends-early', [REPEAT_ROW, 'Ends, Never', 'Monday, 4 January']),
  createScene('repeat-delete', ['Delete']),
  {
    ...createScene('repeat-edit-scope', [], (page) =>
      page.getByLabel('Title', { exact: true }).fill('Gym and sauna'),
    ),
    isMain: true,
  },
  { name: 'repeat-future-day', date: '2027-01-12', link: 'today?date=2027-03-04', createRecords },
];
