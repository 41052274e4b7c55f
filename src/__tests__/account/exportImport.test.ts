import { MAX_RECORD_BYTES, MAX_IMPORT_LENGTH } from '@/contracts/limits';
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

let oldPhone, newPhone, taskId, fileText;

beforeEach(async () => {
  oldPhone = await createGuestPhone();
  newPhone = await createGuestPhone();
  taskId = seedTask(oldPhone, { title: '=SUM(A1) 🌊 "日本語"', notes: 'Line 1\nLine 2' });
  fileText = await oldPhone.manager.exportData();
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
  expect(await newPhone.manager.importData(fileText)).toEqual({ importedRecordCount: 1 });
  await relaunchPhone(newPhone);

  expect(newPhone.records.listAll('task')).toEqual(oldPhone.records.listAll('task'));
});

test('importing an older file again undoes no edit and duplicates nothing', async () => {
  await newPhone.manager.importData(fileText);
  updateTask(newPhone, taskId, { title: 'Renamed' });
  await newPhone.manager.importData(fileText);

  expect(listTaskTitles(newPhone)).toEqual(['Renamed']);
});

test('importing an older file does not resurrect a deleted task', async () => {
  deleteTask(oldPhone, taskId);
  await oldPhone.manager.importData(fileText);

  expect(listTaskTitles(oldPhone)).toEqual([]);
});

test('an import counts only the records that it adds or changes', async () => {
  await newPhone.manager.importData(fileText);
  seedTask(oldPhone, { title: 'Added since' });

  expect(await newPhone.manager.importData(await oldPhone.manager.exportData())).toEqual({
    importedRecordCount: 1,
  });
});

test('an import does not count a task that stays deleted', async () => {
  deleteTask(oldPhone, taskId);

  expect(await oldPhone.manager.importData(fileText)).toEqual({ importedRecordCount: 0 });
});

test('a file that an editor saved with a byte order mark and CRLF is accepted', async () => {
  const savedText = `\uFEFF${JSON.stringify(JSON.parse(fileText), null, 2).replaceAll('\n', '\r\n')}`;

  expect(await newPhone.manager.importData(savedText)).toEqual({ importedRecordCount: 1 });
});

test('a record that the server rejects as too large still moves to the new phone', async () => {
  updateTask(oldPhone, taskId, { attachment: 'x'.repeat(MAX_RECORD_BYTES) });

  expect(await newPhone.manager.importData(await oldPhone.manager.exportData())).toEqual({
    importedRecordCount: 1,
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
  ['a file over the length limit', 'tooLarge', () => ' '.repeat(MAX_IMPORT_LENGTH + 1)],
])('%s is refused as %s and changes nothing', async (_description, code, createText) => {
  await expect(newPhone.manager.importData(createText())).rejects.toMatchObject({ code });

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
    await phones[0].manager.importData(fileText);
    await syncPhones(phones);

    expect(phones[1].records.getRecord('task', taskId)).toBeDefined();
  });

  test('an import needs a connection', async () => {
    phones[0].connectivity.setOnline(false);

    await expect(phones[0].manager.importData(fileText)).rejects.toMatchObject({ code: 'offline' });
  });

  test('an import needs a valid sign-in', async () => {
    backend.revokeUser(uid);

    await expect(phones[0].manager.importData(fileText)).rejects.toMatchObject({ code: 'signInRequired' });
  });

  test('insights are exported but not imported', async () => {
    backend.writeServerRecord(uid, 'insight', `day_${TEST_TODAY}`, {
      period: 'day',
      periodStart: TEST_TODAY,
      text: 'A calm day',
      createdAt: TEST_NOW,
    });
    await phones[0].syncNow();
    const accountFileText = await phones[0].manager.exportData();

    expect(accountFileText).toContain('A calm day');
    expect(await newPhone.manager.importData(accountFileText)).toEqual({ importedRecordCount: 0 });
  });
});
