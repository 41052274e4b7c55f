import { SETTINGS_ID } from '@/contracts/defaultSettings';
import { HOUR_MS } from '@/domain/dates/wallClock';
import { createFakeClock, TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createAccountPhones,
  createPhone,
  TEST_CREDENTIALS,
  deleteTask,
  disposePhones,
  listTaskTitles,
  relaunchPhone,
  syncPhones,
  updateTask,
} from '@test/support/phones';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

let clock, backend, uid, phones, phoneA, phoneB, taskId;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phoneA, phoneB] = phones;
  taskId = seedTask(phoneA, { title: 'Write report', notes: 'Two pages' });
  await syncPhones(phones);
  advanceClock();
});
afterEach(disposePhones);

function advanceClock() {
  clock.setNow(clock.getNow() + 1000);
}

function expectOnBothPhones(type, id, fields) {
  phones.forEach((phone) => expect(phone.records.getRecord(type, id)).toMatchObject(fields));
}

test('an out-of-date phone that launches and syncs does not reopen a completed task', async () => {
  updateTask(phoneA, taskId, { status: 'done' });
  await phoneA.syncNow();
  advanceClock();
  await relaunchPhone(phoneB);
  await syncPhones(phones);

  expectOnBothPhones('task', taskId, { status: 'done' });
});

test('an empty install receives the tasks and settings and overwrites nothing', async () => {
  seedRecord(phoneA, 'settings', { id: SETTINGS_ID, defaultFocusMin: 50 });
  await phoneA.syncNow();
  const serverRecords = backend.listRecords(uid);

  const newPhone = createPhone({ clock, backend });
  await newPhone.launch();
  await newPhone.manager.signIn(TEST_CREDENTIALS);
  await newPhone.syncNow();

  expect(listTaskTitles(newPhone)).toEqual(['Write report']);
  expect(newPhone.records.getRecord('settings', SETTINGS_ID).defaultFocusMin).toBe(50);
  expect(backend.listRecords(uid)).toEqual(serverRecords);
});

test('a rename on one phone and a check on another both survive', async () => {
  updateTask(phoneA, taskId, { title: 'Send report' });
  updateTask(phoneB, taskId, { status: 'done' });
  await syncPhones(phones);

  expectOnBothPhones('task', taskId, { title: 'Send report', status: 'done' });
});

test('the later edit of one field wins, whichever phone syncs last', async () => {
  updateTask(phoneB, taskId, { title: 'Earlier' });
  advanceClock();
  updateTask(phoneA, taskId, { title: 'Later' });
  await syncPhones(phones);

  expectOnBothPhones('task', taskId, { title: 'Later' });
});

test('a rename during the push of that task reaches the server', async () => {
  const pushChanges = backend.registerFunction('pushChanges', (...args) => {
    updateTask(phoneA, taskId, { title: 'Renamed in flight' });
    return pushChanges(...args);
  });
  updateTask(phoneA, taskId, { status: 'done' });
  await syncPhones(phones);

  expect(backend.listRecords(uid)[0].fields.title).toBe('Renamed in flight');
});

test('a pulled change merges into a record that was edited during the pull', async () => {
  updateTask(phoneB, taskId, { status: 'done' });
  await phoneB.syncNow();
  const pullChanges = backend.registerFunction('pullChanges', (...args) => {
    updateTask(phoneA, taskId, { title: 'Edited during the pull' });
    return pullChanges(...args);
  });
  await phoneA.syncNow();

  expect(phoneA.records.getRecord('task', taskId)).toMatchObject({
    title: 'Edited during the pull',
    status: 'done',
  });
  expect(phoneA.records.isDirty('task', taskId)).toBe(true);
});

test('a later reorder does not resurrect a deleted task', async () => {
  deleteTask(phoneA, taskId);
  await phoneA.syncNow();
  advanceClock();
  updateTask(phoneB, taskId, { order: 7 });
  await syncPhones(phones);

  expect(phones.map(listTaskTitles)).toEqual([[], []]);
});

test('the server keeps an erased task as a tombstone without the text', async () => {
  phoneA.records.write([{ operation: 'erase', type: 'task', id: taskId }]);
  await phoneA.syncNow();

  expect(backend.listRecords(uid)[0].fields).toMatchObject({ deleted: true, title: null, notes: null });
});

test('undo restores a task and its text after the delete has synced', async () => {
  const undo = deleteTask(phoneA, taskId);
  await syncPhones(phones);
  undo();
  await syncPhones(phones);

  expectOnBothPhones('task', taskId, { title: 'Write report', notes: 'Two pages' });
});

test('carrying over the same task and ticking the same habit gives one task and one check', async () => {
  for (const phone of phones) {
    updateTask(phone, taskId, { date: '2027-01-13' });
    seedRecord(phone, 'habitCheck', {
      id: `read_${TEST_TODAY}`,
      habitId: 'read',
      date: TEST_TODAY,
      checked: true,
    });
  }
  await syncPhones(phones);

  for (const { records } of phones) {
    expect(records.listByDate('task', '2027-01-13')).toHaveLength(1);
    expect(records.listByDate('habitCheck', TEST_TODAY)).toHaveLength(1);
  }
});

test('cleared notes stay cleared after a pull', async () => {
  updateTask(phoneA, taskId, { notes: null });
  await syncPhones(phones);

  expectOnBothPhones('task', taskId, { notes: null });
});

test('a new day plan does not erase the reflection from another phone', async () => {
  seedRecord(phoneA, 'dayPlan', { id: TEST_TODAY, date: TEST_TODAY, retroWell: 'Finished early' });
  advanceClock();
  seedRecord(phoneB, 'dayPlan', { id: TEST_TODAY, date: TEST_TODAY, stepReached: 'done', retroWell: null });
  await syncPhones(phones);

  expectOnBothPhones('dayPlan', TEST_TODAY, { retroWell: 'Finished early', stepReached: 'done' });
});

test('a move and a resize of one timebox never mix', async () => {
  const id = seedTimebox(phoneA, { title: 'Lunch', time: '12:00', durationMinutes: 60 });
  await syncPhones(phones);
  const { start, end } = phoneA.records.getRecord('timebox', id);

  const movedInterval = { start: start + 3 * HOUR_MS, end: end + 3 * HOUR_MS };
  phoneA.records.write([{ operation: 'update', type: 'timebox', id, fields: movedInterval }]);
  advanceClock();
  phoneB.records.write([{ operation: 'update', type: 'timebox', id, fields: { end: end + HOUR_MS } }]);
  await syncPhones(phones);

  expectOnBothPhones('timebox', id, { start, end: end + HOUR_MS });
});

test('a phone whose clock is a day ahead does not win over a later edit', async () => {
  const skewedPhone = createPhone({ backend, clock: createFakeClock({ now: TEST_NOW + 24 * HOUR_MS }) });
  await skewedPhone.launch();
  await skewedPhone.manager.signIn(TEST_CREDENTIALS);
  await skewedPhone.syncNow();

  updateTask(skewedPhone, taskId, { title: 'Earlier' });
  advanceClock();
  updateTask(phoneA, taskId, { title: 'Later' });
  await syncPhones([skewedPhone, ...phones]);

  expect(listTaskTitles(skewedPhone)).toEqual(['Later']);
});
