import { TransferAbortedError } from '@/account/transfer/DataTransfer';
import { readExportFile } from '@/account/transfer/readExportFile';
import { MAX_RECORD_BYTES } from '@/contracts/limits';
import { blockRulesValue } from '@/repositories/blockList';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createAccountPhones,
  createGuestPhone,
  deleteTask,
  disposePhones,
  listTaskTitles,
  relaunchPhone,
  syncPhones,
  updateTask,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';
import { createPickedFile, exportText, getCounts, importText } from '@test/support/transfer';

let oldPhone, newPhone, taskId, fileText;

beforeEach(async () => {
  oldPhone = await createGuestPhone();
  newPhone = await createGuestPhone();
  taskId = seedTask(oldPhone, { title: '=SUM(A1) 🌊 "日本語"', notes: 'Line 1\nLine 2' });
  fileText = await exportText(oldPhone.manager);
});
afterEach(disposePhones);

const createModifiedFile = (changes) => JSON.stringify({ ...JSON.parse(fileText), ...changes });

function createFileWithRecord(getRecord) {
  const { records } = JSON.parse(fileText);
  return createModifiedFile({ records: [...records, getRecord({ ...records[0], id: 'second' })] });
}

test('an export names its format and version', () => {
  expect(JSON.parse(fileText)).toMatchObject({
    format: 'tidebox-export',
    version: 2,
    exportedAt: '2027-01-12T09:00:00.000Z',
  });
});

test('an import stores the exported records on another phone', async () => {
  expect(getCounts(await importText(newPhone.manager, fileText))).toEqual({ added: 1 });
  await relaunchPhone(newPhone);

  expect(newPhone.records.listAll('task')).toEqual(oldPhone.records.listAll('task'));
});

test('importing an older file again undoes no edit and duplicates nothing', async () => {
  await importText(newPhone.manager, fileText);
  updateTask(newPhone, taskId, { title: 'Renamed' });
  await importText(newPhone.manager, fileText);

  expect(listTaskTitles(newPhone)).toEqual(['Renamed']);
});

test('importing an older file does not resurrect a deleted task', async () => {
  deleteTask(oldPhone, taskId);
  await importText(oldPhone.manager, fileText);

  expect(listTaskTitles(oldPhone)).toEqual([]);
});

test('an import counts only the records that it adds or changes', async () => {
  await importText(newPhone.manager, fileText);
  seedTask(oldPhone, { title: 'Added since' });

  expect(getCounts(await importText(newPhone.manager, await exportText(oldPhone.manager)))).toEqual({
    added: 1,
  });
});

test('an import does not count a task that stays deleted', async () => {
  deleteTask(oldPhone, taskId);

  expect(getCounts(await importText(oldPhone.manager, fileText))).toEqual({});
});

const formatFile = () => JSON.stringify(JSON.parse(fileText), null, 2).replaceAll('\n', '\r\n');

test.each([
  ['on one line', () => JSON.stringify(JSON.parse(fileText))],
  ['with a byte order mark and CRLF', () => `\uFEFF${formatFile()}\r\n`],
  ['as UTF-16', () => Buffer.from(`\uFEFF${formatFile()}\r\n`, 'utf16le')],
  [
    'with its keys reversed',
    () => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(fileText)).reverse())),
  ],
  ['with a record twice', () => createFileWithRecord((record) => ({ ...record, id: taskId }))],
])('a file saved %s imports the same task', async (_description, createContent) => {
  expect(getCounts(await importText(newPhone.manager, createContent()))).toEqual({ added: 1 });
  expect(newPhone.records.listAll('task')).toEqual(oldPhone.records.listAll('task'));
});

test('a file of many slices keeps every character', async () => {
  for (let index = 0; index < 300; index += 1) seedTask(oldPhone, { title: `a\uFEFF${'🌊語'.repeat(40)}` });
  await importText(newPhone.manager, await exportText(oldPhone.manager));

  expect(newPhone.records.listAll('task')).toEqual(oldPhone.records.listAll('task'));
});

test('a slow read yields, so that it can be stopped', async () => {
  for (let index = 0; index < 50; index += 1) seedTask(oldPhone, { title: 'Read' });
  const file = createPickedFile(await exportText(oldPhone.manager));
  let elapsedMs = 0;
  const nowSpy = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 10));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(readExportFile(file, { signal: controller.signal })).rejects.toThrow(TransferAbortedError);
  nowSpy.mockRestore();
});

