import { mergeRecords } from '@/contracts/mergeRecords';
import { createSyncRecord } from '@/contracts/syncRecord';
import { serializeSegment } from '@/storage/segments/segmentFormat';
import { createFakeBackend } from '@test/fakes/createFakeBackend';
import { createFakeClock, TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  createPhone,
  disposePhones,
  syncPhones,
  TEST_CREDENTIALS,
  updateTask,
  waitForHistory,
} from '@test/support/phones';

const CREATED_AT = TEST_NOW - 9000;
const SYNCED_AT = TEST_NOW - 5000;
const task = createSyncRecord(
  'task',
  'task',
  { title: 'Report', notes: 'Original', date: TEST_TODAY, order: 0, status: 'open', createdAt: 1 },
  CREATED_AT,
);

let clock, backend, user;

beforeEach(() => {
  clock = createFakeClock();
  backend = createFakeBackend({ clock });
  user = backend.createUser(TEST_CREDENTIALS);
  backend.storeRecords(user.uid, [task]);
});
afterEach(disposePhones);

/** A write of format 1, which fills no slot. */
function setNotes(notes, updatedAt) {
  return {
    ...task,
    updatedAt,
    fields: { ...task.fields, notes },
    fieldUpdatedAt: { ...task.fieldUpdatedAt, notes: updatedAt },
  };
}

/** Launches offline on format 1 storage that last synced at SYNCED_AT and holds `record` unsynced. */
async function upgradePhone(record, { lastPulledAt = CREATED_AT, cursor = 1, hasSyncState = true } = {}) {
  const name = `tidebox/user-${user.uid}/namespace`;
  const storage = createFakeStorage({
    'tidebox-registry': JSON.stringify({
      formatVersion: 1,
      session: { user },
      guestTarget: null,
      namespacesByOwner: { [`user-${user.uid}`]: name },
    }),
    [`${name}/manifest`]: JSON.stringify({ dated: 1, later: 0, undated: 0 }),
    [`${name}/segment/dated-0`]: serializeSegment([{ record, isDirty: true, lastPulledAt }]),
    [`${name}/sync`]: JSON.stringify({
      dataEpoch: 0,
      cursor,
      serverTimeOffsetMs: 0,
      lastSyncedAt: SYNCED_AT,
      entitlement: null,
      hasDamagedData: false,
    }),
  });
  if (!hasSyncState) await storage.multiRemove([`${name}/sync`]);
  const phone = createPhone({ clock, backend, storage });
  await phone.auth.signIn(TEST_CREDENTIALS);
  phone.connectivity.setOnline(false);
  await phone.launch();
  await waitForHistory(phone);
  return phone;
}

/** `expectedTexts` are the visible text, then the other versions. */
async function expectTextsAfterSync(phones, { type, id }, field, expectedTexts) {
  phones.forEach((phone) => phone.connectivity.setOnline(true));
  await syncPhones(phones);
  for (const { records } of phones) {
    const otherTexts = records.listOtherVersions(type, id).map(({ text }) => text);
    expect([records.getRecord(type, id)[field], ...otherTexts]).toEqual(expectedTexts);
  }
}

test('two unsynced edits of one field are both kept', async () => {
  const phones = [
    await upgradePhone(setNotes('Earlier', SYNCED_AT + 1)),
    await upgradePhone(setNotes('Later', SYNCED_AT + 2)),
  ];

  await expectTextsAfterSync(phones, task, 'notes', ['Later', 'Earlier']);
});

test.each([
  ['earlier', SYNCED_AT + 1, ['Synced', 'Unsynced']],
  ['later', SYNCED_AT + 3, ['Unsynced', 'Synced']],
])('an unsynced edit that is %s than a synced one keeps both', async (_order, updatedAt, expectedTexts) => {
  backend.storeRecords(user.uid, [setNotes('Synced', SYNCED_AT + 2)]);
  const phone = await upgradePhone(setNotes('Unsynced', updatedAt));

  await expectTextsAfterSync([phone], task, 'notes', expectedTexts);
});

test('an edit between the upgrade and the first sync keeps the unseen text', async () => {
  backend.storeRecords(user.uid, [setNotes('Unseen', SYNCED_AT + 1)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT + 2));
  updateTask(phone, task.id, { notes: 'Rewritten' });

  await expectTextsAfterSync([phone], task, 'notes', ['Rewritten', 'Unseen']);
});

test('an edit does not offer the synced text that it replaced', async () => {
  backend.storeRecords(user.uid, [setNotes('Seen', SYNCED_AT - 1)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT + 1), { cursor: 2 });

  await expectTextsAfterSync([phone], task, 'notes', ['Unsynced']);
});

test('a repeated push does not offer the synced text that it replaced', async () => {
  backend.storeRecords(user.uid, [setNotes('Seen', SYNCED_AT - 1)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT + 1), { cursor: 2 });
  backend.dropNextResponse('pushChanges');

  await expectTextsAfterSync([phone, phone], task, 'notes', ['Unsynced']);
});

