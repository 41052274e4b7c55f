import type { Page } from 'playwright-core';

import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

function createLongTaskRecords({ today, now, toInstant }: PreviewDay): SampleRecord[] {
  const task = { date: today, order: 0, status: 'open', createdAt: now } as const;
  const timebox = { source: 'manual', status: 'planned', isFixed: false } as const;
  return [
    {
      type: 'task',
      id: 'essay',
      fields: { ...task, title: 'History essay', estimateMin: 600, dueDate: '2026-10-28', priority: 1 },
    },
    {
      type: 'timebox',
      id: 'essay-box',
      fields: { ...timebox, taskId: 'essay', start: toInstant('08:00'), end: toInstant('16:00') },
    },
  ];
}

function createOtherVersionRecords(day: PreviewDay): SampleRecord[] {
  const versionFields = { notes: 'Cite the 1919 treaty', 'versions.other0.notes': 'Ask about sources' };
  return createLongTaskRecords(day).map((record) =>
    record.type === 'task' ? { ...record, fields: { ...record.fields, ...versionFields } } : record,
  );
}

/** Leaves the mouse button down, so that the image shows the drag in progress. */
async function startTimeboxDrag(page: Page): Promise<void> {
  await page.getByText('Research seminar', { exact: true }).waitFor();
  await page.getByLabel(/^Write thesis intro, \d/).hover({ position: { x: 120, y: 24 } });
  await page.mouse.down();
  await page.getByTestId('drag-preview').waitFor();
}

function createTrayRecords({ today, now }: PreviewDay): SampleRecord[] {
  return ['Write thesis intro', 'Call the bank', 'Gym', 'Buy groceries', 'Read chapter 4'].map(
    (title, order) => ({
      type: 'task',
      id: `task-${order}`,
      fields: { title, date: today, order, status: 'open', createdAt: now },
    }),
  );
}

export const scenes: Scene[] = [
  {
    name: 'folded-dragging',
    hasHistory: true,
    localStorage: { 'permission.calendar': 'granted' },
    prepare: startTimeboxDrag,
  },
  { name: 'folded-tall-box', time: '14:20', createRecords: createLongTaskRecords, isMain: true },
  { name: 'folded-other-version', time: '14:20', createRecords: createOtherVersionRecords },
  { name: 'tray-suggestions', link: 'plan?step=timebox', createRecords: createTrayRecords, isMain: true },
  { name: 'tray-no-free-time', link: 'plan?step=timebox', time: '21:20', createRecords: createTrayRecords },
];