test('an export holds the records as they were when it started', async () => {
  const taskIds = Array.from({ length: 300 }, () => seedTask(oldPhone, { title: 'Read' }));
  const textParts = [];
  await oldPhone.manager.exportData((text) => textParts.push(text), {
    onProgress: () => updateTask(oldPhone, taskIds.at(-1), { title: 'Renamed' }),
  });

  expect(textParts.join('')).not.toContain('Renamed');
});

test('an export without records can be imported', async () => {
  expect(getCounts(await importText(oldPhone.manager, await exportText(newPhone.manager)))).toEqual({});
});

test('the block list of the file is added to the phone’s', async () => {
  const [video, chat] = ['video', 'chat'].map((label) => ({ packageName: `com.${label}`, label }));
  oldPhone.localValues.setValue(blockRulesValue, [video, chat]);
  newPhone.localValues.setValue(blockRulesValue, [chat]);
  const result = await importText(newPhone.manager, await exportText(oldPhone.manager));

  expect(result.addedBlockRuleCount).toBe(1);
  expect(newPhone.localValues.getValue(blockRulesValue)).toEqual([chat, video]);
});

test('a record that the server rejects as too large still moves to the new phone', async () => {
  updateTask(oldPhone, taskId, { attachment: 'x'.repeat(MAX_RECORD_BYTES) });

  expect(getCounts(await importText(newPhone.manager, await exportText(oldPhone.manager)))).toEqual({
    added: 1,
  });
});

test.each([
  ['an empty file', 'notTideboxFile', () => ''],
  ['plain text', 'notTideboxFile', () => 'title,date\nBuy milk,2027-01-12'],
  ['another app’s JSON', 'notTideboxFile', () => '{"version":1,"records":[]}'],
  ['a truncated export', 'damaged', () => fileText.slice(0, -20)],
  ['an export without records', 'damaged', () => createModifiedFile({ records: undefined })],
  ['an export without a version', 'damaged', () => createModifiedFile({ version: 'one' })],
  ['a malformed record', 'damaged', () => createFileWithRecord(({ fields }) => fields)],
  [
    'an invalid field',
    'damaged',
    () => createFileWithRecord((record) => ({ ...record, fields: { ...record.fields, date: '12/01/2027' } })),
  ],
  ['an unknown type', 'damaged', () => createFileWithRecord((record) => ({ ...record, type: 'Task' }))],
  ['a newer export', 'newerVersion', () => createModifiedFile({ version: 3, records: 'another layout' })],
  ['a block list of another shape', 'damaged', () => createModifiedFile({ blockRules: 'all' })],
])('%s is refused as %s and changes nothing', async (_description, code, createText) => {
  await expect(importText(newPhone.manager, createText())).rejects.toMatchObject({ code });

  expect(listTaskTitles(newPhone)).toEqual([]);
});

describe('into an account', () => {
  let clock, backend, uid, phones;

  beforeEach(async () => {
    ({ clock, backend, uid, phones } = await createAccountPhones(2));
  });

  test('the records survive a Delete data on another phone since the last sync', async () => {
    clock.setNow(TEST_NOW + 60_000);
    await phones[1].manager.deleteData();
    await importText(phones[0].manager, fileText);
    await syncPhones(phones);

    expect(phones[1].records.getRecord('task', taskId)).toBeDefined();
  });

  test('an import needs a connection', async () => {
    phones[0].connectivity.setOnline(false);

    await expect(importText(phones[0].manager, fileText)).rejects.toMatchObject({ code: 'offline' });
  });

  test('an import needs a valid sign-in', async () => {
    backend.revokeUser(uid);

    await expect(importText(phones[0].manager, fileText)).rejects.toMatchObject({ code: 'signInRequired' });
  });

  test('insights are exported but not imported', async () => {
    backend.writeServerRecord(uid, 'insight', `day_${TEST_TODAY}`, {
      period: 'day',
      periodStart: TEST_TODAY,
      text: 'A calm day',
      createdAt: TEST_NOW,
    });
    await phones[0].syncNow();
    const accountFileText = await exportText(phones[0].manager);

    expect(accountFileText).toContain('A calm day');
    expect(getCounts(await importText(newPhone.manager, accountFileText))).toEqual({});
  });
});
