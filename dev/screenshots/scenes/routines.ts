import type { Page } from 'playwright-core';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

async function openRunner(page: Page): Promise<void> {
  await pressControls(page, 'Start Morning reset', 'Step done');
  await page.clock.fastForward('02:40');
}

const listScene = { link: 'routines', hasHistory: true };

export const scenes: Scene[] = [
  { name: 'routines-empty', link: 'routines', isMain: true },
  { ...listScene, name: 'routines', isMain: true },
  {
    name: 'routine-editor',
    link: 'routines',
    isMain: true,
    prepare: (page) => pressControls(page, 'Morning reset'),
  },
  {
    ...listScene,
    name: 'routine-editor-schedule',
    isMain: true,
    prepare: async (page) => {
      await pressControls(page, 'Edit Wind down');
      await page.getByLabel('Delete routine').scrollIntoViewIfNeeded();
    },
  },
  {
    ...listScene,
    name: 'routine-card',
    async prepare(page) {
      await pressControls(page, 'Start Wind down');
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await pressControls(page, 'Minimise', 'Today');
    },
  },
  {
    name: 'routine-editor-errors',
    link: 'routines',
    prepare: (page) => pressControls(page, 'New routine', 'Save routine'),
  },
  {
    name: 'routine-editor-discard',
    link: 'routines',
    prepare: (page) => pressControls(page, 'Morning reset', 'Saturday', 'Back'),
  },
  {
    name: 'routine-step-options',
    link: 'routines',
    prepare: (page) => pressControls(page, 'Morning reset', /^Step 2 options/),
  },
  { ...listScene, name: 'routine-runner', isMain: true, prepare: openRunner },
  {
    ...listScene,
    name: 'routine-runner-alerts-off',
    isMain: true,
    localStorage: { 'permission.notifications': 'denied' },
    prepare: openRunner,
  },
  {
    ...listScene,
    name: 'routine-summary',
    // The last alert would cover the header.
    localStorage: { 'permission.notifications': 'denied' },
    prepare: async (page) => {
      await openRunner(page);
      await pressControls(page, 'Skip step');
      await page.clock.fastForward('21:00');
    },
  },
];
