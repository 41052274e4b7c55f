import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getExpectedNotifications } from '@/domain/reminders/expectedNotifications';

const toInstant = (dateTime) => Date.parse(`${dateTime}:00Z`);
const NOW = toInstant('2027-01-12T07:00');

function getExpected({ settings, ...sources }, now = NOW) {
  const defaults = {
    timer: null,
    openTimeboxes: [],
    routines: [],
    runOccurrenceIds: [],
    startedTimeboxIds: [],
    plannedDates: [],
    partlyPlannedDates: [],
    deadlineTasks: [],
    snoozes: [],
    earlyReminderKeys: [],
    timeZone: 'Europe/London',
    is24HourClock: true,
  };
  return getExpectedNotifications(
    { ...defaults, ...sources, settings: { ...DEFAULT_SETTINGS, timeboxNudgeOn: false, ...settings } },
    now,
  );
}

function listNotifications(sources, now) {
  return getExpected(sources, now).pending;
}

function createTimebox(id, start) {
  return { id, taskId: 'task', title: 'Write intro', start, end: start + 30 * MINUTE_MS };
}

function createRunningTimer(fields) {
  const phase = { kind: 'focus', title: 'Focus', durationMs: 180 * MINUTE_MS, isSkipped: false };
  const countdown = { phases: [phase], startedAt: NOW, pastIntervals: [], resumedAt: NOW, endedAt: null };
  return { id: 'timer', kind: 'focus', ...countdown, ...fields };
}

describe('plan reminder', () => {
  const settings = { planReminderOn: true, planReminderTime: '08:00' };

  test('is scheduled for 14 days, each opening the plan of its next day', () => {
    const notifications = listNotifications({ settings });
    expect(notifications).toHaveLength(14);
    expect(notifications[0]).toMatchObject({
      fireAt: toInstant('2027-01-12T08:00'),
      link: 'plan?date=2027-01-13',
    });
    expect(notifications[13]).toMatchObject({
      fireAt: toInstant('2027-01-25T08:00'),
      link: 'plan?date=2027-01-26',
    });
  });

  test('is skipped only on the day before a planned day', () => {
    const ids = listNotifications({ settings, plannedDates: ['2027-01-14'] }).map(({ id }) => id);
    expect(ids.slice(0, 3)).toEqual(['plan-2027-01-12', 'plan-2027-01-14', 'plan-2027-01-15']);
  });

  test('starts tomorrow once its time has passed', () => {
    expect(listNotifications({ settings }, toInstant('2027-01-12T08:00'))[0].id).toBe('plan-2027-01-13');
  });

  test('after midnight in overnight working hours opens the plan of the coming day', () => {
    const nightSettings = {
      ...settings,
      planReminderTime: '02:00',
      workingHours: { start: '16:00', end: '03:00' },
    };
    expect(listNotifications({ settings: nightSettings }, toInstant('2027-01-13T00:20'))[0]).toMatchObject({
      fireAt: toInstant('2027-01-13T02:00'),
      link: 'plan?date=2027-01-13',
    });
  });

  test('keeps its wall-clock time across a daylight saving change', () => {
    const [saturday, sunday] = listNotifications(
      { settings, timeZone: 'America/New_York' },
      toInstant('2027-03-13T12:00'),
    );
    expect([saturday.fireAt, sunday.fireAt]).toEqual([
      toInstant('2027-03-13T13:00'),
      toInstant('2027-03-14T12:00'),
    ]);
  });
});

describe('timebox reminder', () => {
  const openTimeboxes = [createTimebox('box', toInstant('2027-01-12T14:00'))];

  test('is on by default', () => {
    expect(listNotifications({ openTimeboxes })).toMatchObject([{ id: 'timebox-box' }]);
  });

  test('stays off for a user who turned it off', () => {
    const settings = { timeboxReminderOn: false, timeboxNudgeOn: true };
    expect(listNotifications({ settings, openTimeboxes })).toEqual([]);
  });

  test('ignores a snooze from before the timebox moved', () => {
    const snoozes = [{ notificationId: 'timebox-box', subjectStart: NOW, fireAt: NOW + 10 * MINUTE_MS }];
    expect(listNotifications({ openTimeboxes, snoozes })).toMatchObject([{ fireAt: openTimeboxes[0].start }]);
  });

  test('fires the lead time before the start and links to the timebox', () => {
    const settings = { timeboxReminderOn: true, timeboxReminderLeadMin: 10 };
    expect(listNotifications({ settings, openTimeboxes, is24HourClock: false })).toEqual([
      {
        id: 'timebox-box',
        channel: 'reminders',
        fireAt: toInstant('2027-01-12T13:50'),
        title: 'Write intro',
        body: 'Starts in 10 minutes · 2:00 PM – 2:30 PM',
        link: 'today?date=2027-01-12&timeboxId=box',
        category: 'timebox',
        subject: { kind: 'timebox', id: 'box', start: toInstant('2027-01-12T14:00') },
      },
    ]);
  });

  test('is left out while the timebox has a session', () => {
    const timer = createRunningTimer({ timeboxId: 'box' });
    const notifications = listNotifications({ settings: { timeboxReminderOn: true }, openTimeboxes, timer });
    expect(notifications.map(({ channel }) => channel)).toEqual(['timers']);
  });
});

