import { parseCapture } from '@/domain/capture/parseCapture';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { closeDay } from '@/repositories/reflections';
import { updateSettings } from '@/repositories/settings';
import { createTasks } from '@/repositories/taskCapture';
import { reorderTask, toggleStar } from '@/repositories/taskRanking';
import {
  deleteTask,
  listDayTasks,
  listUnfinishedTasks,
  moveTasks,
  setTaskStatus,
} from '@/repositories/tasks';
import { listTaskTimeboxes } from '@/repositories/timeboxes';
import { getToday } from '@/repositories/today';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, createGuestPhone, disposePhones, syncPhones } from '@test/support/phones';

const YESTERDAY = '2027-01-11';
const TOMORROW = '2027-01-13';

function addTasks(phone, text, date = TEST_TODAY) {
  const { drafts } = parseCapture(text, { today: TEST_TODAY });
  const { addedTasks } = createTasks(phone, drafts, date);
  return addedTasks.map(({ id }) => phone.records.getRecord('task', id));
}

const getTask = ({ records }, { id }) => records.getRecord('task', id);
const listTitles = ({ records }, date = TEST_TODAY) => listDayTasks(records, date).map((task) => task.title);
const listStarredTitles = ({ records }, date = TEST_TODAY) =>
  getPriorityTaskIds(listDayTasks(records, date)).map((id) => records.getRecord('task', id).title);

let phone;
beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

describe('adding', () => {
  test('a list is appended in order', () => {
    addTasks(phone, 'first');
    addTasks(phone, 'c\nb at 3pm\na');
    expect(listTitles(phone)).toEqual(['first', 'c', 'b', 'a']);
  });

  test('a list and its timeboxes are one write', () => {
    const listener = jest.fn();
    phone.records.subscribe(listener);
    addTasks(phone, 'c\nb at 3pm\na');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a task with no duration stores no estimate', () => {
    expect(addTasks(phone, 'Stamps')[0]).not.toHaveProperty('estimateMin');
  });

  test('a time creates a fixed timebox, rounded up to the grid', () => {
    const [task] = addTasks(phone, 'Dentist tomorrow at 3pm 20m');
    expect(listTaskTimeboxes(phone.records, task.id)).toMatchObject([
      { start: Date.parse('2027-01-13T15:00Z'), end: Date.parse('2027-01-13T15:30Z'), isFixed: true },
    ]);
  });

  test('a checked item with a time has a done timebox', () => {
    const [task] = addTasks(phone, '- [x] 08:00 - 08:30 Email');
    expect(listTaskTimeboxes(phone.records, task.id)).toMatchObject([{ status: 'done' }]);
  });

  test('a time typed into Later gives the task today', () => {
    expect(addTasks(phone, 'Dentist 3pm', null)).toMatchObject([{ date: TEST_TODAY }]);
  });

  test.each([
    ['2027-01-12T20:00:00Z', '2027-01-13T01:00:00Z'],
    ['2027-01-12T00:30:00Z', '2027-01-12T01:00:00Z'],
  ])('in working hours of 21:00-02:00, "1am" typed at %s starts at %s', (typedAt, expectedStart) => {
    updateSettings(phone, { workingHours: { start: '21:00', end: '02:00' } });
    phone.clock.setNow(Date.parse(typedAt));
    const [task] = addTasks(phone, 'Read at 1am', getToday(phone));
    expect(listTaskTimeboxes(phone.records, task.id)).toMatchObject([{ start: Date.parse(expectedStart) }]);
  });

  test('each day takes three stars, and a fourth task is added without one', () => {
    addTasks(phone, 'a !\nb !\nc !\nd !\ne tomorrow !');
    expect(listTitles(phone)).toEqual(['a', 'b', 'c', 'd']);
    expect(listStarredTitles(phone)).toEqual(['a', 'b', 'c']);
    expect(listStarredTitles(phone, TOMORROW)).toEqual(['e']);
  });

  test('the completed tasks of Later, which it hides, do not count toward its three stars', () => {
    const taskIds = addTasks(phone, 'a !\nb !\nc !', null).map(({ id }) => id);
    setTaskStatus(phone, taskIds, 'done');
    addTasks(phone, 'd !', null);
    expect(listStarredTitles(phone, null)).toEqual(['d']);
  });
});

describe('moving', () => {
  test('a task keeps its star when the day has room', () => {
    const [task] = addTasks(phone, 'moved !', YESTERDAY);
    addTasks(phone, 'a !');
    moveTasks(phone, [task.id], TEST_TODAY);
    expect(listStarredTitles(phone)).toEqual(['a', 'moved']);
  });

  test('a task loses its star on a day with three', () => {
    const [task] = addTasks(phone, 'moved !', YESTERDAY);
    addTasks(phone, 'a !\nb !\nc !');
    moveTasks(phone, [task.id], TEST_TODAY);
    expect(getTask(phone, task).priority).toBeNull();
  });
});

