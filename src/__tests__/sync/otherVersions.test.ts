import { mergeRecords } from '@/contracts/mergeRecords';
import { countJsonBytes, createSyncRecord } from '@/contracts/syncRecord';
import { detachBaseSlots, listOtherVersions } from '@/contracts/textVersions';
import { closeDay, saveReflectionDraft } from '@/repositories/reflections';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  createAccountPhones,
  createGuestPhone,
  createPhone,
  disposePhones,
  relaunchPhone,
  syncPhones,
  TEST_CREDENTIALS,
  updateTask,
} from '@test/support/phones';
import { seedRecord, seedTask } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

let clock, backend, uid, phones, phoneA, phoneB, taskId;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phoneA, phoneB] = phones;
  taskId = seedTask(phoneA, { title: 'Report', notes: 'Original' });
  await syncPhones(phones);
});
afterEach(disposePhones);

function advanceClock() {
  clock.setNow(clock.getNow() + 1000);
}

function writeNotes(phone, notes) {
  advanceClock();
  return updateTask(phone, taskId, { notes });
}

function writeReflection(phone, retroWell) {
  advanceClock();
  seedRecord(phone, 'dayPlan', { id: TEST_TODAY, date: TEST_TODAY, retroWell });
}

function discardNotes({ records }, text) {
  const version = { field: 'notes', text };
  return records.write([{ operation: 'discardVersion', type: 'task', id: taskId, version }]);
}

/** The visible text, then the other versions. */
function listTexts({ records }, type, id, field) {
  return [records.getRecord(type, id)[field], ...records.listOtherVersions(type, id).map(({ text }) => text)];
}

async function expectNotesAfterSync(expectedTexts) {
  await syncPhones(phones);
  phones.forEach((phone) => expect(listTexts(phone, 'task', taskId, 'notes')).toEqual(expectedTexts));
}

describe('concurrent edits', () => {
  test('of notes show the later and offer the last saved text of the other phone', async () => {
    ['F', 'From', 'From A'].forEach((notes) => writeNotes(phoneA, notes));
    writeNotes(phoneB, 'From B');

    await expectNotesAfterSync(['From B', 'From A']);
  });

  test('offer notes that the later phone cleared unseen', async () => {
    writeNotes(phoneA, 'From A');
    writeNotes(phoneB, null);

    await expectNotesAfterSync([null, 'From A']);
  });

  test('offer nothing if both wrote the same text', async () => {
    phones.forEach((phone) => writeNotes(phone, 'Same'));

    await expectNotesAfterSync(['Same']);
  });

  test('of a new reflection offer the earlier', async () => {
    writeReflection(phoneA, 'From A');
    writeReflection(phoneB, 'From B');
    await syncPhones(phones);

    expect(listTexts(phoneB, 'dayPlan', TEST_TODAY, 'retroWell')).toEqual(['From B', 'From A']);
  });

  test('of a step title offer the earlier', async () => {
    const [step] = createRoutineFields().steps;
    seedRecord(phoneA, 'routine', createRoutineFields());
    await syncPhones(phones);
    for (const [index, { records }] of phones.entries()) {
      advanceClock();
      const fields = { steps: [{ ...step, title: `Title ${index}` }] };
      records.write([{ operation: 'update', type: 'routine', id: 'morning', fields }]);
    }
    await syncPhones(phones);

    expect(phoneB.records.listOtherVersions('routine', 'morning')).toEqual([
      { field: `steps.${step.id}.title`, text: 'Title 0' },
    ]);
  });
});

describe('sequential edits', () => {
  test('offer nothing, although the server and the other phone miss most saves', async () => {
    for (const [round, phone] of [phoneA, phoneB, phoneA].entries()) {
      ['D', 'Draft', `Round ${round}`].forEach((notes) => writeNotes(phone, notes));
      await expectNotesAfterSync([`Round ${round}`]);
    }
  });

  test('offer nothing after an undo', async () => {
    const undo = writeNotes(phoneA, 'Edited');
    await syncPhones(phones);
    undo();

    await expectNotesAfterSync(['Original']);
  });

  test('do not grow the record, across relaunches too', async () => {
    const byteCounts = [];
    for (let round = 0; round < 4; round += 1) {
      for (const [index, phone] of phones.entries()) {
        await relaunchPhone(phone);
        writeNotes(phone, `Round ${round}.${index}`);
        await syncPhones(phones);
      }
      byteCounts.push(countJsonBytes(backend.listRecords(uid)[0]));
    }

    expect(new Set(byteCounts).size).toBe(1);
  });
});