describe('nudge', () => {
  const timebox = createTimebox('box', toInstant('2027-01-12T08:00'));
  const listNudges = (sources, now) =>
    listNotifications(
      { settings: { timeboxNudgeOn: true }, openTimeboxes: [timebox], ...sources },
      now,
    ).filter(({ id }) => id === 'nudge-box');

  test('fires ten minutes after the start', () => {
    expect(listNudges()).toMatchObject([{ fireAt: toInstant('2027-01-12T08:10'), category: 'nudge' }]);
  });

  test('is not repeated', () => {
    expect(listNudges({}, toInstant('2027-01-12T08:11'))).toEqual([]);
  });

  test('offers no shift for a fixed timebox', () => {
    expect(listNudges({ openTimeboxes: [{ ...timebox, isFixed: true }] })[0].category).toBe('fixedNudge');
  });

  test.each([
    ['its switch is off', { settings: { timeboxNudgeOn: false } }],
    ['the timebox has a session', { startedTimeboxIds: ['box'] }],
    ['another timer will be running', { timer: createRunningTimer() }],
    [
      'the reminder is snoozed past it',
      {
        snoozes: [
          {
            notificationId: 'timebox-box',
            subjectStart: timebox.start,
            fireAt: timebox.start + 11 * MINUTE_MS,
          },
        ],
      },
    ],
  ])('is left out when %s', (_, sources) => {
    expect(listNudges(sources)).toEqual([]);
  });
});

describe('day start reminder', () => {
  const settings = { dayStartReminderOn: true };

  test('fires at the start of working hours and opens that day’s plan', () => {
    expect(listNotifications({ settings })[0]).toMatchObject({
      fireAt: toInstant('2027-01-12T08:00'),
      link: 'plan?date=2027-01-12',
    });
  });

  test.each(['plannedDates', 'partlyPlannedDates'])('is skipped on one of %s', (name) => {
    expect(listNotifications({ settings, [name]: ['2027-01-12'] })[0].id).toBe('day-start-2027-01-13');
  });
});

describe('deadline reminder', () => {
  const deadlineTasks = ['Tax', 'Visa', 'Rent', 'Essay'].map((title) => ({
    title,
    date: null,
    dueDate: '2027-01-14',
  }));

  test('is off by default', () => {
    expect(listNotifications({ deadlineTasks })).toEqual([]);
  });

  test('names the tasks of a date in one notification on that morning', () => {
    expect(listNotifications({ settings: { deadlineReminderOn: true }, deadlineTasks })).toMatchObject([
      { fireAt: toInstant('2027-01-14T08:00'), title: 'Due today', body: 'Tax · Visa · Rent · 1 more' },
    ]);
  });
});

describe('routine reminder', () => {
  const routine = {
    id: 'morning',
    name: 'Morning',
    startTime: '07:30',
    isReminderOn: true,
    days: [2],
    steps: [{ id: 'step', title: 'Shower', minutes: 10 }],
    createdAt: 0,
  };
  const listRoutineTimes = (sources) =>
    listNotifications({ routines: [routine], ...sources })
      .filter(({ link }) => link === 'routines')
      .map(({ fireAt }) => fireAt);

  test('fires at the start time on the routine’s days', () => {
    expect(listRoutineTimes()).toEqual([toInstant('2027-01-12T07:30'), toInstant('2027-01-19T07:30')]);
  });

  test('needs the routine’s own switch', () => {
    expect(listRoutineTimes({ routines: [{ ...routine, isReminderOn: false }] })).toEqual([]);
  });

  test('is skipped today after an early run', () => {
    expect(listRoutineTimes({ runOccurrenceIds: ['morning-2027-01-12'] })).toEqual([
      toInstant('2027-01-19T07:30'),
    ]);
  });

  test('is skipped today while the routine runs', () => {
    const timer = createRunningTimer({
      kind: 'routine',
      routineId: 'morning',
      title: 'Morning',
      date: '2027-01-12',
    });
    expect(listRoutineTimes({ timer })).toEqual([toInstant('2027-01-19T07:30')]);
  });
});

describe('with more than 60 candidates', () => {
  const openTimeboxes = Array.from({ length: 100 }, (_, index) =>
    createTimebox(`box-${index}`, NOW + (index + 1) * MINUTE_MS),
  ).reverse();
  const sources = { settings: { timeboxReminderOn: true }, openTimeboxes };

  test('keeps the 60 soonest reminders', () => {
    const expectedIds = Array.from({ length: 60 }, (_, index) => `timebox-box-${index}`);
    expect(listNotifications(sources).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('keeps a timer alert that fires after all of them', () => {
    const notifications = listNotifications({ ...sources, timer: createRunningTimer() });
    expect(notifications).toHaveLength(60);
    expect(notifications[0]).toMatchObject({ channel: 'timers', fireAt: NOW + 180 * MINUTE_MS });
  });
});

test('the lock screen status comes with the alerts of its timer', () => {
  const { pending, timerStatus } = getExpected({ timer: createRunningTimer({ title: 'Write intro' }) });
  expect(timerStatus).toMatchObject({ id: pending[0].id, summary: 'Session until 10:00' });
});
