import { parseCapture } from '@/domain/capture/parseCapture';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { formatDeadlineAndLength } from '@/domain/tasks/deadlines';
import { listScheduleTasks } from '@/repositories/arrangements';
import { createTasks } from '@/repositories/taskCapture';
import { listDueTasks } from '@/repositories/taskDeadlines';
import { setTaskEstimate } from '@/repositories/tasks';
import { setTaskTime } from '@/repositories/taskTime';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedSession } from '@test/support/proSeeds';
import { seedTask } from '@test/support/seeds';

const TOMORROW = '2027-01-13';

let phone;
beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

function seedEssay(fields, focusedMinutes = 0) {
  const taskId = seedTask(phone, { title: 'Essay', ...fields });
  if (focusedMinutes > 0)
    seedSession(phone, '2027-01-10T08:00', focusedMinutes, { taskId, title: 'Essay', plannedMin: 120 });
  return phone.records.getRecord('task', taskId);
}

const listTimeboxMinutes = () => phone.records.listAll('timebox').map(getDurationMinutes);

test.each([
  [{ dueDate: '2027-01-18', estimateMin: 600 }, 120, 'Due in 6 days · 2h of 10h'],
  [{ dueDate: TEST_TODAY, estimateMin: 600 }, 0, 'Due today · 10h'],
  [{ dueDate: TOMORROW, estimateMin: 45 }, 20, 'Due tomorrow · 45 min'],
  [{ dueDate: '2027-02-12' }, 0, 'Due Fri 12 Feb'],
  [{ dueDate: '2027-01-11' }, 0, 'Was due yesterday'],
  [{ dueDate: '2026-12-30' }, 0, 'Was due 30 Dec 2026'],
  [{ dueDate: '2027-01-11', status: 'done' }, 0, null],
])('%j with %i focused minutes reads %j', (fields, focusedMinutes, expected) => {
  expect(formatDeadlineAndLength({ status: 'open', ...fields }, focusedMinutes, TEST_TODAY)).toBe(expected);
});

describe('the offer', () => {
  test.each([
    ['in Later, due in 3 days', { date: null, dueDate: '2027-01-15' }, 1],
    ['in Later, due in 4 days', { date: null, dueDate: '2027-01-16' }, 0],
    ['on a future day', { date: '2027-02-01', dueDate: '2027-01-14' }, 1],
    ['on a past day, with a passed deadline', { date: '2027-01-04', dueDate: '2027-01-08' }, 1],
    ['already in the plan', { dueDate: TOMORROW }, 0],
    ['that is done', { date: null, dueDate: TOMORROW, status: 'done' }, 0],
    ['with 10 hours left, due in 7 days', { date: null, dueDate: '2027-01-19', estimateMin: 600 }, 1],
    ['with 10 hours left, due in 8 days', { date: null, dueDate: '2027-01-20', estimateMin: 600 }, 0],
  ])('a task %s', (_description, fields, expectedCount) => {
    seedEssay(fields);
    expect(listDueTasks(phone.records, TEST_TODAY, TEST_TODAY)).toHaveLength(expectedCount);
  });

  test('focused minutes postpone it', () => {
    seedEssay({ date: null, dueDate: '2027-01-19', estimateMin: 600 }, 120);
    expect(listDueTasks(phone.records, TEST_TODAY, TEST_TODAY)).toEqual([]);
  });

  test.each([
    ['is still planned for today', { dueDate: '2027-01-14' }],
    ['is due today', { date: null, dueDate: TEST_TODAY }],
  ])('the plan for tomorrow leaves out a task that %s', (_description, fields) => {
    seedEssay(fields);
    expect(listDueTasks(phone.records, TOMORROW, TEST_TODAY)).toEqual([]);
  });
});

describe('sittings', () => {
  test.each([
    [180, 0, 180],
    [600, 0, 120],
    [240, 180, 60],
  ])('a task of %i minutes with %i focused takes %i', (estimateMin, focusedMinutes, expectedMinutes) => {
    setTaskTime(phone, seedEssay({ estimateMin }, focusedMinutes), '15:00');
    expect(listTimeboxMinutes()).toEqual([expectedMinutes]);
  });

  test('arranging asks for one sitting, whatever the usual duration is', () => {
    seedEssay({ estimateMin: 600 }, 25);
    expect(listScheduleTasks(phone, TEST_TODAY, TEST_NOW)).toMatchObject([{ durationMinutes: 120 }]);
  });

  test.each([
    ['Essay at 3pm 10h', 120],
    ['09:00-17:00 Workshop', 480],
  ])('capturing %j places %i minutes', (text, expectedMinutes) => {
    createTasks(phone, parseCapture(text, { today: TEST_TODAY }).drafts, TEST_TODAY);
    expect(listTimeboxMinutes()).toEqual([expectedMinutes]);
  });

  test('a long estimate resizes the timebox to one sitting', () => {
    const task = seedEssay();
    setTaskTime(phone, task, '15:00');
    setTaskEstimate(phone, task, 600);
    expect(listTimeboxMinutes()).toEqual([120]);
  });
});

test('capture stores a deadline, a label and steps', () => {
  createTasks(phone, [{ title: 'Essay', dueDate: TOMORROW, label: 'uni', steps: ['Read', 'Write'] }], null);
  expect(phone.records.listAll('task')).toMatchObject([
    { dueDate: TOMORROW, label: 'uni', steps: [{ title: 'Read' }, { title: 'Write' }] },
  ]);
});