describe.each([
  ['moving', (task) => moveTasks(phone, [task.id], null)],
  ['dropping', (task) => setTaskStatus(phone, [task.id], 'dropped')],
  ['deleting', (task) => deleteTask(phone, task.id)],
])('%s a task with a future timebox', (_name, changeTask) => {
  test('removes the timebox', () => {
    const [task] = addTasks(phone, 'Dentist 3pm !');
    changeTask(task);
    expect(listTaskTimeboxes(phone.records, task.id)).toEqual([]);
  });

  test('is reverted by Undo, timebox included', () => {
    const [task] = addTasks(phone, 'Dentist 3pm !');
    const undo = changeTask(task);
    undo();
    expect(listTaskTimeboxes(phone.records, task.id)).toHaveLength(1);
    expect(getTask(phone, task)).toMatchObject(task);
  });
});

describe('reordering', () => {
  test.each([
    [2, 0, ['c', 'a', 'b']],
    [0, 1, ['b', 'a', 'c']],
    [0, 2, ['b', 'c', 'a']],
  ])('moves index %i to %i and leaves the other tasks unwritten', (fromIndex, toIndex, expectedTitles) => {
    const tasks = addTasks(phone, 'a\nb\nc');
    reorderTask(phone, tasks[fromIndex], tasks[toIndex]);
    expect(listTitles(phone)).toEqual(expectedTitles);
    expect(tasks.filter((task) => getTask(phone, task) !== task)).toEqual([tasks[fromIndex]]);
  });

  test('still works after the gap between two tasks is used up', () => {
    addTasks(phone, 'a\nb\nc');
    for (let moveCount = 0; moveCount < 15; moveCount += 1) {
      const [, second, third] = listDayTasks(phone.records, TEST_TODAY);
      reorderTask(phone, third, second);
      expect(listTitles(phone)).toEqual(['a', third.title, second.title]);
    }
  });
});

describe('on two devices', () => {
  let phones;
  beforeEach(async () => {
    ({ phones } = await createAccountPhones(2));
  });

  async function addSixStars() {
    addTasks(phones[0], 'a !\nb !\nc !');
    addTasks(phones[1], 'd !\ne !\nf !');
    await syncPhones(phones);
  }

  test('six stars read as the same three on both', async () => {
    await addSixStars();
    expect(listStarredTitles(phones[0])).toHaveLength(3);
    expect(listStarredTitles(phones[1])).toEqual(listStarredTitles(phones[0]));
  });

  test('the next unstar clears the surplus stars', async () => {
    await addSixStars();
    const { records } = phones[0];
    toggleStar(
      phones[0],
      records.getRecord('task', getPriorityTaskIds(listDayTasks(records, TEST_TODAY))[0]),
    );
    expect(listDayTasks(records, TEST_TODAY).filter((task) => task.priority)).toHaveLength(2);
  });

  test('Undo of a delete still works after a sync', async () => {
    const [task] = addTasks(phones[0], '- ring vet\n  ask about the booster');
    const undo = deleteTask(phones[0], task.id);
    await syncPhones(phones);
    undo();
    await syncPhones(phones);
    expect(getTask(phones[1], task)).toMatchObject({ title: 'ring vet', notes: 'ask about the booster' });
  });

  test('a task cut before a multi-part emoji syncs with its full text', async () => {
    const text = `${'a'.repeat(199)}👩\u200d👩\u200d👧`;
    const [task] = addTasks(phones[0], text);
    await syncPhones(phones);
    expect(getTask(phones[1], task).notes).toBe(text);
  });

  test('the longest line of three-byte characters syncs', async () => {
    const [task] = addTasks(phones[0], '漢'.repeat(4000));
    await syncPhones(phones);
    expect(getTask(phones[1], task).notes).toHaveLength(4000);
  });
});

describe('unfinished tasks', () => {
  test('only open tasks of days that are over are unfinished', () => {
    addTasks(phone, 'open\n[x] done', YESTERDAY);
    addTasks(phone, 'current');
    addTasks(phone, 'undated', null);
    expect(listUnfinishedTasks(phone.records, TOMORROW, TEST_TODAY)).toMatchObject([{ title: 'open' }]);
  });

  test('tomorrow’s plan offers today’s open tasks once today is closed', async () => {
    addTasks(phone, 'Stamps');
    expect(listUnfinishedTasks(phone.records, TOMORROW, TEST_TODAY)).toEqual([]);
    await closeDay(phone, TEST_TODAY);
    expect(listUnfinishedTasks(phone.records, TOMORROW, TEST_TODAY)).toMatchObject([{ title: 'Stamps' }]);
  });
});
