import type { Page, Route } from 'playwright-core';

import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const BLOCK_LIST_VALUES = { blockRules: [{ packageName: 'com.example.video', label: 'Video' }] };

/** Leaves the request without a response. */
function holdRequest(): void {}

async function signUp(page: Page): Promise<void> {
  await page.getByLabel('Email').fill(`planner-${Date.now()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('a-password');
  await pressControls(page, 'Create account');
}

function createFirstSyncScene(
  name: string,
  handlePull: (route: Route) => unknown,
  expectedText: string,
): Scene {
  return {
    name,
    account: 'none',
    async prepare(page) {
      await page.route('**/pullChanges', handlePull);
      await pressControls(page, 'Create account');
      await signUp(page);
      await page.getByText(expectedText).waitFor();
    },
  };
}

function sendFirstPageOnly(route: Route): Promise<void> | undefined {
  if (route.request().postDataJSON().data.sinceRevision > 0) return;
  const records = Array.from({ length: 500 }, () => null);
  const result = {
    dataEpoch: 0,
    serverTime: Date.now(),
    records,
    cursor: 500,
    hasMore: true,
    entitlement: null,
  };
  return route.fulfill({ json: { result } });
}

function createDeleteDataScene(
  name: string,
  handleDeletion: (route: Route) => unknown,
  expectedText: RegExp,
): Scene {
  return {
    name,
    account: 'free',
    link: 'settings',
    async prepare(page) {
      await page.route('**/deleteAccountData', handleDeletion);
      await pressControls(page, 'Delete data', 'Delete everything');
      await page.getByText(expectedText).waitFor();
    },
  };
}

function createKeptCopyScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    account: 'free',
    link: 'settings',
    createLocalValues: () => BLOCK_LIST_VALUES,
    prepare: (page) => pressControls(page, 'Sign out', ...labels),
  };
}

export const scenes: Scene[] = [
  createFirstSyncScene('first-sync-progress', sendFirstPageOnly, '500 items fetched'),
  createFirstSyncScene('first-sync-failing', (route) => route.abort(), 'Not synced yet'),
  createDeleteDataScene('deletion-running', holdRequest, /Delete everything/),
  createDeleteDataScene('deletion-unconfirmed', (route) => route.abort(), /The server didn’t answer/),
  createKeptCopyScene('kept-copy-sign-out'),
  { ...createKeptCopyScene('kept-copy-welcome', 'Sign out of this phone'), isMain: true },
  createKeptCopyScene('kept-copy-erase', 'Sign out of this phone', /^Erase the copy of/),
  {
    name: 'refused-sign-in-erase',
    account: 'free',
    link: 'settings',
    async prepare(page) {
      await page.route('**/pullChanges', (route) =>
        route.fulfill({ status: 401, json: { error: { status: 'UNAUTHENTICATED', message: 'Revoked' } } }),
      );
      await pressControls(page, 'Sync', 'Sync now', 'Erase this phone’s copy');
    },
  },
  {
    name: 'sign-up-storage-full',
    account: 'none',
    async prepare(page) {
      await pressControls(page, 'Create account');
      await page.evaluate(`{
        const setItem = Storage.prototype.setItem;
        Storage.prototype.setItem = function (key, value) {
          if (key.startsWith('tidebox')) throw new Error('The disk is full');
          setItem.call(this, key, value);
        };
      }`);
      await signUp(page);
      await page.getByText(/^Your account was created/).waitFor();
    },
  },
];
