import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { getDaySchedule } from '@/repositories/daySchedule';
import { listDeletedItems } from '@/repositories/recentlyDeleted';
import { getSettings } from '@/repositories/settings';
import { getDayCounts } from '@/repositories/taskCounts';
import { deleteTask, listUnfinishedTasks, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { setTaskTime } from '@/repositories/taskTime';
import { getToday } from '@/repositories/today';
import { createGuestPhone, disposePhones, relaunchPhone, TEST_CREDENTIALS } from '@test/support/phones';
import {
  addSeries,
  DAILY,
  generateOccurrences,
  getTask,
  listStartTimes,
  listTaskDates,
  setDate,
} from '@test/support/series';

const MONTHLY_ON_THE_FIRST = { frequency: 'monthly', interval: 1, dayOfMonth: 1 };
const THREE_DAYS_AFTER_DONE = { ...DAILY, interval: 3, isAfterDone: true };

afterEach(disposePhones);

async function createPhoneWithSeries(draft) {
  const phone = await createGuestPhone();
  addSeries(phone, draft);
  await generateOccurrences(phone);
  return phone;
}

async function openOn(phone, date) {
  setDate(phone, date);
  await relaunchPhone(phone);
  await generateOccurrences(phone);
}

function listUnfinishedDates(phone) {
  const today = getToday(phone);
  return listUnfinishedTasks(phone.records, today, today).map(({ date }) => date);
}

test('a series starts on its first date and fills the reminder horizon', async () => {
  const phone = await createPhoneWithSeries({
    recurrence: { frequency: 'weekly', interval: 1, weekdays: [1, 4] },
  });
  expect(listTaskDates(phone)).toEqual(['2027-01-14', '2027-01-18', '2027-01-21', '2027-01-25']);
});

test('one undo removes the series and every occurrence', async () => {
  const phone = await createGuestPhone();
  const undo = addSeries(phone, { startTime: '17:30' });
  await generateOccurrences(phone);
  undo();
  await generateOccurrences(phone);
  expect([listTaskDates(phone), phone.records.listAll('timebox')]).toEqual([[], []]);
});

test('a day beyond the horizon is generated when it is opened', async () => {
  const phone = await createPhoneWithSeries({ startTime: '17:30' });
  await phone.records.loadDay('2027-06-01');
  await generateOccurrences(phone);
  expect(listStartTimes(phone, 'gym_2027-06-01')).toEqual(['17:30']);
});

test('a timed occurrence counts as busy', async () => {
  const { records, clock } = await createPhoneWithSeries({ startTime: '12:00' });
  const axis = createTimeAxis('2027-01-20', getSettings(records).workingHours, clock.getTimeZone());
  const { busyIntervals } = getDaySchedule(records, axis, [], clock.getNow());
  expect(busyIntervals[0]).toMatchObject({ title: 'Gym', start: Date.parse('2027-01-20T12:00Z') });
});

test('an idle launch writes nothing', async () => {
  const phone = await createPhoneWithSeries({ startTime: '17:30' });
  await phone.records.flush();
  const writeSpies = [jest.spyOn(phone.storage, 'multiSet'), jest.spyOn(phone.storage, 'setItem')];
  await openOn(phone, '2027-01-12');
  await phone.records.flush();
  expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a daily task that was left for two weeks is offered once', async () => {
  const phone = await createPhoneWithSeries();
  await openOn(phone, '2027-01-26');
  expect(listUnfinishedDates(phone)).toEqual([]);
  expect(phone.records.listByDate('task', '2027-01-26')).toMatchObject([{ title: 'Gym', status: 'open' }]);
});

test('a missed occurrence still counts on its day', async () => {
  const phone = await createPhoneWithSeries();
  await openOn(phone, '2027-01-15');
  expect(getDayCounts(phone.records, '2027-01-13')).toMatchObject({ plannedCount: 1, doneCount: 0 });
});

test('rent on the 1st is offered once after the app was closed from 28 January to 5 February', async () => {
  const phone = await createPhoneWithSeries({ recurrence: MONTHLY_ON_THE_FIRST, date: '2027-01-01' });
  await openOn(phone, '2027-01-28');
  await openOn(phone, '2027-02-05');
  expect(listUnfinishedDates(phone)).toEqual(['2027-02-01']);
});

test('only the latest occurrence is offered after months without a launch', async () => {
  const phone = await createPhoneWithSeries({ recurrence: MONTHLY_ON_THE_FIRST });
  await openOn(phone, '2027-06-05');
  expect(listUnfinishedDates(phone)).toEqual(['2027-06-01']);
});

describe('an occurrence of every third day', () => {
  async function createPhoneWithMove(taskId, date) {
    const phone = await createPhoneWithSeries({ recurrence: { ...DAILY, interval: 3 } });
    moveTasks(phone, [taskId], date);
    return phone;
  }

  test('that was carried is offered until the next is due', async () => {
    const phone = await createPhoneWithMove('gym', '2027-01-13');
    await openOn(phone, '2027-01-14');
    expect(listUnfinishedDates(phone)).toEqual(['2027-01-13']);
    await openOn(phone, '2027-01-15');
    expect(listUnfinishedDates(phone)).toEqual([]);
  });

  test('that was moved past the next one is still offered', async () => {
    const phone = await createPhoneWithMove('gym', '2027-01-16');
    setTaskStatus(phone, ['gym_2027-01-15'], 'done');
    await openOn(phone, '2027-01-17');
    expect(listUnfinishedDates(phone)).toEqual(['2027-01-16']);
  });

  test('that was moved earlier is still offered on its own date', async () => {
    const phone = await createPhoneWithMove('gym_2027-01-15', '2027-01-14');
    await openOn(phone, '2027-01-15');
    expect(listUnfinishedDates(phone)).toEqual(['2027-01-14']);
  });
});

test('deleting the offered occurrence does not offer the one before it', async () => {
  const phone = await createPhoneWithSeries({ recurrence: MONTHLY_ON_THE_FIRST });
  await openOn(phone, '2027-03-05');
  deleteTask(phone, 'gym_2027-03-01');
  expect(listUnfinishedDates(phone)).toEqual([]);
});

test('the 31st falls on the last day of February', async () => {
  const phone = await createPhoneWithSeries({ recurrence: { ...MONTHLY_ON_THE_FIRST, dayOfMonth: 31 } });
  await openOn(phone, '2027-02-20');
  await openOn(phone, '2027-03-20');
  expect(listTaskDates(phone)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('07:30 stays 07:30 across a clock change', async () => {
  const phone = await createPhoneWithSeries({ startTime: '07:30' });
  await openOn(phone, '2027-03-26');
  const times = ['2027-03-27', '2027-03-28', '2027-03-29'].flatMap((date) =>
    listStartTimes(phone, `gym_${date}`),
  );
  expect(times).toEqual(['07:30', '07:30', '07:30']);
});

test('07:30 stays 07:30 after travel', async () => {
  const phone = await createPhoneWithSeries({ startTime: '07:30' });
  phone.clock.setTimeZone('Asia/Tokyo');
  await generateOccurrences(phone);
  expect(listStartTimes(phone, 'gym_2027-01-14')).toEqual(['07:30']);
});

describe('after travel', () => {
  async function changeTimeZone(phone) {
    phone.clock.setTimeZone('America/New_York');
    await openOn(phone, '2027-01-12');
  }

  test('the first task keeps its wall-clock time', async () => {
    const phone = await createPhoneWithSeries({ startTime: '07:30', date: '2027-01-13' });
    await changeTimeZone(phone);
    expect(listStartTimes(phone, 'gym')).toEqual(['07:30']);
  });

  test('a retimed occurrence keeps its own wall-clock time', async () => {
    const phone = await createPhoneWithSeries({ startTime: '07:30' });
    setTaskTime(phone, getTask(phone, 'gym_2027-01-14'), '18:00');
    await changeTimeZone(phone);
    expect(listStartTimes(phone, 'gym_2027-01-14')).toEqual(['18:00']);
  });

  test('a past occurrence keeps its instant', async () => {
    const phone = await createPhoneWithSeries({ startTime: '07:30', date: '2027-01-11' });
    await changeTimeZone(phone);
    expect(listStartTimes(phone, 'gym')).toEqual(['02:30']);
  });
});

test('a moved occurrence is not generated again on its own date', async () => {
  const phone = await createPhoneWithSeries({ startTime: '17:30' });
  moveTasks(phone, ['gym_2027-01-14'], null);
  await openOn(phone, '2027-01-13');
  expect(phone.records.listByDate('task', '2027-01-14')).toEqual([]);
  expect(listStartTimes(phone, 'gym_2027-01-14')).toEqual([]);
});

test('a guest who signs in keeps the series and its checks', async () => {
  const phone = await createPhoneWithSeries();
  setTaskStatus(phone, ['gym_2027-01-13'], 'done');
  phone.backend.createUser(TEST_CREDENTIALS);
  await phone.manager.signIn(TEST_CREDENTIALS);
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toHaveLength(15);
  expect(getTask(phone, 'gym_2027-01-13').status).toBe('done');
});

describe('a task that repeats after it is done', () => {
  async function createPhoneWithDoneTask() {
    const phone = await createPhoneWithSeries({ recurrence: THREE_DAYS_AFTER_DONE });
    await openOn(phone, '2027-01-20');
    setTaskStatus(phone, ['gym'], 'done');
    await generateOccurrences(phone);
    return phone;
  }

  test('stays offered until it is done', async () => {
    const phone = await createPhoneWithSeries({ recurrence: THREE_DAYS_AFTER_DONE });
    await openOn(phone, '2027-02-20');
    expect([listTaskDates(phone), listUnfinishedDates(phone)]).toEqual([['2027-01-12'], ['2027-01-12']]);
  });

  test('continues from a task that was captured as done', async () => {
    const phone = await createPhoneWithSeries({ recurrence: THREE_DAYS_AFTER_DONE, isDone: true });
    expect(listTaskDates(phone)).toEqual(['2027-01-12', '2027-01-15']);
  });

  test('counts from the day on which it was done', async () => {
    expect(listTaskDates(await createPhoneWithDoneTask())).toEqual(['2027-01-12', '2027-01-23']);
  });

  test('loses its next occurrence when it is reopened', async () => {
    const phone = await createPhoneWithDoneTask();
    setTaskStatus(phone, ['gym'], 'open');
    await generateOccurrences(phone);
    expect([listTaskDates(phone), listDeletedItems(phone.records)]).toEqual([['2027-01-12'], []]);
  });

  test('counts from its own day when it is skipped ahead', async () => {
    const phone = await createPhoneWithDoneTask();
    setTaskStatus(phone, ['gym_1'], 'dropped');
    await generateOccurrences(phone);
    expect(getTask(phone, 'gym_2').date).toBe('2027-01-26');
  });

  test('continues when the done one is deleted', async () => {
    const phone = await createPhoneWithDoneTask();
    deleteTask(phone, 'gym');
    await generateOccurrences(phone);
    expect(listTaskDates(phone)).toEqual(['2027-01-23']);
  });
});
