import { getPlanningDate } from '@/domain/dates/planningDate';
import { sumFocusMinutes } from '@/domain/focus/focusSessions';
import { getDayRange } from '@/domain/statistics/dayRange';
import { listDaySessions } from '@/repositories/focusSessions';
import { updateSettings } from '@/repositories/settings';
import { getStatistics } from '@/repositories/statistics';
import { createTimebox, moveTimebox } from '@/repositories/timeboxEdits';
import { recordTimerProgress, startFocusSession } from '@/repositories/timers';
import { getToday } from '@/repositories/today';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedSession } from '@test/support/proSeeds';
import { seedTask, seedTimebox } from '@test/support/seeds';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const LONDON = 'Europe/London';
const DAY_HOURS = { start: '08:00', end: '22:00' };
const NIGHT_HOURS = { start: '16:00', end: '03:00' };

function toInterval(dateTime) {
  const start = Date.parse(`${dateTime}Z`);
  return { start, end: start + 30 * 60_000 };
}

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

afterEach(disposePhones);

test.each([
  ['00:00', DAY_HOURS, WEDNESDAY],
  ['00:20', NIGHT_HOURS, TUESDAY],
  ['02:59', NIGHT_HOURS, TUESDAY],
  ['03:00', NIGHT_HOURS, WEDNESDAY],
  ['00:00', { start: '16:00', end: '00:00' }, WEDNESDAY],
])('Wednesday at %s with working hours of %j has the planning date %s', (time, workingHours, expected) => {
  expect(getPlanningDate(Date.parse(`${WEDNESDAY}T${time}Z`), workingHours, LONDON)).toBe(expected);
});

test('a launch at 00:20 in overnight working hours has the planning date loaded', async () => {
  updateSettings(phone, { workingHours: NIGHT_HOURS });
  seedTask(phone, { title: 'Essay' });
  await phone.records.flush();
  phone.clock.setNow(Date.parse(`${WEDNESDAY}T00:20Z`));
  await phone.launch();
  expect(phone.records.isDayLoaded(getToday(phone))).toBe(true);
  expect(phone.records.listByDate('task', getToday(phone))).toMatchObject([{ title: 'Essay' }]);
});

describe('the date of a timebox', () => {
  function placeTuesdayTask(dateTime) {
    createTimebox(phone, { taskId: seedTask(phone, { title: 'Essay' }) }, toInterval(dateTime));
    return phone.records.listAll('timebox')[0];
  }

  test('is its task’s date, also after midnight', () => {
    expect(placeTuesdayTask(`${WEDNESDAY}T00:30`).date).toBe(TUESDAY);
  });

  test('is the planning date of its start when it has no task', () => {
    updateSettings(phone, { workingHours: NIGHT_HOURS });
    createTimebox(phone, { title: 'Snack' }, toInterval(`${WEDNESDAY}T01:00`));
    expect(phone.records.listAll('timebox')).toMatchObject([{ date: TUESDAY }]);
  });

  test.each([
    ['00:30', TUESDAY],
    ['14:00', WEDNESDAY],
  ])('after a move from Tuesday evening to Wednesday at %s is %s', (time, expected) => {
    const { id } = placeTuesdayTask(`${TUESDAY}T22:00`);
    moveTimebox(phone, id, toInterval(`${WEDNESDAY}T${time}`));
    expect(phone.records.getRecord('timebox', id).date).toBe(expected);
  });

  test('is stored by the first move of a format 1 timebox', () => {
    const id = seedTimebox(phone, { title: 'Walk', time: '22:00' });
    moveTimebox(phone, id, toInterval(`${WEDNESDAY}T00:30`));
    expect(phone.records.getRecord('timebox', id).date).toBe(TUESDAY);
  });
});

describe('the focus minutes of Tuesday and Wednesday', () => {
  function listFocusMinutes(timeZone = LONDON) {
    return [TUESDAY, WEDNESDAY].map((date) =>
      sumFocusMinutes(listDaySessions(phone.records, date, timeZone)),
    );
  }

  test('count a session that crosses midnight on the day it started', () => {
    seedSession(phone, `${TUESDAY}T23:00`, 90);
    expect(listFocusMinutes()).toEqual([90, 0]);
  });

  test('leave sleep out', () => {
    seedSession(phone, `${TUESDAY}T23:00`, 90, { mode: 'sleep' });
    expect(listFocusMinutes()).toEqual([0, 0]);
  });

  test('count a session started at 00:05 on the date of its 23:45 timebox', () => {
    const timeboxId = seedTimebox(phone, { title: 'Essay', time: '23:45', durationMinutes: 60 });
    seedSession(phone, `${WEDNESDAY}T00:05`, 25, { timeboxId });
    expect(listFocusMinutes()).toEqual([25, 0]);
  });

  test('keep the date of a session when the working hours change', () => {
    updateSettings(phone, { workingHours: NIGHT_HOURS });
    phone.clock.setNow(Date.parse(`${WEDNESDAY}T01:00Z`));
    startFocusSession(phone, { blockEnabled: false, plan: { mode: 'single', minutes: 25 } });
    updateSettings(phone, { workingHours: DAY_HOURS });
    phone.clock.setNow(Date.parse(`${WEDNESDAY}T01:25Z`));
    recordTimerProgress(phone);
    expect(listFocusMinutes()).toEqual([25, 0]);
  });

  test('count a session in overnight working hours on the evening before', () => {
    updateSettings(phone, { workingHours: NIGHT_HOURS });
    seedSession(phone, `${WEDNESDAY}T01:00`, 25);
    expect(getStatistics(phone.records, getDayRange(TUESDAY, 2, LONDON)).focusMinutesByDay).toEqual([25, 0]);
  });

  test('keep a timebox’s session on its date after travel', () => {
    createTimebox(phone, { title: 'Run' }, toInterval(`${WEDNESDAY}T07:00`));
    seedSession(phone, `${WEDNESDAY}T07:00`, 25, { timeboxId: phone.records.listAll('timebox')[0].id });
    expect(listFocusMinutes('America/Los_Angeles')).toEqual([0, 25]);
  });
});
