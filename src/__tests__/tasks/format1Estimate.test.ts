import { getTaskTemplate } from '@/domain/recurrence/seriesTemplate';
import { formatLengthProgress } from '@/domain/tasks/taskLength';
import { listScheduleTasks } from '@/repositories/arrangements';
import { createTasks } from '@/repositories/taskCapture';
import { setTaskEstimate } from '@/repositories/tasks';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedRecord } from '@test/support/seeds';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

const getTask = (id) => phone.records.getRecord('task', id);
const formatLength = (id) => formatLengthProgress(getTask(id), 0);

function seedFormat1Task(fields) {
  const defaults = { title: 'Write', date: TEST_TODAY, order: 0, status: 'open', createdAt: TEST_NOW };
  return seedRecord(phone, 'task', { ...defaults, estimateMin: 30, ...fields });
}

test('the default estimate of format 1 is not shown as a length', () => {
  expect(formatLength(seedFormat1Task())).toBeNull();
});

test('any other estimate of format 1 is shown', () => {
  expect(formatLength(seedFormat1Task({ estimateMin: 45 }))).toBe('45 min');
});

test('AI arrange does not quote the default estimate of format 1', () => {
  seedFormat1Task();
  seedRecord(phone, 'focusSession', {
    taskId: seedFormat1Task({ status: 'done' }),
    title: 'Write',
    mode: 'single',
    state: 'completed',
    plannedMin: 60,
    actualMin: 60,
    startedAt: TEST_NOW - 3_600_000,
    endedAt: TEST_NOW,
    focusIntervals: [],
    blockEnabled: false,
    blockedAttempts: 0,
  });

  expect(listScheduleTasks(phone, TEST_TODAY, TEST_NOW)).toMatchObject([
    { durationMinutes: 60, typedMinutes: undefined },
  ]);
});

test('30 minutes that the user picks for a task of format 1 are shown', () => {
  const id = seedFormat1Task();
  setTaskEstimate(phone, getTask(id), 30);

  expect(formatLength(id)).toBe('30 min');
});

test('30 captured minutes are shown, also on the occurrences of a series', () => {
  const [{ id }] = createTasks(phone, [{ title: 'Run', estimateMin: 30 }], TEST_TODAY).addedTasks;

  expect([formatLength(id), formatLengthProgress(getTaskTemplate(getTask(id)), 0)]).toEqual([
    '30 min',
    '30 min',
  ]);
});
