import { DAY_MS } from '@/domain/dates/calendarDates';
import { getDayInterval, MINUTE_MS } from '@/domain/dates/wallClock';
import { endTimer } from '@/domain/timers/transitions';
import { draftsValue, getStepDraftTarget, saveDraft } from '@/repositories/drafts';
import { eraseLateTitleCopies } from '@/repositories/erasedTitles';
import { eraseDeletedItems, eraseExpiredText, listDeletedItems } from '@/repositories/recentlyDeleted';
import { deleteRoutine } from '@/repositories/routines';
import { deleteTask } from '@/repositories/tasks';
import { listTimeboxes } from '@/repositories/timeboxes';
import { startFocusSession, startRoutineRun, updateTimer } from '@/repositories/timers';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, disposePhones, isTextStored, syncPhones } from '@test/support/phones';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

let clock, backend, uid, phones, phone, otherPhone, taskId, timeboxId;

function runTimer(device) {
  clock.setNow(clock.getNow() + 20 * MINUTE_MS);
  updateTimer(device, endTimer);
}

function focusOn(device, target) {
  startFocusSession(device, {
    ...target,
    title: 'Secret',
    plan: { mode: 'single', minutes: 25 },
    blockEnabled: false,
  });
  runTimer(device);
}

function deleteForGood() {
  eraseDeletedItems(phone, listDeletedItems(phone.records));
}

async function isSecretOnServer() {
  await syncPhones(phones);
  return JSON.stringify(backend.listRecords(uid)).includes('Secret');
}

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phone, otherPhone] = phones;
  taskId = seedTask(phone, { title: 'Secret' });
  timeboxId = seedTimebox(phone, { taskId, time: '07:00' });
  phone.records.write([
    { operation: 'update', type: 'timebox', id: timeboxId, fields: { date: TEST_TODAY } },
  ]);
  focusOn(phone, { taskId });
  await syncPhones(phones);
  deleteTask(phone, taskId);
});
afterEach(disposePhones);

test('Delete for good leaves the title on no phone and not on the server', async () => {
  deleteForGood();
  expect(await isSecretOnServer()).toBe(false);
  expect(phones.map((device) => isTextStored(device, 'Secret'))).toEqual([false, false]);
});

test('the erase after 30 days leaves no title', async () => {
  eraseExpiredText(phone, clock.getNow() + 31 * DAY_MS);
  expect(await isSecretOnServer()).toBe(false);
});

test('a past timebox stays on the timeline under a neutral title', () => {
  deleteForGood();
  expect(listTimeboxes(phone.records, getDayInterval(TEST_TODAY, 'UTC'))).toMatchObject([
    { title: 'Deleted task' },
  ]);
});

test('Delete for good removes the drafts of the task, and no others', () => {
  for (const id of [taskId, 'other'])
    saveDraft(phone.localValues, getStepDraftTarget(id), { baseValues: {}, values: { text: 'Step' } });
  deleteForGood();
  expect(Object.values(phone.localValues.getValue(draftsValue))).toMatchObject([{ target: { id: 'other' } }]);
});

test('a session that started after its task was closed holds no title', async () => {
  focusOn(phone, { taskId });
  deleteForGood();
  expect(await isSecretOnServer()).toBe(false);
});

test('a session keeps its minutes', () => {
  deleteForGood();
  expect(phone.records.listAll('focusSession')).toMatchObject([{ actualMin: 20, title: null }]);
});

test('a past timebox that was removed after its task loses the title too', async () => {
  phone.records.write([{ operation: 'delete', type: 'timebox', id: timeboxId }]);
  deleteForGood();
  expect(await isSecretOnServer()).toBe(false);
});

test('the session of a removed timebox without a task loses its title after 30 days', async () => {
  const id = seedTimebox(phone, { title: 'Secret', time: '09:15' });
  focusOn(phone, { timeboxId: id });
  phone.records.write([{ operation: 'delete', type: 'timebox', id }]);
  eraseExpiredText(phone, clock.getNow() + 31 * DAY_MS);
  expect(await isSecretOnServer()).toBe(false);
});

test('the runs of an erased routine get a neutral name', () => {
  const id = seedRecord(phone, 'routine', createRoutineFields());
  startRoutineRun(phone, phone.records.getRecord('routine', id));
  runTimer(phone);
  deleteRoutine(phone, id);
  deleteForGood();
  expect(phone.records.listAll('routineRun')).toMatchObject([{ name: 'Deleted routine' }]);
});

test('the cleanup renames a run that another phone made before it pulled the erase', async () => {
  const id = seedRecord(phone, 'routine', createRoutineFields());
  await syncPhones(phones);
  clock.setNow(clock.getNow() + MINUTE_MS);
  deleteRoutine(phone, id);
  deleteForGood();
  startRoutineRun(otherPhone, otherPhone.records.getRecord('routine', id));
  runTimer(otherPhone);
  await syncPhones(phones);
  eraseLateTitleCopies(phone.records);
  expect(phone.records.listAll('routineRun')).toMatchObject([{ name: 'Deleted routine' }]);
});

describe.each([
  ['a session', () => focusOn(otherPhone, { taskId })],
  ['a delete', () => deleteTask(otherPhone, taskId)],
])('after %s on a phone that had not pulled the erase', (_, copyTitle) => {
  beforeEach(async () => {
    deleteForGood();
    clock.setNow(clock.getNow() + MINUTE_MS);
    copyTitle();
    await syncPhones(phones);
    eraseLateTitleCopies(phone.records);
  });

  test('the cleanup removes the copy of the title', async () => {
    expect(await isSecretOnServer()).toBe(false);
  });

  test('a second cleanup writes nothing', async () => {
    await syncPhones(phones);
    eraseLateTitleCopies(otherPhone.records);
    expect(otherPhone.getStatus().pendingCount).toBe(0);
  });
});
