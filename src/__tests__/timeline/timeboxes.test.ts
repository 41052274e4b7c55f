import { getDayInterval } from '@/domain/dates/wallClock';
import { deleteTask, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { createTaskWithTimebox, createTimebox, moveTimebox } from '@/repositories/timeboxEdits';
import {
  getTimeboxTitle,
  listTimeboxes as listIntervalTimeboxes,
  listTaskTimeboxes,
  listUnplacedTasks,
} from '@/repositories/timeboxes';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, createGuestPhone, disposePhones, syncPhones } from '@test/support/phones';
import { seedSession } from '@test/support/proSeeds';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { formatInterval, toInterval } from './fixtures';

const TOMORROW = '2027-01-13';

let phone;
let taskId;

beforeEach(async () => {
  phone = await createGuestPhone();
  taskId = seedTask(phone, { title: 'Report' });
});
afterEach(disposePhones);

const listTimeboxes = ({ records }, date = TEST_TODAY) =>
  listIntervalTimeboxes(records, getDayInterval(date, 'Europe/London'));
const listUnplacedTitles = () =>
  listUnplacedTasks(phone.records, TEST_TODAY, TEST_NOW).map(({ title }) => title);

test('a timebox that crosses midnight is listed on both days', () => {
  const id = seedTimebox(phone, { taskId, time: '23:30', durationMinutes: 60 });
  expect([...listTimeboxes(phone), ...listTimeboxes(phone, TOMORROW)].map((timebox) => timebox.id)).toEqual([
    id,
    id,
  ]);
});

test('a task with a future timebox is placed', () => {
  seedTimebox(phone, { taskId, time: '10:00' });
  expect(listUnplacedTitles()).toEqual([]);
});

test('a task whose only timebox has ended is unplaced again', () => {
  seedTimebox(phone, { taskId, time: '08:00' });
  expect(listUnplacedTitles()).toEqual(['Report']);
});

test('unplaced priorities come first', () => {
  seedTask(phone, { title: 'Slides', priority: 1 });
  expect(listUnplacedTitles()).toEqual(['Slides', 'Report']);
});

test('checking a task completes only the timeboxes of its own day', () => {
  seedTimebox(phone, { taskId, date: '2027-01-11', time: '10:00' });
  seedTimebox(phone, { taskId, time: '10:00' });
  setTaskStatus(phone, [taskId], 'done');
  expect(listTaskTimeboxes(phone.records, taskId).map(({ status }) => status)).toEqual(['planned', 'done']);
});

test('unchecking a task reopens its timeboxes', () => {
  seedTimebox(phone, { taskId, time: '10:00' });
  setTaskStatus(phone, [taskId], 'done');
  setTaskStatus(phone, [taskId], 'open');
  expect(listTimeboxes(phone)[0].status).toBe('planned');
});

test.each([
  ['moving', () => moveTasks(phone, [taskId], TOMORROW)],
  ['dropping', () => setTaskStatus(phone, [taskId], 'dropped')],
  ['deleting', () => deleteTask(phone, taskId)],
])('%s a task removes its future timeboxes and keeps the past ones', (_name, changeTask) => {
  seedTimebox(phone, { taskId, time: '08:00' });
  seedTimebox(phone, { taskId, time: '10:00' });
  changeTask();
  const descriptions = listTimeboxes(phone).map(
    (timebox) => `${getTimeboxTitle(phone.records, timebox)} ${formatInterval(timebox)}`,
  );
  expect(descriptions).toEqual(['Report 08:00-08:30']);
});

test.each([
  ['ends before it starts', '11:00-10:00'],
  ['is shorter than 15 minutes', '10:00-10:10'],
])('an interval that %s is rejected', (_name, times) => {
  const id = seedTimebox(phone, { taskId, time: '10:00' });
  expect(() => moveTimebox(phone, id, toInterval(times))).toThrow(
    'end must be 15 to 1440 minutes after start',
  );
});

test('a timebox with no task is fixed', () => {
  createTimebox(phone, { title: 'Lunch' }, toInterval('12:00-13:00'));
  expect(listTimeboxes(phone)).toMatchObject([{ title: 'Lunch', isFixed: true }]);
});

test('undoing a task added on the timeline removes the task and its timebox', () => {
  const undo = createTaskWithTimebox(phone, 'Call', TEST_TODAY, toInterval('12:00-12:30'));
  undo();
  expect(listUnplacedTitles()).toEqual(['Report']);
  expect(listTimeboxes(phone)).toEqual([]);
});

describe('on two phones', () => {
  test('a timebox that one adds is hidden when the other deleted its task', async () => {
    const { phones } = await createAccountPhones(2);
    const sharedTaskId = seedTask(phones[0], { title: 'Report' });
    await syncPhones(phones);
    deleteTask(phones[0], sharedTaskId);
    createTimebox(phones[1], { taskId: sharedTaskId }, toInterval('12:00-13:00'));
    await syncPhones(phones);
    expect(phones.map((syncedPhone) => listTimeboxes(syncedPhone))).toEqual([[], []]);
  });

  test('a move and a later resize merge into the later interval', async () => {
    const { phones, clock } = await createAccountPhones(2);
    const id = seedTimebox(phones[0], { title: 'Lunch', time: '12:00' });
    await syncPhones(phones);
    moveTimebox(phones[0], id, toInterval('15:00-15:30'));
    clock.setNow(TEST_NOW + 60_000);
    moveTimebox(phones[1], id, toInterval('12:00-13:00'));
    await syncPhones(phones);
    expect(phones.flatMap((syncedPhone) => listTimeboxes(syncedPhone).map(formatInterval))).toEqual([
      '12:00-13:00',
      '12:00-13:00',
    ]);
  });
});

test('moving a task keeps its current timebox once that has a session', () => {
  const timeboxId = seedTimebox(phone, { taskId, time: '08:30', durationMinutes: 120 });
  seedSession(phone, '2027-01-12T08:30:00Z', 25, { taskId, timeboxId });
  moveTasks(phone, [taskId], TOMORROW);
  expect(listTimeboxes(phone)).toMatchObject([{ id: timeboxId }]);
});

test('unchecking a task leaves a timebox done if its session completed', () => {
  const timeboxId = seedTimebox(phone, { taskId, time: '08:00', status: 'done' });
  seedSession(phone, '2027-01-12T08:00:00Z', 30, { taskId, timeboxId });
  setTaskStatus(phone, [taskId], 'done');
  setTaskStatus(phone, [taskId], 'open');
  expect(listTimeboxes(phone)).toMatchObject([{ status: 'done' }]);
});
