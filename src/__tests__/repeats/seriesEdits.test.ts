import { listDeletedItems, restoreDeletedItem } from '@/repositories/recentlyDeleted';
import { deleteTask, deleteTasks } from '@/repositories/tasks';
import { getTaskRecurrence } from '@/repositories/taskSeries';
import {
  applyToFollowing,
  deleteFollowing,
  setRecurrence,
  stopRepeating,
} from '@/repositories/taskSeriesEdits';
import { setTaskTime } from '@/repositories/taskTime';
import { createGuestPhone, disposePhones, updateTask } from '@test/support/phones';
import {
  addSeries,
  DAILY,
  generateOccurrences,
  getTask,
  listStartTimes,
  listTaskDates,
} from '@test/support/series';

const WEEKLY = { frequency: 'weekly', interval: 1 };

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

async function addGeneratedSeries(draft) {
  addSeries(phone, draft);
  await generateOccurrences(phone);
}

function mapDays(days, getValue) {
  return days.map((day) => getValue(`gym_2027-01-${day}`));
}

async function renameFollowing(id, title) {
  updateTask(phone, id, { title });
  const undo = applyToFollowing(phone, getTask(phone, id), { title });
  await generateOccurrences(phone);
  return undo;
}

test('"This and following" leaves the earlier occurrences as they were', async () => {
  await addGeneratedSeries();
  await renameFollowing('gym_2027-01-15', 'Swim');
  expect(mapDays([14, 15, 16], (id) => getTask(phone, id).title)).toEqual(['Gym', 'Swim', 'Swim']);
});

test('"This and following" reaches an edited occurrence and keeps its own edit', async () => {
  await addGeneratedSeries();
  updateTask(phone, 'gym_2027-01-20', { notes: 'Bring a towel' });
  await renameFollowing('gym_2027-01-15', 'Swim');
  expect(getTask(phone, 'gym_2027-01-20')).toMatchObject({ title: 'Swim', notes: 'Bring a towel' });
});

test('undoing "This and following" leaves the edit on this one', async () => {
  await addGeneratedSeries();
  (await renameFollowing('gym_2027-01-15', 'Swim'))();
  await generateOccurrences(phone);
  expect(mapDays([15, 16], (id) => getTask(phone, id).title)).toEqual(['Swim', 'Gym']);
});

test.each([
  ['17:30', [['17:30'], ['19:00'], ['19:00'], ['19:00']]],
  [undefined, [[], ['19:00'], ['19:00'], ['19:00']]],
])('a new time replaces %s only from this occurrence on', async (startTime, expectedTimes) => {
  await addGeneratedSeries({ startTime });
  updateTask(phone, 'gym_2027-01-17', { notes: 'Bring a towel' });
  setTaskTime(phone, getTask(phone, 'gym_2027-01-15'), '19:00');
  applyToFollowing(phone, getTask(phone, 'gym_2027-01-15'), { startTime: '19:00' });
  await generateOccurrences(phone);
  expect(mapDays([14, 15, 16, 17], (id) => listStartTimes(phone, id))).toEqual(expectedTimes);
});

test('a task that gets a recurrence moves to its first date, with its time', async () => {
  await addGeneratedSeries({ recurrence: undefined, startTime: '17:30' });
  setRecurrence(phone, getTask(phone, 'gym'), { ...WEEKLY, weekdays: [5] }, '2027-01-15');
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toEqual(['2027-01-15', '2027-01-22']);
  expect(['gym', 'gym_2027-01-22'].flatMap((id) => listStartTimes(phone, id))).toEqual(['17:30', '17:30']);
});

test('a changed recurrence applies from its occurrence on', async () => {
  await addGeneratedSeries();
  setRecurrence(phone, getTask(phone, 'gym_2027-01-14'), { ...WEEKLY, weekdays: [5] }, '2027-01-15');
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toEqual(['2027-01-12', '2027-01-13', '2027-01-15', '2027-01-22']);
});

test('"Never" keeps this occurrence as the last one', async () => {
  await addGeneratedSeries();
  stopRepeating(phone, getTask(phone, 'gym_2027-01-13'));
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toEqual(['2027-01-12', '2027-01-13']);
  expect(getTaskRecurrence(phone.records, getTask(phone, 'gym_2027-01-13'))).toBeUndefined();
});

test('a stopped series can be extended from an earlier occurrence', async () => {
  await addGeneratedSeries();
  stopRepeating(phone, getTask(phone, 'gym_2027-01-13'));
  setRecurrence(phone, getTask(phone, 'gym'), DAILY, '2027-01-12');
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toHaveLength(15);
});

test('a stopped series can repeat again', async () => {
  await addGeneratedSeries();
  stopRepeating(phone, getTask(phone, 'gym'));
  setRecurrence(phone, getTask(phone, 'gym'), { ...DAILY, interval: 7 }, '2027-01-12');
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
});

test('a series that is deleted with its following occurrences keeps no text', async () => {
  await addGeneratedSeries({ notes: 'Locker 12' });
  deleteFollowing(phone, getTask(phone, 'gym'));
  expect(phone.records.getRecord('taskSeries', 'gym')).toMatchObject({ title: null, notes: null });
});

test.each([
  ['Undo', (undo) => undo()],
  ['Restore', () => restoreDeletedItem(phone, listDeletedItems(phone.records)[0])],
])('%s resumes a deleted series', async (_, revertDelete) => {
  await addGeneratedSeries({ startTime: '17:30' });
  const undo = deleteFollowing(phone, getTask(phone, 'gym_2027-01-14'));
  await generateOccurrences(phone);
  revertDelete(undo);
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toHaveLength(15);
  expect(mapDays([14, 15], (id) => listStartTimes(phone, id))).toEqual([['17:30'], ['17:30']]);
});

test('Restore brings back the fixed time of a task that does not repeat', async () => {
  await addGeneratedSeries({ recurrence: undefined, startTime: '17:30' });
  deleteTask(phone, 'gym');
  restoreDeletedItem(phone, listDeletedItems(phone.records)[0]);
  expect(listStartTimes(phone, 'gym')).toEqual(['17:30']);
});

describe('a series that has passed its end date', () => {
  const getSeriesTitle = () => phone.records.getRecord('taskSeries', 'gym').title;

  beforeEach(async () => {
    await addGeneratedSeries({ recurrence: { ...DAILY, endDate: '2027-01-13' } });
    phone.clock.setNow(Date.parse('2027-01-15T09:00Z'));
    await generateOccurrences(phone);
  });

  test('keeps its text while one of its tasks exists', async () => {
    deleteTask(phone, 'gym');
    await generateOccurrences(phone);
    expect(getSeriesTitle()).toBe('Gym');
  });

  test('loses its text with its last task', async () => {
    deleteTasks(phone, ['gym', 'gym_2027-01-13']);
    await generateOccurrences(phone);
    expect(getSeriesTitle()).toBeNull();
  });
});
