import type { Page, Route } from 'playwright-core';

import { pressControls } from '../../playwright/pressControls';
import { OLDEST_SEGMENT_KEY_SUFFIX, reloadWithStorageFault } from '../reloadWithStorageFault';
import type { Scene } from '../Scene';

const REGISTRY_KEY = 'tidebox-registry';

async function addTask(page: Page): Promise<void> {
  await page.getByLabel('Add a task').fill('Book dentist');
  await page.keyboard.press('Enter');
}

/** Adds a task whose push `handlePush` answers, and opens the Sync screen once `expectedText` shows. */
function createPushScene(
  name: string,
  handlePush: (route: Route) => Promise<void>,
  expectedText: RegExp,
): Scene {
  return {
    name,
    account: 'free',
    link: 'plan',
    async prepare(page) {
      await page.route('**/pushChanges', handlePush);
      await addTask(page);
      await page.getByText(expectedText).last().waitFor();
      await pressControls(page, 'Settings', 'Sync');
    },
  };
}

function rejectFirstRecord(route: Route): Promise<void> {
  const { dataEpoch, records } = route.request().postDataJSON().data;
  const rejectedRecords = [{ type: records[0].type, id: records[0].id, reason: 'tooLarge' }];
  return route.fulfill({
    json: { result: { dataEpoch, serverTime: Date.now(), rejectedRecords, corrections: [] } },
  });
}

function rejectToken(route: Route): Promise<void> {
  return route.fulfill({ status: 401, json: { error: { status: 'UNAUTHENTICATED', message: 'Revoked' } } });
}

export const scenes: Scene[] = [
  {
    name: 'sync-offline',
    account: 'free',
    link: 'plan',
    async prepare(page) {
      await page.context().setOffline(true);
      await addTask(page);
      await pressControls(page, 'Settings', 'Sync');
    },
  },
  {
    name: 'sign-out-erase',
    account: 'free',
    link: 'plan',
    isMain: true,
    async prepare(page) {
      await page.route('**/pushChanges', rejectToken);
      await addTask(page);
      await page
        .getByText(/Sign in again/)
        .last()
        .waitFor();
      await pressControls(page, 'Settings', 'Sign out', 'Erase this phone’s copy');
    },
  },
  createPushScene('sync-retrying', (route) => route.abort(), /trying again/),
  createPushScene('sync-rejected', rejectFirstRecord, /couldn’t sync/),
  createPushScene('sync-sign-in-required', rejectToken, /Sign in again/),
  {
    name: 'storage-full',
    link: 'plan',
    async prepare(page) {
      await page.evaluate(`Storage.prototype.setItem = () => { throw new Error('The disk is full'); }`);
      await addTask(page);
      await page.getByText('Couldn’t save on this phone').waitFor();
    },
  },
  {
    name: 'storage-history-unreadable',
    hasHistory: true,
    link: 'insights',
    async prepare(page) {
      await reloadWithStorageFault(page, 'throw', OLDEST_SEGMENT_KEY_SUFFIX);
      await page.getByLabel('Loading').last().waitFor();
    },
  },
  {
    name: 'storage-damaged',
    hasHistory: true,
    async prepare(page) {
      await reloadWithStorageFault(page, 'corrupt', OLDEST_SEGMENT_KEY_SUFFIX);
      await pressControls(page, /^Some saved items couldn’t be read/);
    },
  },
  {
    name: 'import-refused',
    link: 'settings',
    async prepare(page) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControls(page, 'Import'),
      ]);
      await fileChooser.setFiles({
        name: 'notes.json',
        mimeType: 'application/json',
        buffer: Buffer.from('[]'),
      });
      await page.getByText(/isn’t a Tidebox export/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'recovery-newer-format',
    async prepare(page) {
      await page.evaluate(`localStorage.setItem('${REGISTRY_KEY}', '{"formatVersion":999}')`);
      await page.reload();
      await page.getByText('Update Tidebox').waitFor();
    },
  },
  {
    name: 'recovery-read-failed',
    isMain: true,
    async prepare(page) {
      await reloadWithStorageFault(page, 'throw', REGISTRY_KEY);
      await page.getByText('Couldn’t open your plans').waitFor();
    },
  },
  {
    name: 'recovery-launch-error',
    account: 'free',
    async prepare(page) {
      // The launch encodes the uid to find the account's namespace.
      await page.addInitScript(`{
        const encode = encodeURIComponent;
        const { uid } = JSON.parse(localStorage.getItem('${REGISTRY_KEY}')).session.user;
        window.encodeURIComponent = (value) => {
          if (value === uid) throw new TypeError('Injected failure');
          return encode(value);
        };
      }`);
      await page.reload();
      await page.getByText('Tidebox couldn’t start').waitFor();
    },
  },
  {
    name: 'error-log-empty',
    link: 'settings',
    prepare: (page) => pressControls(page, /Share error log/),
  },
  {
    name: 'recovery-crashed',
    hasHistory: true,
    link: 'habits',
    async prepare(page) {
      // The habit screen formats its start date during a render.
      await page.evaluate(`Date.prototype.getFullYear = () => { throw new Error('Injected failure'); }`);
      await pressControls(page, /^Stretch, .* days$/);
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