test('an edit does not offer the original text of a task that another phone has checked', async () => {
  backend.storeRecords(user.uid, [createSyncRecord('task', 'task', { status: 'done' }, SYNCED_AT + 2)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT + 1));

  await expectTextsAfterSync([phone], task, 'notes', ['Unsynced']);
});

test('text that was written before the last sync and pushed after it is kept', async () => {
  backend.storeRecords(user.uid, [setNotes('Unseen', SYNCED_AT - 1)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT + 1));

  await expectTextsAfterSync([phone], task, 'notes', ['Unsynced', 'Unseen']);
});

test('an edit that was made during the last sync is kept', async () => {
  backend.storeRecords(user.uid, [setNotes('Synced', SYNCED_AT + 1)]);
  const phone = await upgradePhone(setNotes('Unsynced', SYNCED_AT - 1));

  await expectTextsAfterSync([phone], task, 'notes', ['Synced', 'Unsynced']);
});

test('two unsynced reflections of one day are both kept', async () => {
  const [earlierPlan, laterPlan] = ['Earlier', 'Later'].map((retroWell, index) =>
    createSyncRecord('dayPlan', TEST_TODAY, { date: TEST_TODAY, retroWell }, SYNCED_AT + 1 + index),
  );
  const phones = [
    await upgradePhone(earlierPlan, { lastPulledAt: null }),
    await upgradePhone(laterPlan, { lastPulledAt: null }),
  ];

  await expectTextsAfterSync(phones, laterPlan, 'retroWell', ['Later', 'Earlier']);
});

test('the reflections of two phones that never synced in format 1 are both kept', async () => {
  const [earlierPlan, laterPlan] = ['Earlier', 'Later'].map((retroWell, index) =>
    createSyncRecord('dayPlan', TEST_TODAY, { date: TEST_TODAY, retroWell }, CREATED_AT + index),
  );
  const phones = [
    await upgradePhone(earlierPlan, { lastPulledAt: null, hasSyncState: false }),
    await upgradePhone(laterPlan, { lastPulledAt: null, hasSyncState: false }),
  ];

  await expectTextsAfterSync(phones, laterPlan, 'retroWell', ['Later', 'Earlier']);
});

test('a reflection that is older than this phone’s day plan and was pushed after its last sync is kept', async () => {
  const createPlan = (fields, updatedAt) => createSyncRecord('dayPlan', TEST_TODAY, fields, updatedAt);
  const plan = createPlan({ date: TEST_TODAY }, CREATED_AT);
  backend.storeRecords(user.uid, [plan]);
  backend.storeRecords(user.uid, [createPlan({ date: TEST_TODAY, retroWell: 'Unseen' }, CREATED_AT - 1)]);
  const editedPlan = mergeRecords(plan, createPlan({ retroWell: 'Unsynced' }, SYNCED_AT + 1));
  const phone = await upgradePhone(editedPlan, { cursor: 2 });

  await expectTextsAfterSync([phone], plan, 'retroWell', ['Unsynced', 'Unseen']);
});

describe('the step arrays of a routine', () => {
  const TEA = { id: 'tea', title: 'Tea', minutes: 5 };
  const routine = createSyncRecord(
    'routine',
    'routine',
    { name: 'Morning', isReminderOn: false, days: [], steps: [TEA], createdAt: 1 },
    CREATED_AT,
  );

  function addStep(title, updatedAt) {
    return {
      ...routine,
      updatedAt,
      fields: { ...routine.fields, steps: [TEA, { id: title, title, minutes: 10 }] },
      fieldUpdatedAt: { ...routine.fieldUpdatedAt, steps: updatedAt },
    };
  }

  test.each([
    ['earlier', SYNCED_AT + 1, 'Walk', 'Tea, 5 min\nStretch, 10 min'],
    ['later', SYNCED_AT + 3, 'Stretch', 'Tea, 5 min\nWalk, 10 min'],
  ])('are both kept if the unsynced one is %s', async (_order, updatedAt, visibleTitle, otherText) => {
    const syncedRoutine = addStep('Walk', SYNCED_AT + 2);
    backend.storeRecords(user.uid, [syncedRoutine]);
    const phone = await upgradePhone(addStep('Stretch', updatedAt));

    const visibleSteps = [TEA, expect.objectContaining({ title: visibleTitle })];
    await expectTextsAfterSync([phone], routine, 'steps', [visibleSteps, otherText]);
  });

  test('offer nothing if only one phone changed them', async () => {
    backend.storeRecords(user.uid, [routine]);
    const editedRoutine = addStep('Stretch', SYNCED_AT + 1);
    const phone = await upgradePhone(editedRoutine);

    await expectTextsAfterSync([phone], routine, 'steps', [editedRoutine.fields.steps]);
  });
});
