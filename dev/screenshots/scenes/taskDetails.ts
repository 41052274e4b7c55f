import type { RecordFields } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

const BRAINSTORM = 'plan?step=brainstorm';
const DAY_MS = 86_400_000;
const SITTING_MS = 7_200_000;
const STEP_TITLES = ['Find five sources', 'Outline section 2', 'Write the introduction'];

type TaskFields = Partial<RecordFields<'task'>> & { title: string };

function createRecords({ today, now }: PreviewDay): SampleRecord[] {
  const steps = STEP_TITLES.map((title, index) => ({ id: `step-${index}`, title, isDone: index === 0 }));
  const tasks: TaskFields[] = [
    {
      title: 'History essay',
      date: today,
      estimateMin: 600,
      dueDate: addDaysToDate(today, 6),
      label: 'uni',
      priority: 1,
      steps,
    },
    { title: 'Book dentist', date: today },
    { title: 'Read Hobsbawm', label: 'uni', estimateMin: 90 },
    { title: 'Lab report', label: 'uni', estimateMin: 360, dueDate: addDaysToDate(today, 4) },
    { title: 'Fix the dripping tap', label: 'home', steps: [{ id: 'washer', title: 'Buy a washer' }] },
    { title: 'Descale the kettle', label: 'home' },
    { title: 'Pay the council tax', label: 'money', dueDate: addDaysToDate(today, -1) },
    { title: 'Renew passport' },
  ];
  const start = now - DAY_MS;
  const end = start + SITTING_MS;
  return [
    ...tasks.map((fields, order): SampleRecord => ({
      type: 'task',
      id: `task-${order}`,
      fields: { date: null, order, status: 'open', createdAt: now, ...fields },
    })),
    {
      type: 'focusSession',
      id: 'sitting',
      fields: {
        taskId: 'task-0',
        mode: 'single',
        state: 'completed',
        plannedMin: 120,
        actualMin: 120,
        startedAt: start,
        endedAt: end,
        focusIntervals: [{ start, end }],
        blockEnabled: false,
        blockedAttempts: 0,
      },
    },
  ];
}

function createScene(
  name: string,
  controls: (string | RegExp)[],
  input?: { label: string; text: string },
): Scene {
  return {
    name,
    link: BRAINSTORM,
    createRecords,
    async prepare(page) {
      await pressControls(page, ...controls);
      if (!input) return;
      await page.getByLabel(input.label, { exact: true }).fill(input.text);
      await page.keyboard.press('Enter');
    },
  };
}

const EDIT_ESSAY = 'Edit History essay';
const LONG_STEP_LIST = Array.from({ length: 29 }, (_, index) => `Read source ${index + 1}`).join('\n');

export const scenes: Scene[] = [
  createScene('details-sheet', [EDIT_ESSAY]),
  createScene('details-unset', ['Edit Book dentist']),
  createScene('details-step-menu', [EDIT_ESSAY, 'Move or remove Outline section 2']),
  createScene('details-step-limit', [EDIT_ESSAY], { label: 'Add a step', text: LONG_STEP_LIST }),
  createScene('details-length', [EDIT_ESSAY, /^Length,/]),
  createScene('details-deadline', [EDIT_ESSAY, /^Deadline,/]),
  createScene('details-label', [EDIT_ESSAY, /^Label,/]),
  createScene('deadlines-offer', []),
  createScene('deadlines-sheet', [/deadlines/]),
  createScene('later-labels', [/^Later,/]),
  createScene('later-labels-filter', [/^Later,/, /^home,/]),
  createScene('later-labels-search', [/^Later,/], { label: 'Search Later', text: 'washer' }),
  createScene('later-labels-no-matches', [/^Later,/], { label: 'Search Later', text: 'zebra' }),
];
