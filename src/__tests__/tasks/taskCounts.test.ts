import { listDates } from '@/domain/dates/calendarDates';
import { formatProgress } from '@/domain/tasks/progress';
import { closeDay } from '@/repositories/reflections';
import { getDayCounts, getPeriodCounts } from '@/repositories/taskCounts';
import { carryOverTasks, deleteTask, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, createGuestPhone, disposePhones, syncPhones } from '@test/support/phones';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

const YESTERDAY = '2027-01-11';
const TOMORROW = '2027-01-13';
const THIS_WEEK = listDates(YESTERDAY, 7);

let phone;
beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

function seedTasks(taskCount, fields = {}, context = phone) {
  return Array.from({ length: taskCount }, () => seedTask(context, { title: 'Task', ...fields }));
}

const readDay = (date = TEST_TODAY, { records } = phone) => formatProgress(getDayCounts(records, date));
const readPeriod = (dates) => formatProgress(getPeriodCounts(phone.records, dates));

describe('a day', () => {
  test('counts the tasks that are added after a carry-over', () => {
    seedTasks(2, { status: 'done' });
    carryOverTasks(phone, seedTasks(2), TOMORROW);
    setTaskStatus(phone, seedTasks(2), 'done');
    expect(readDay()).toBe('4 of 6 done');
  });

  test.each([
    ['drop', 'carry'],
    ['carry', 'drop'],
  ])('has the same count after a %s and then a %s', (...actionNames) => {
    const [droppedId, carriedId] = seedTasks(3);
    const actions = {
      drop: () => setTaskStatus(phone, [droppedId], 'dropped'),
      carry: () => carryOverTasks(phone, [carriedId], TOMORROW),
    };
    actionNames.forEach((name) => actions[name]());
    expect(readDay()).toBe('0 of 2 done, 1 dropped');
  });

  test('does not count a carried task as done when it is finished on another day', () => {
    const taskIds = seedTasks(1, { date: YESTERDAY });
    moveTasks(phone, taskIds, TEST_TODAY);
    setTaskStatus(phone, taskIds, 'done');
    expect(readDay(YESTERDAY)).toBe('0 of 1 done');
  });

  test('does not count a deleted task, even one that was carried from it', () => {
    const [taskId] = seedTasks(2);
    carryOverTasks(phone, [taskId], TOMORROW);
    deleteTask(phone, taskId);
    expect(readDay()).toBe('0 of 1 done');
  });

  test('follows a reopened task after it is closed', async () => {
    const taskIds = seedTasks(1, { status: 'done' });
    await closeDay(phone, TEST_TODAY);
    setTaskStatus(phone, taskIds, 'open');
    expect(readDay()).toBe('0 of 1 done');
  });

  test('counts 3 tasks after two offline phones each carry one of them', async () => {
    const { phones } = await createAccountPhones(2);
    const taskIds = seedTasks(3, {}, phones[0]);
    await syncPhones(phones);
    phones.forEach((accountPhone, index) => carryOverTasks(accountPhone, [taskIds[index]], TOMORROW));
    await syncPhones(phones);
    expect(phones.map((accountPhone) => readDay(TEST_TODAY, accountPhone))).toEqual([
      '0 of 3 done',
      '0 of 3 done',
    ]);
  });
});

describe('a task that the task sheet moves to tomorrow', () => {
  let taskId;
  beforeEach(() => {
    [taskId] = seedTasks(1);
  });
  const moveInSheet = () => moveTasks(phone, [taskId], TOMORROW);

  test('counts today if its timebox was missed', () => {
    seedTimebox(phone, { taskId, time: '07:00' });
    moveInSheet();
    expect(readDay()).toBe('0 of 1 done');
  });

  test('counts today if the day is closed', async () => {
    await closeDay(phone, TEST_TODAY);
    moveInSheet();
    expect(readDay()).toBe('0 of 1 done');
  });

  test('leaves the count if its timebox has not begun', () => {
    seedTimebox(phone, { taskId, time: '16:00' });
    moveInSheet();
    expect(readDay()).toBeNull();
  });

  test('leaves the count if its missed timebox was on an earlier day', () => {
    seedTimebox(phone, { taskId, date: YESTERDAY, time: '07:00' });
    moveInSheet();
    expect(readDay()).toBeNull();
  });
});

describe('a period', () => {
  test('is complete when a task is carried to Later, then to Tuesday, and finished', () => {
    const taskIds = seedTasks(1, { date: YESTERDAY });
    carryOverTasks(phone, taskIds, null);
    moveTasks(phone, taskIds, TEST_TODAY);
    setTaskStatus(phone, taskIds, 'done');
    expect(readPeriod(THIS_WEEK)).toBe('1 of 1 done');
  });

  test('is complete when a task is carried to Later and finished there', () => {
    const taskIds = seedTasks(1, { date: YESTERDAY });
    carryOverTasks(phone, taskIds, null);
    setTaskStatus(phone, taskIds, 'done');
    expect([readDay(YESTERDAY), readDay(), readPeriod(THIS_WEEK)]).toEqual([
      '0 of 1 done',
      '1 of 1 done',
      '1 of 1 done',
    ]);
  });

  test('counts a task once that is carried from Friday to Tuesday', () => {
    carryOverTasks(phone, seedTasks(1, { date: '2027-01-08' }), TEST_TODAY);
    expect(readPeriod(listDates('2027-01-06', 7))).toBe('0 of 1 done');
  });
});

describe('counts that storage format 1 froze', () => {
  const seedFrozenCounts = (counts) =>
    seedRecord(phone, 'dayPlan', { id: YESTERDAY, date: YESTERDAY, ...counts });

  test('are kept for tasks that have left the day', () => {
    seedFrozenCounts({ plannedCount: 4, doneCount: 3 });
    seedTasks(2, { date: YESTERDAY, status: 'done' });
    expect(readDay(YESTERDAY)).toBe('3 of 4 done');
  });

  test('are kept when one more task is carried', () => {
    seedFrozenCounts({ plannedCount: 3, doneCount: 0 });
    carryOverTasks(phone, seedTasks(1, { date: YESTERDAY }), TEST_TODAY);
    expect(readDay(YESTERDAY)).toBe('0 of 3 done');
  });

  test('do not count a reopened task as done', () => {
    seedFrozenCounts({ plannedCount: 1, doneCount: 1 });
    seedTasks(1, { date: YESTERDAY });
    expect(readDay(YESTERDAY)).toBe('0 of 1 done');
  });

  test('count a task once in the week within which it was carried', () => {
    seedFrozenCounts({ plannedCount: 2, doneCount: 0, carriedInWeekCount: 1 });
    seedTasks(1, { status: 'done' });
    expect(readPeriod(THIS_WEEK)).toBe('1 of 2 done');
  });
});
