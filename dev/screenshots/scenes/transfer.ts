import type { Page } from 'playwright-core';
import { createSyncRecord, type SyncRecord } from '@/contracts/syncRecord';

import { pressControls } from '../../playwright/pressControls';
import type { Scene } from '../Scene';

const EXPORTED_AT = Date.UTC(2026, 0, 1);
const TASK_FIELDS = {
  notes: null,
  date: null,
  priority: null,
  order: 0,
  estimateMin: 30,
  status: 'open',
  createdAt: EXPORTED_AT,
  deleted: false,
};

function createTask(id: string, fields: object, updatedAt = EXPORTED_AT): SyncRecord {
  return createSyncRecord('task', id, { ...TASK_FIELDS, ...fields }, updatedAt);
}

function createTasks(count: number): SyncRecord[] {
  return Array.from({ length: count }, (_, index) =>
    createTask(`task${index}`, { title: `Read chapter ${index + 1}` }),
  );
}

async function pickExport(page: Page, records: SyncRecord[], blockRules: object[] = []): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, 'Import')]);
  const buffer = Buffer.from(JSON.stringify({ format: 'tidebox-export', version: 2, blockRules, records }));
  await fileChooser.setFiles({ name: 'tidebox.json', mimeType: 'application/json', buffer });
}

const backupOfferScene = { hasHistory: true, createLocalValues: () => ({ isBackupOfferAnswered: false }) };

export const scenes: Scene[] = [
  { name: 'backup-offer', ...backupOfferScene, isMain: true },
  {
    name: 'backup-offer-choice',
    ...backupOfferScene,
    prepare: (page) => pressControls(page, /^Your plans are only on this phone/),
  },
  {
    name: 'export-incomplete',
    account: 'free',
    link: 'settings',
    async prepare(page) {
      await page.context().setOffline(true);
      await pressControls(page, 'Export my data');
      await page.getByText('This export may be incomplete').waitFor();
    },
  },
  {
    name: 'import-preview',
    link: 'settings',
    isMain: true,
    async prepare(page) {
      const dentist = createTask('dentist', { title: 'Book dentist' });
      await pickExport(page, [
        createTask('essay', { title: 'Essay' }),
        createTask('dentist', { title: 'Book dentist', deleted: true }, EXPORTED_AT + 1),
      ]);
      await pressControls(page, 'Import this file');
      await page.getByText('1 item added.').waitFor();
      await page.getByText('1 item added.').waitFor({ state: 'hidden' });
      const essay = createTask('essay', { title: 'Outline the history essay' }, EXPORTED_AT + 1);
      await pickExport(
        page,
        [...createTasks(42), essay, dentist],
        [{ packageName: 'com.example.video', label: 'Video' }],
      );
      await page.getByText('Import this file?').waitFor();
    },
  },
  {
    name: 'import-progress',
    link: 'settings',
    async prepare(page) {
      await pickExport(page, createTasks(100_000));
      await page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  {
    name: 'import-nothing-new',
    link: 'settings',
    async prepare(page) {
      await pickExport(page, []);
      await page.getByText('Nothing to import').waitFor();
    },
  },
  {
    name: 'import-damaged-record',
    link: 'settings',
    async prepare(page) {
      await pickExport(page, [
        ...createTasks(11),
        createTask('rent', { title: 'Pay rent', date: '12/01/2027' }),
      ]);
      await page.getByText('Couldn’t import').waitFor();
    },
  },
  {
    name: 'import-stopped',
    link: 'settings',
    async prepare(page) {
      await pickExport(page, createTasks(200));
      await page.getByText('Import this file?').waitFor();
      await page.evaluate('Storage.prototype.setItem = () => { throw new Error("Storage is full"); }');
      await pressControls(page, 'Import this file');
      await page.getByText('The import stopped').waitFor();
    },
  },
];