describe('an other version', () => {
  beforeEach(async () => {
    writeNotes(phoneA, 'From A');
    writeNotes(phoneB, 'From B');
    await syncPhones(phones);
  });

  test('stays while either phone edits the visible text', async () => {
    writeNotes(phoneA, 'Edited on A');
    await syncPhones(phones);
    writeNotes(phoneB, 'Edited on B');

    await expectNotesAfterSync(['Edited on B', 'From A']);
  });

  test('leaves every phone once it is discarded', async () => {
    discardNotes(phoneB, 'From A');

    await expectNotesAfterSync(['From B']);
  });

  test('returns when the discard is undone', async () => {
    const undo = discardNotes(phoneB, 'From A');
    await syncPhones(phones);
    undo();

    await expectNotesAfterSync(['From B', 'From A']);
  });
});

test('a save from an editor that missed a pulled edit offers that edit', async () => {
  writeNotes(phoneB, 'From B');
  await syncPhones(phones);
  const change = { fields: { notes: 'From A' }, seenFields: { notes: 'Original' } };
  phoneA.records.write([{ operation: 'update', type: 'task', id: taskId, ...change }]);

  await expectNotesAfterSync(['From A', 'From B']);
});

test('a reflection draft that is saved after another phone’s answer arrived offers that answer', async () => {
  saveReflectionDraft(phoneA, TEST_TODAY, { retroWell: 'From A' }, { retroWell: '' });
  writeReflection(phoneB, 'From B');
  await syncPhones(phones);
  await closeDay(phoneA, TEST_TODAY);

  expect(listTexts(phoneA, 'dayPlan', TEST_TODAY, 'retroWell')).toEqual(['From A', 'From B']);
});

test('a guest’s reflection replaces the account’s earlier one and offers it', async () => {
  writeReflection(phoneA, 'From the account');
  await phoneA.syncNow();
  const guest = await createGuestPhone({ clock, backend });
  writeReflection(guest, 'From the guest');
  await guest.manager.signIn(TEST_CREDENTIALS);
  await guest.syncNow();

  expect(listTexts(guest, 'dayPlan', TEST_TODAY, 'retroWell')).toEqual([
    'From the guest',
    'From the account',
  ]);
});

describe('text of format 1', () => {
  const createPlan = (retroWell, timestamp) =>
    createSyncRecord('dayPlan', TEST_TODAY, { date: TEST_TODAY, retroWell }, timestamp);

  test('is offered if a later edit replaced it unseen', () => {
    const [syncedTask] = backend.listRecords(uid);
    const format1Task = mergeRecords(
      syncedTask,
      createSyncRecord('task', taskId, { notes: 'Format 1' }, clock.getNow() + 1),
    );
    writeNotes(phoneA, 'From A');
    const [editedTask] = phoneA.manager.listPendingRecords();

    expect(listOtherVersions(mergeRecords(format1Task, editedTask))).toEqual([
      { field: 'notes', text: 'Format 1' },
    ]);
  });

  test('is offered if a guest brings it to an account', () => {
    const merged = mergeRecords(createPlan('Account', 2), detachBaseSlots(createPlan('Guest', 1)));

    expect(listOtherVersions(merged)).toEqual([{ field: 'retroWell', text: 'Guest' }]);
  });
});

test('a phone that was restored from a backup of another keeps that phone’s text', async () => {
  const storage = createFakeStorage(Object.fromEntries(phoneA.storage.values));
  const restoredPhone = createPhone({ clock, backend, storage });
  await restoredPhone.launch();
  await restoredPhone.manager.signIn(TEST_CREDENTIALS);
  updateTask(phoneA, taskId, { notes: 'Old phone' });
  advanceClock();
  updateTask(restoredPhone, taskId, { notes: 'New phone' });
  await syncPhones([phoneA, restoredPhone]);

  expect(phoneA.records.listOtherVersions('task', taskId)).toEqual([{ field: 'notes', text: 'Old phone' }]);
});
