import { omitDeletedText } from '@/contracts/deletedText';
import { mergeRecords } from '@/contracts/mergeRecords';
import { createSyncRecord } from '@/contracts/syncRecord';
import { listOtherVersions } from '@/contracts/textVersions';
import { validateRecord } from '@/contracts/validateRecord';
import { writeFields } from '@/storage/records/writeFields';
import {
  createAccountPhones,
  deleteTask,
  disposePhones,
  isTextStored,
  listTaskTitles,
  syncPhones,
  updateTask,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let clock, backend, uid, phones, phoneA, phoneB, taskId;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phoneA, phoneB] = phones;
  taskId = seedTask(phoneA, { title: 'Secret title' });
  updateTask(phoneA, taskId, { notes: 'Secret notes' });
  await syncPhones(phones);
  advanceClock();
});
afterEach(disposePhones);

function advanceClock() {
  clock.setNow(clock.getNow() + 1000);
}

function eraseTask({ records }) {
  records.write([{ operation: 'erase', type: 'task', id: taskId }]);
}

test('a delete and its undo leave the earlier edits of an offline phone', async () => {
  updateTask(phoneB, taskId, { title: 'Renamed', notes: 'Rewritten' });
  advanceClock();
  deleteTask(phoneA, taskId)();
  await syncPhones(phones);

  expect(phoneA.records.getRecord('task', taskId)).toMatchObject({ title: 'Renamed', notes: 'Rewritten' });
  expect(phoneA.records.listOtherVersions('task', taskId)).toEqual([]);
});

test('a restore from an outdated editor keeps the stored title', () => {
  deleteTask(phoneA, taskId);
  phoneA.records.write([{ operation: 'restore', type: 'task', id: taskId, fields: { title: 'Outdated' } }]);

  expect(listTaskTitles(phoneA)).toEqual(['Secret title']);
});

test('an erase removes the text from the server and from every phone', async () => {
  deleteTask(phoneA, taskId);
  await syncPhones(phones);
  eraseTask(phoneB);
  await syncPhones(phones);

  expect(JSON.stringify(backend.listRecords(uid))).not.toContain('Secret');
  expect(phones.map((phone) => isTextStored(phone, 'Secret'))).toEqual([false, false]);
});

test('an erase wins over the later undo of an offline phone, and nothing is rejected', async () => {
  const undo = deleteTask(phoneA, taskId);
  await syncPhones(phones);
  eraseTask(phoneB);
  advanceClock();
  undo();
  await syncPhones(phones);

  expect(phones.map(listTaskTitles)).toEqual([[], []]);
  expect(validateRecord(backend.listRecords(uid)[0]).isValid).toBe(true);
});

test('an erase leaves text restorable that its author had not seen', async () => {
  updateTask(phoneB, taskId, { notes: 'Unseen' });
  advanceClock();
  eraseTask(phoneA);
  await syncPhones(phones);

  expect(JSON.stringify(phoneA.records.listRestorableRecords())).toContain('Unseen');
});

test('importing a deleted task whose notes were cleared keeps their other version', () => {
  const task = createSyncRecord('task', 'task', { title: 'Report', notes: 'Old', deleted: true }, 1);
  const format1Edit = createSyncRecord('task', 'task', { notes: 'Unseen' }, 2);
  const clearedTask = writeFields(task, { notes: null }, { now: 3, deviceId: 'b' });
  const storedTask = mergeRecords(clearedTask, format1Edit);

  const importedTask = mergeRecords(storedTask, omitDeletedText(storedTask));

  expect(listOtherVersions(importedTask)).toEqual([{ field: 'notes', text: 'Unseen' }]);
});

describe('omitDeletedText', () => {
  let deletedRecord;

  beforeEach(() => {
    deleteTask(phoneA, taskId);
    [deletedRecord] = phoneA.records.listRestorableRecords();
  });

  test('returns a valid record without text', () => {
    expect(JSON.stringify(omitDeletedText(deletedRecord))).not.toContain('Secret');
    expect(validateRecord(omitDeletedText(deletedRecord)).isValid).toBe(true);
  });

  test('returns a record whose import clears nothing', () => {
    expect(mergeRecords(deletedRecord, omitDeletedText(deletedRecord))).toBe(deletedRecord);
  });
});

describe('erasing a routine of format 1', () => {
  const createSteps = (title) => [{ id: 'step', title, minutes: 5 }];

  beforeEach(async () => {
    const fields = {
      name: 'Morning',
      isReminderOn: false,
      days: [],
      createdAt: 1,
      steps: createSteps('Seen step'),
    };
    backend.storeRecords(uid, [createSyncRecord('routine', 'routine', fields, 1)]);
    await phoneA.syncNow();
    phoneA.records.write([{ operation: 'erase', type: 'routine', id: 'routine' }]);
    await phoneA.syncNow();
  });

  test('clears its steps on the server', () => {
    expect(JSON.stringify(backend.listRecords(uid))).not.toContain('Seen step');
  });

  test('leaves the steps that a format 1 phone had not sent', async () => {
    backend.storeRecords(uid, [
      createSyncRecord('routine', 'routine', { steps: createSteps('Unseen step') }, 2),
    ]);
    await phoneA.syncNow();

    expect(phoneA.records.listRestorableRecords()).toMatchObject([
      { fields: { steps: createSteps('Unseen step') } },
    ]);
  });
});

test('a step whose addition is undone returns whole with another phone’s rename', async () => {
  const fields = {
    name: 'Morning',
    isReminderOn: false,
    days: [],
    createdAt: 1,
    steps: [{ id: 'first', title: 'Shower', minutes: 5 }],
  };
  const writeStep = ({ records }, title) =>
    records.write([
      {
        operation: 'update',
        type: 'routine',
        id: 'routine',
        fields: { steps: [...fields.steps, { id: 'step', title, minutes: 5 }] },
      },
    ]);
  phoneA.records.write([{ operation: 'upsert', type: 'routine', id: 'routine', fields }]);
  const undo = writeStep(phoneA, 'Stretch');
  await syncPhones(phones);
  undo();
  advanceClock();
  writeStep(phoneB, 'Yoga');
  await syncPhones(phones);

  expect(phoneA.records.getRecord('routine', 'routine').steps).toEqual([
    ...fields.steps,
    { id: 'step', title: 'Yoga', minutes: 5 },
  ]);
});
