import type { Page } from 'playwright-core';

import type { Scene } from '../Scene';

const TRANSITION_DURATION_MS = 1500;
const SERVICE_ENABLED = { 'standIn.blocker.isServiceEnabled': 'true' };

function createBlockList(): Record<string, unknown> {
  return {
    blockingSwitch: true,
    blockRules: [
      { packageName: 'example.app3', label: 'Clips' },
      { packageName: 'example.app9', label: 'Photo Feed' },
      { packageName: 'example.uninstalled', label: 'Solitaire' },
    ],
  };
}

function pressControls(...labels: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const label of labels) {
      await page.getByLabel(label, { exact: true }).last().click();
      await page.waitForTimeout(TRANSITION_DURATION_MS);
    }
  };
}

const settings = { account: 'pro', link: 'settings' } as const;
const blocking = { account: 'pro', createLocalValues: createBlockList } as const;

export const scenes: Scene[] = [
  {
    name: 'block-list',
    ...settings,
    ...blocking,
    localStorage: SERVICE_ENABLED,
    isMain: true,
    prepare: pressControls(/^Block list/),
  },
  {
    name: 'block-list-no-match',
    ...settings,
    prepare: async (page) => {
      await pressControls(/^Block list/)(page);
      await page.getByLabel('Search apps').fill('Radio');
    },
  },
  { name: 'block-list-locked', link: 'settings', prepare: pressControls(/^Block list/) },
  {
    name: 'blocking-disclosure',
    ...settings,
    isMain: true,
    prepare: pressControls(/^Block list/, /^Blocking is off/),
  },
  { name: 'blocking-setup', ...blocking, prepare: pressControls('Start focus') },
  {
    name: 'blocking-session',
    ...blocking,
    localStorage: SERVICE_ENABLED,
    prepare: pressControls('Start focus', 'Start'),
  },
  { name: 'blocking-session-off', ...blocking, isMain: true, prepare: pressControls('Start focus', 'Start') },
  {
    name: 'widget-sheet',
    ...settings,
    hasHistory: true,
    isMain: true,
    prepare: pressControls('Home-screen widget', 'Add to home screen'),
  },
  { name: 'widget-sheet-locked', link: 'settings', prepare: pressControls('Home-screen widget') },
];
