import { getDurationMinutes } from '@/domain/dates/intervals';
import { getLocalTime } from '@/domain/dates/wallClock';
import { listDeletedItems, restoreDeletedItem } from '@/repositories/recentlyDeleted';
import { deleteTask, moveTasks } from '@/repositories/tasks';
import { removeTaskTime } from '@/repositories/taskTime';
import { listTaskTimeboxes } from '@/repositories/timeboxes';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTask, seedTimebox } from '@test/support/seeds';

const TOMORROW = '2027-01-13';
const THURSDAY = '2027-01-14';
const BOTH_TIMES = ['07:00 for 30', '20:00 for 45'];

let phone, taskId;

const moveTask = (date) => moveTasks(phone, [taskId], date);

function listFixedTimes(date) {
  return listTaskTimeboxes(phone.records, taskId)
    .filter((timebox) => timebox.isFixed && timebox.date === date)
    .map((timebox) => `${getLocalTime(timebox.start, 'UTC')} for ${getDurationMinutes(timebox)}`);
}

beforeEach(async () => {
  phone = await createGuestPhone();
  taskId = seedTask(phone, { title: 'Physio', date: TOMORROW });
  seedTimebox(phone, { taskId, date: TOMORROW, time: '07:00', isFixed: true });
  seedTimebox(phone, { taskId, date: TOMORROW, time: '20:00', durationMinutes: 45, isFixed: true });
});
afterEach(disposePhones);

test('every fixed time moves with the task', () => {
  moveTask(THURSDAY);

  expect(listFixedTimes(THURSDAY)).toEqual(BOTH_TIMES);
});

test.each([
  ['Later', null],
  ['a day on which the first has passed', TEST_TODAY],
])('every fixed time survives a stay in %s', (_name, date) => {
  moveTask(date);
  moveTask(THURSDAY);

  expect(listFixedTimes(THURSDAY)).toEqual(BOTH_TIMES);
});

test('only the times that have not passed are booked', () => {
  moveTask(TEST_TODAY);

  expect(listFixedTimes(TEST_TODAY)).toEqual(['20:00 for 45']);
});

test('a restored task gets back every fixed time', () => {
  deleteTask(phone, taskId);
  restoreDeletedItem(phone, listDeletedItems(phone.records)[0]);

  expect(listFixedTimes(TOMORROW)).toEqual(BOTH_TIMES);
});

test('removing the time in Later removes all of them', () => {
  moveTask(null);
  removeTaskTime(phone, phone.records.getRecord('task', taskId));
  moveTask(THURSDAY);

  expect(listFixedTimes(THURSDAY)).toEqual([]);
});
