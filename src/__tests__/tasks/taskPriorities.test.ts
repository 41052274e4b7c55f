import { listPriorityTasks } from '@/domain/tasks/priorities';
import { listDeletedItems, restoreDeletedItem } from '@/repositories/recentlyDeleted';
import { toggleStar } from '@/repositories/taskRanking';
import { carryOverTasks, deleteTask, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { restoreOpenedTask } from '@/repositories/taskText';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const YESTERDAY = '2027-01-11';

let phone;
beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

/** Each task's id is its title. */
function seedTasks(priorityById, date = TEST_TODAY) {
  Object.entries(priorityById).forEach(([id, priority], index) =>
    seedTask(phone, { id, title: id, priority, date, createdAt: TEST_NOW + index }),
  );
}

const toggleStarById = (id) => toggleStar(phone, phone.records.getRecord('task', id));
const listStarredIds = (date = TEST_TODAY) =>
  listPriorityTasks(phone.records.listByDate('task', date)).map(({ id }) => id);

describe('a carry-over', () => {
  test('keeps the ranking, whatever the list order', () => {
    seedTasks({ third: 3, second: 2, first: 1 }, YESTERDAY);
    carryOverTasks(phone, ['third', 'second', 'first'], TEST_TODAY);
    expect(listStarredIds()).toEqual(['first', 'second', 'third']);
  });

  test('gives the only free star to the top priority of the latest day', () => {
    seedTasks({ a: 1, b: 2 });
    seedTasks({ older: 1 }, '2027-01-08');
    seedTasks({ second: 3, first: 2 }, YESTERDAY);
    carryOverTasks(phone, ['older', 'second', 'first'], TEST_TODAY);
    expect(listStarredIds()).toEqual(['a', 'b', 'first']);
  });
});

describe.each([
  ['an unstar', toggleStarById],
  ['a delete', (id) => deleteTask(phone, id)],
  ['a drop', (id) => setTaskStatus(phone, [id], 'dropped')],
  ['a move', (id) => moveTasks(phone, [id], null)],
])('Undo of %s', (_name, changeTask) => {
  test('restores the rank', () => {
    seedTasks({ a: 1, b: 2, c: 3 });
    const undo = changeTask('b');
    expect(undo()).toEqual([]);
    expect(listStarredIds()).toEqual(['a', 'b', 'c']);
  });

  test('restores the rank beside a star that was added since', () => {
    seedTasks({ b: 2, added: null, a: 1 });
    const undo = changeTask('a');
    toggleStarById('added');
    undo();
    expect(listStarredIds()).toEqual(['a', 'b', 'added']);
  });

  test('returns the task, and takes no star from another, when the day is full', () => {
    seedTasks({ a: 1, b: 2, c: 3, added: null });
    const undo = changeTask('a');
    toggleStarById('added');
    expect(undo()).toMatchObject([{ id: 'a' }]);
    expect(listStarredIds()).toEqual(['b', 'c', 'added']);
  });

  test('does not star another task that was unstarred since', () => {
    seedTasks({ a: 1, b: 2 });
    const undo = changeTask('a');
    toggleStarById('b');
    undo();
    expect(listStarredIds()).toEqual(['a']);
  });
});

test('reopening a task in Later takes no star from another', () => {
  seedTasks({ a: 1, b: 2, c: 3, added: null }, null);
  setTaskStatus(phone, ['a'], 'done');
  toggleStarById('added');
  setTaskStatus(phone, ['a'], 'open');
  expect(listStarredIds(null)).toEqual(['b', 'c', 'added']);
});

describe.each([
  ['Recently deleted', () => restoreDeletedItem(phone, listDeletedItems(phone.records)[0])],
  ['its open sheet', () => restoreOpenedTask(phone, { id: 'first', title: 'first' })],
])('a starred task that is restored from %s', (_source, restoreTask) => {
  beforeEach(() => {
    seedTasks({ first: 1, second: 2, other: null, another: null });
    deleteTask(phone, 'first');
    toggleStarById('other');
  });

  test('takes no star from a full list', () => {
    toggleStarById('another');
    const expectedIds = listStarredIds();
    restoreTask();
    expect(listStarredIds()).toEqual(expectedIds);
  });

  test('gets a rank of its own if one is free', () => {
    restoreTask();
    const priorityTasks = listPriorityTasks(phone.records.listByDate('task', TEST_TODAY));
    expect(priorityTasks.map(({ priority }) => priority)).toEqual([1, 2, 3]);
  });
});
