import { moveTasks, setTaskStatus } from '@/repositories/tasks';
import { createTimebox, removeTimebox } from '@/repositories/timeboxEdits';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, disposePhones, syncPhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

import { toInstant, toInterval } from './fixtures';
import { describeTimeboxes, listEntries } from './timeboxSupport';

let phones;
let clock;
let taskId;

beforeEach(async () => {
  ({ phones, clock } = await createAccountPhones(2));
  taskId = seedTask(phones[0], { title: 'Report' });
  await syncPhones(phones);
});
afterEach(disposePhones);

function placeTask(phone, times) {
  clock.setNow(clock.getNow() + 1000);
  createTimebox(phone, { taskId }, toInterval(times));
}

async function expectSyncedTimeboxes(expected) {
  await syncPhones(phones);
  expect(phones.map((phone) => describeTimeboxes(phone))).toEqual([expected, expected]);
}

test('two phones that place one task end with the later placement', async () => {
  placeTask(phones[0], '10:00-10:30');
  placeTask(phones[1], '14:00-14:30');
  await expectSyncedTimeboxes(['14:00-14:30 planned']);
});

test('a second sitting that is added on purpose stays', async () => {
  placeTask(phones[0], '10:00-10:30');
  await syncPhones(phones);
  placeTask(phones[1], '14:00-14:30');
  await expectSyncedTimeboxes(['10:00-10:30 planned', '14:00-14:30 planned']);
});

test('a task is placed again after its timebox was removed', async () => {
  placeTask(phones[0], '10:00-10:30');
  removeTimebox(phones[0], listEntries(phones[0])[0].id);
  await syncPhones(phones);
  placeTask(phones[1], '14:00-14:30');
  await expectSyncedTimeboxes(['14:00-14:30 planned']);
});

test.each([
  ['moves to Later', () => moveTasks(phones[0], [taskId], null)],
  ['drops', () => setTaskStatus(phones[0], [taskId], 'dropped')],
])('a task that one phone %s while the other places it has no timebox', async (_name, changeTask) => {
  changeTask();
  placeTask(phones[1], '14:00-14:30');
  await expectSyncedTimeboxes([]);
});

test('the discarded timebox does not appear once its time has passed', async () => {
  moveTasks(phones[0], [taskId], null);
  placeTask(phones[1], '14:00-14:30');
  clock.setNow(toInstant('15:00'));
  await expectSyncedTimeboxes([]);
});

test('the discarded timebox does not return with its task', async () => {
  moveTasks(phones[0], [taskId], null);
  placeTask(phones[1], '14:00-14:30');
  await syncPhones(phones);
  moveTasks(phones[0], [taskId], TEST_TODAY);
  await expectSyncedTimeboxes([]);
});
