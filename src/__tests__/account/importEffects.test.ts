import { createTimebox } from '@/repositories/timeboxEdits';
import { deleteTask as deleteTaskWithTimeboxes } from '@/repositories/tasks';
import { TEST_NOW } from '@test/fakes/createFakeClock';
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
import { exportText, getCounts, importText, readExportText } from '@test/support/transfer';

const RESTORE = { shouldRestore: true };

let phone, taskId, fileText;

beforeEach(async () => {
  phone = await createGuestPhone();
  taskId = seedTask(phone, { title: 'Book dentist', notes: 'Ask for Friday' });
  fileText = await exportText(phone.manager);
});
afterEach(disposePhones);

const previewText = async ({ manager }, text) => manager.previewImport(await readExportText(text));

describe('the preview', () => {
  test('counts and names what the file adds, changes, deletes and would restore', async () => {
    const [renamedId, deletedId] = ['Draft', 'Old idea'].map((title) => seedTask(phone, { title }));
    const otherPhone = await createGuestPhone();
    await importText(otherPhone.manager, await exportText(phone.manager));
    seedTask(otherPhone, { title: 'Pay rent' });
    updateTask(otherPhone, renamedId, { title: 'Essay' });
    deleteTask(otherPhone, deletedId);
    deleteTask(phone, taskId);

    expect((await previewText(phone, await exportText(otherPhone.manager))).effects).toEqual({
      added: { count: 1, titles: ['Pay rent'] },
      changed: { count: 1, titles: ['Essay'] },
      deleted: { count: 1, titles: ['Old idea'] },
      restored: { count: 1, titles: ['Book dentist'] },
    });
  });

  test('changes nothing', async () => {
    const newPhone = await createGuestPhone();
    await previewText(newPhone, fileText);

    expect(listTaskTitles(newPhone)).toEqual([]);
  });

  test('compares with what another phone has synced', async () => {
    const { phones } = await createAccountPhones(2);
    await importText(phones[0].manager, fileText);
    deleteTask(phones[0], taskId);
    await phones[0].syncNow();

    expect(getCounts(await previewText(phones[1], fileText))).toEqual({ restored: 1 });
  });
});

describe('a restore', () => {
  test('keeps the edits made between the export and the delete', async () => {
    updateTask(phone, taskId, { title: 'Renamed', notes: null });
    deleteTask(phone, taskId);

    expect(getCounts(await importText(phone.manager, fileText, RESTORE))).toEqual({ restored: 1 });
    expect(phone.records.getRecord('task', taskId)).toMatchObject({ title: 'Renamed', notes: null });
  });

  test('gives an erased task the file’s text, on every phone', async () => {
    const { phones } = await createAccountPhones(2);
    await importText(phones[0].manager, fileText);
    phones[0].records.write([{ operation: 'erase', type: 'task', id: taskId }]);
    await syncPhones(phones);
    await importText(phones[0].manager, fileText, RESTORE);
    await syncPhones(phones);

    expect(phones[1].records.listAll('task')).toEqual(phone.records.listAll('task'));
  });

  test('gives an erased routine the file’s steps', async () => {
    const steps = [{ id: 'step1', title: 'Stretch', minutes: 5 }];
    const fields = {
      name: 'Morning',
      startTime: '07:00',
      isReminderOn: false,
      days: [1],
      steps,
      createdAt: 1,
    };
    phone.records.write([{ operation: 'upsert', type: 'routine', id: 'routine1', fields }]);
    const text = await exportText(phone.manager);
    phone.records.write([{ operation: 'erase', type: 'routine', id: 'routine1' }]);
    await importText(phone.manager, text, RESTORE);

    expect(phone.records.getRecord('routine', 'routine1')).toMatchObject(fields);
  });

  describe('of a file with a placed task', () => {
    beforeEach(async () => {
      createTimebox(phone, { taskId }, { start: TEST_NOW + 3_600_000, end: TEST_NOW + 7_200_000 });
      fileText = await exportText(phone.manager);
    });

    test('brings the timebox back with its task', async () => {
      deleteTaskWithTimeboxes(phone, taskId);
      await importText(phone.manager, fileText, RESTORE);

      expect(phone.records.listAll('timebox')).toMatchObject([{ taskId }]);
    });

    test('leaves out a timebox that was removed from a live task', async () => {
      phone.records.write([
        { operation: 'delete', type: 'timebox', id: phone.records.listAll('timebox')[0].id },
      ]);
      await importText(phone.manager, fileText, RESTORE);

      expect(phone.records.listAll('timebox')).toEqual([]);
    });
  });
});

describe('an import of 200 tasks', () => {
  let newPhone;

  beforeEach(async () => {
    for (let index = 1; index < 200; index += 1) seedTask(phone, { title: `Task ${index}` });
    fileText = await exportText(phone.manager);
    newPhone = await createGuestPhone();
  });

  function importUntilStorageIsFull() {
    const onProgress = (fraction) => newPhone.storage.setWritesFailing(fraction > 0.5);
    return importText(newPhone.manager, fileText, { onProgress });
  }

  test('counts what it applied when storage fills up', async () => {
    const result = await importUntilStorageIsFull();

    expect(result).toMatchObject({ status: 'saveFailed', unsavedCount: 64, remainingCount: 72 });
    expect(getCounts(result)).toEqual({ added: listTaskTitles(newPhone).length });
  });

  test('adds only the remainder when it is repeated after a failure', async () => {
    await importUntilStorageIsFull();
    newPhone.storage.setWritesFailing(false);

    expect(getCounts(await importText(newPhone.manager, fileText))).toEqual({ added: 72 });
    await relaunchPhone(newPhone);
    expect(listTaskTitles(newPhone)).toHaveLength(200);
  });

  test('stops at an abort and counts what it stored', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const result = await importText(newPhone.manager, fileText, options);

    expect(result).toMatchObject({
      status: 'aborted',
      effects: { added: { count: 64 } },
      remainingCount: 136,
    });
    expect(listTaskTitles(newPhone)).toHaveLength(64);
  });
});
