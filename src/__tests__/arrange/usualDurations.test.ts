import { listScheduleTasks } from '@/repositories/arrangements';
import { addUsualDurations } from '@/repositories/usualDurations';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedSession } from '@test/support/proSeeds';
import { seedTask } from '@test/support/seeds';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

afterEach(disposePhones);

/** One session a day from 1 December, in the order of `durationsMinutes`. */
function seedSessions(title, durationsMinutes, fields) {
  durationsMinutes.forEach((actualMin, index) => {
    const day = String(index + 1).padStart(2, '0');
    seedSession(phone, `2026-12-${day}T09:00`, actualMin, { taskId: 'earlier', title, ...fields });
  });
}

function getDurationMinutes(title) {
  return addUsualDurations(phone.records, [{ title, estimateMin: 35 }])[0].durationMinutes;
}

test('a task without similar sessions takes its estimate', () => {
  seedSessions('Writer meeting', [90]);
  expect(getDurationMinutes('Write report')).toBe(35);
});

test('titles match by their first word, ignoring case', () => {
  seedSessions('WRITE essay', [50]);
  expect(getDurationMinutes('write report')).toBe(50);
});

test.each([
  [[100, 9, 20], 20],
  [[10, 40, 20, 170], 30],
])('the median of %j is %i', (durationsMinutes, expectedMinutes) => {
  seedSessions('Write', durationsMinutes);
  expect(getDurationMinutes('Write')).toBe(expectedMinutes);
});

test('only the last 10 sessions count', () => {
  seedSessions('Write', [180, 180, 180, 20, 20, 20, 20, 20, 60, 60, 60, 60, 60]);
  expect(getDurationMinutes('Write')).toBe(40);
});

test.each([
  ['an abandoned session', { state: 'abandoned' }],
  ['a session without a task', { taskId: null }],
])('%s does not count', (_name, fields) => {
  seedSessions('Write', [5], fields);
  expect(getDurationMinutes('Write')).toBe(35);
});

test('a task to schedule has its priority and its usual duration rounded up, and no notes', () => {
  seedSessions('Write', [50]);
  const id = seedTask(phone, { title: 'Write report', notes: 'Private', priority: 1, estimateMin: null });
  expect(listScheduleTasks(phone, TEST_TODAY, TEST_NOW)).toEqual([
    { id, title: 'Write report', priority: 1, durationMinutes: 60, dueInDays: null },
  ]);
});

test('tasks are ordered by priority, then by deadline', () => {
  seedTask(phone, { title: 'Undated' });
  seedTask(phone, { title: 'Due later', dueDate: '2027-01-20' });
  seedTask(phone, { title: 'Overdue', dueDate: '2027-01-11' });
  seedTask(phone, { title: 'Priority', priority: 1 });
  expect(listScheduleTasks(phone, TEST_TODAY, TEST_NOW)).toMatchObject([
    { title: 'Priority' },
    { title: 'Overdue', dueInDays: -1 },
    { title: 'Due later', dueInDays: 8 },
    { title: 'Undated' },
  ]);
});

test('a long task gets one sitting instead of its usual duration', () => {
  seedSessions('Write', [45]);
  seedTask(phone, { title: 'Write thesis', estimateMin: 600 });
  expect(listScheduleTasks(phone, TEST_TODAY, TEST_NOW)).toMatchObject([
    { durationMinutes: 120, typedMinutes: undefined },
  ]);
});
