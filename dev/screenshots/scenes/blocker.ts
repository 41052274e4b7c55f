import type { Page } from 'playwright-core';

import { pressControls, TRANSITION_DURATION_MS } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const SERVICE_RUNNING = { 'standIn.blocker.serviceStatus': 'running' };
const SERVICE_STOPPED = { 'standIn.blocker.serviceStatus': 'stopped' };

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

/** Waits after each press, because a control of the covered screen can have the next label. */
function createPressSequence(...labels: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const label of labels) {
      await pressControls(page, label);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
    }
  };
}

const settingsScene = { account: 'pro', link: 'settings' } as const;
const blockingScene = { account: 'pro', createLocalValues: createBlockList } as const;

function createFaultScene(name: string, fault: string): Scene {
  const localStorage = { 'fault.installedApps': fault };
  return { name, ...settingsScene, localStorage, prepare: createPressSequence(/^Block list/) };
}

export const scenes: Scene[] = [
  {
    name: 'block-list',
    ...settingsScene,
    ...blockingScene,
    localStorage: SERVICE_RUNNING,
    isMain: true,
    prepare: createPressSequence(/^Block list/),
  },
  {
    name: 'block-list-switched-off',
    ...settingsScene,
    createLocalValues: () => ({ ...createBlockList(), blockingSwitch: false }),
    localStorage: SERVICE_RUNNING,
    prepare: createPressSequence(/^Block list/),
  },
  {
    name: 'block-list-no-match',
    ...settingsScene,
    prepare: async (page) => {
      await createPressSequence(/^Block list/)(page);
      await page.getByLabel('Search apps').fill('Radio');
    },
  },
  createFaultScene('block-list-loading', 'stall'),
  createFaultScene('block-list-failed', 'throw'),
  { name: 'block-list-locked', link: 'settings', prepare: createPressSequence(/^Block list/) },
  {
    name: 'blocking-disclosure',
    ...settingsScene,
    isMain: true,
    prepare: createPressSequence(/^Block list/, /^Blocking is off/),
  },
  { name: 'blocking-setup', ...blockingScene, prepare: createPressSequence('Start focus') },
  {
    name: 'blocking-session',
    ...blockingScene,
    localStorage: SERVICE_RUNNING,
    prepare: createPressSequence('Start focus', 'Start'),
  },
  {
    name: 'blocking-session-off',
    ...blockingScene,
    isMain: true,
    prepare: createPressSequence('Start focus', 'Start'),
  },
  {
    name: 'blocking-session-stopped',
    ...blockingScene,
    localStorage: SERVICE_STOPPED,
    prepare: createPressSequence('Start focus', 'Start'),
  },
  {
    name: 'blocking-restart',
    ...settingsScene,
    localStorage: SERVICE_STOPPED,
    prepare: createPressSequence(/^Block list/, /^Blocking is on but not running/),
  },
  {
    name: 'widget-sheet',
    ...settingsScene,
    hasHistory: true,
    isMain: true,
    prepare: createPressSequence('Home-screen widget', 'Add to home screen'),
  },
  { name: 'widget-sheet-locked', link: 'settings', prepare: createPressSequence('Home-screen widget') },
];
