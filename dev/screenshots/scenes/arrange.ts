import type { Page } from 'playwright-core';
import { DAILY_LIMIT_DETAILS } from '@/contracts/dailyLimit';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/domain/dates/wallClock';

import { pressControls } from '../../playwright/pressControls';
import type { PreviewDay } from '../../playwright/PreviewOptions';
import type { SampleRecord } from '../../seed/SampleRecord';
import type { Scene } from '../Scene';

const TASKS = [
  { title: 'Write thesis', estimateMin: 180, usualMinutes: 45 },
  { title: 'Code review for the new onboarding flow and its tests', estimateMin: 15, usualMinutes: 105 },
];

function createRecords({ today, now }: PreviewDay): SampleRecord[] {
  const startedAt = now - MINUTES_PER_DAY * MINUTE_MS;
  return TASKS.flatMap(({ title, estimateMin, usualMinutes }, order): SampleRecord[] => [
    {
      type: 'task',
      id: `task${order}`,
      fields: { title, date: today, order, estimateMin, status: 'open', createdAt: now },
    },
    {
      type: 'focusSession',
      id: `session${order}`,
      fields: {
        taskId: 'earlier',
        title,
        plannedMin: usualMinutes,
        actualMin: usualMinutes,
        mode: 'single',
        blockEnabled: false,
        blockedAttempts: 0,
        startedAt,
        endedAt: startedAt + usualMinutes * MINUTE_MS,
        focusIntervals: [],
        state: 'completed',
      },
    },
  ]);
}

async function openProposal(page: Page): Promise<void> {
  await pressControls(page, 'AI arrange');
  await page.getByLabel('Accept').waitFor();
}

const arrangeScene = { account: 'pro', link: 'plan?step=timebox', createRecords } as const;

export const scenes: Scene[] = [
  { name: 'arrange-usual-lengths', ...arrangeScene, isMain: true, prepare: openProposal },
  {
    name: 'arrange-daily-limit',
    ...arrangeScene,
    async prepare(page) {
      const error = { status: 'RESOURCE_EXHAUSTED', message: 'Limit', details: DAILY_LIMIT_DETAILS };
      await page.route('**/aiSchedule', (route) => route.fulfill({ status: 429, json: { error } }));
      await openProposal(page);
      // A small phone lists the lengths in a sheet.
      if (await page.getByLabel('Lengths').isVisible()) await pressControls(page, 'Lengths');
      await pressControls(page, 'Use 3h for Write thesis');
    },
  },
];
