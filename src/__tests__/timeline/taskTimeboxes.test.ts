import { createTasks } from '@/repositories/taskCapture';
import { setTaskEstimate, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { checkTimebox, uncheckTimebox } from '@/repositories/timeboxChecks';
import { createTimebox, moveTimebox } from '@/repositories/timeboxEdits';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

import { createSession, toInstant, toInterval } from './fixtures';
import { describeTimeboxes, listEntries, TOMORROW } from './timeboxSupport';

let phone;
let taskId;

beforeEach(async () => {
  phone = await createGuestPhone();
  taskId = seedTask(phone, { title: 'Report' });
});
afterEach(disposePhones);

const getTask = () => phone.records.getRecord('task', taskId);

/** Returns the ids of the new timeboxes. */
function placeTask(...timeRanges) {
  timeRanges.forEach((times) => createTimebox(phone, { taskId }, toInterval(times)));
  return listEntries(phone).map(({ id }) => id);
}

describe('a fixed time', () => {
  beforeEach(() => {
    taskId = createTasks(phone, [{ title: 'Call grandma', startTime: '16:00' }], TEST_TODAY).addedTasks[0].id;
  });

  test('keeps its length through Later', () => {
    const draft = { title: 'Workshop', startTime: '09:00', estimateMin: 480, timeboxMinutes: 480 };
    const [{ id }] = createTasks(phone, [draft], TEST_TODAY).addedTasks;
    moveTasks(phone, [id], null);
    moveTasks(phone, [id], TOMORROW);
    expect(listEntries(phone, TOMORROW)).toMatchObject([
      { start: toInstant('09:00', TOMORROW), end: toInstant('17:00', TOMORROW) },
    ]);
  });

  test('takes a length that was set in Later', () => {
    moveTasks(phone, [taskId], null);
    setTaskEstimate(phone, getTask(), 60);
    moveTasks(phone, [taskId], TOMORROW);
    expect(listEntries(phone, TOMORROW)).toMatchObject([{ end: toInstant('17:00', TOMORROW) }]);
  });

  test('moves with its task to another day', () => {
    moveTasks(phone, [taskId], TOMORROW);
    expect(describeTimeboxes(phone)).toEqual([]);
    expect(listEntries(phone, TOMORROW)).toMatchObject([
      { start: toInstant('16:00', TOMORROW), timebox: { isFixed: true } },
    ]);
  });

  test('is kept while its task is in Later', () => {
    moveTasks(phone, [taskId], null);
    moveTasks(phone, [taskId], TOMORROW);
    expect(describeTimeboxes(phone, TOMORROW)).toEqual(['16:00-16:30 planned']);
  });

  test('is kept while its task is dropped', () => {
    setTaskStatus(phone, [taskId], 'dropped');
    setTaskStatus(phone, [taskId], 'open');
    moveTasks(phone, [taskId], TOMORROW);
    expect(describeTimeboxes(phone, TOMORROW)).toEqual(['16:00-16:30 planned']);
  });

  test('moves on after it was missed', () => {
    phone.clock.setNow(toInstant('18:00'));
    moveTasks(phone, [taskId], TOMORROW);
    expect([describeTimeboxes(phone), describeTimeboxes(phone, TOMORROW)]).toEqual([
      ['16:00-16:30 missed'],
      ['16:00-16:30 planned'],
    ]);
  });

  test('stays on the task when it has passed on the target day', () => {
    phone.clock.setNow(toInstant('18:00', TOMORROW));
    moveTasks(phone, [taskId], TOMORROW);
    expect(describeTimeboxes(phone, TOMORROW)).toEqual([]);
    expect(getTask().fixedTime).toBe('16:00');
  });

  test('returns to its day on Undo', () => {
    moveTasks(phone, [taskId], TOMORROW)();
    expect([describeTimeboxes(phone), describeTimeboxes(phone, TOMORROW)]).toEqual([
      ['16:00-16:30 planned'],
      [],
    ]);
  });

  test('of a format 1 timebox, which has no date, moves too', () => {
    const storedTaskId = seedTask(phone, { title: 'Dentist' });
    seedTimebox(phone, { taskId: storedTaskId, time: '11:00', durationMinutes: 45, isFixed: true });
    moveTasks(phone, [storedTaskId], TOMORROW);
    expect(describeTimeboxes(phone, TOMORROW)).toEqual(['11:00-11:45 planned']);
  });
});

describe('a changed estimate', () => {
  test('resizes the only upcoming timebox', () => {
    placeTask('08:00-08:30', '14:00-14:30');
    setTaskEstimate(phone, getTask(), 50);
    expect(describeTimeboxes(phone)).toEqual(['08:00-08:30 missed', '14:00-15:00 planned']);
  });

  test('leaves two upcoming timeboxes unchanged', () => {
    placeTask('10:00-10:30', '14:00-14:30');
    setTaskEstimate(phone, getTask(), 90);
    expect(describeTimeboxes(phone)).toEqual(['10:00-10:30 planned', '14:00-14:30 planned']);
  });

  test('excludes a done sitting', () => {
    const [firstId] = placeTask('10:00-10:30', '14:00-14:30');
    checkTimebox(phone, firstId);
    setTaskEstimate(phone, getTask(), 90);
    expect(describeTimeboxes(phone)).toEqual(['10:00-10:30 done', '14:00-15:00 planned']);
  });
});

describe('checking a timebox of a long task', () => {
  beforeEach(() => {
    taskId = seedTask(phone, { title: 'Essay', estimateMin: 240 });
  });

  test('finishes only that sitting while work is left', () => {
    checkTimebox(phone, placeTask('10:00-12:00')[0]);
    expect([describeTimeboxes(phone), getTask().status]).toEqual([['10:00-12:00 done'], 'open']);
  });

  test('completes the task if the timebox holds all of it', () => {
    checkTimebox(phone, placeTask('10:00-14:00')[0]);
    expect(getTask().status).toBe('done');
  });

  test('completes the task if the sittings of the day hold all of it', () => {
    placeTask('10:00-12:00', '14:00-16:00').forEach((id) => checkTimebox(phone, id));
    expect(getTask().status).toBe('done');
  });

  test('completes the task if earlier focus covers the rest', () => {
    const fields = { taskId, blockEnabled: false, blockedAttempts: 0, focusIntervals: [] };
    seedRecord(phone, 'focusSession', createSession('06:00-08:00', fields));
    checkTimebox(phone, placeTask('10:00-12:00')[0]);
    expect(getTask().status).toBe('done');
  });
});

describe('checks', () => {
  test('the first of two sittings finishes that sitting only', () => {
    checkTimebox(phone, placeTask('10:00-10:30', '14:00-14:30')[0]);
    expect(describeTimeboxes(phone)).toEqual(['10:00-10:30 done', '14:00-14:30 planned']);
    expect(getTask().status).toBe('open');
  });

  test('the last sitting completes the task and leaves a missed one missed', () => {
    checkTimebox(phone, placeTask('08:00-08:30', '14:00-14:30')[1]);
    expect(describeTimeboxes(phone)).toEqual(['08:00-08:30 missed', '14:00-14:30 done']);
    expect(getTask().status).toBe('done');
  });

  test('checking a task leaves its missed timebox missed', () => {
    placeTask('08:00-08:30');
    setTaskStatus(phone, [taskId], 'done');
    expect(describeTimeboxes(phone)).toEqual(['08:00-08:30 missed']);
  });

  test('checking a task after its fixed time finishes that timebox', () => {
    seedTimebox(phone, { taskId, time: '08:00', isFixed: true });
    setTaskStatus(phone, [taskId], 'done');
    expect(listEntries(phone)).toMatchObject([{ status: 'done' }]);
  });

  test('a missed fixed time stays missed if the task was placed again', () => {
    seedTimebox(phone, { taskId, time: '08:00', isFixed: true });
    placeTask('14:00-14:30');
    setTaskStatus(phone, [taskId], 'done');
    expect(listEntries(phone)).toMatchObject([{ status: 'missed' }, { status: 'done' }]);
  });

  test('checking a missed timebox makes it and its task done', () => {
    checkTimebox(phone, placeTask('08:00-08:30')[0]);
    expect([describeTimeboxes(phone), getTask().status]).toEqual([['08:00-08:30 done'], 'done']);
  });

  test('Undo of a check restores the timebox and the task', () => {
    checkTimebox(phone, placeTask('08:00-08:30')[0])();
    expect([describeTimeboxes(phone), getTask().status]).toEqual([['08:00-08:30 missed'], 'open']);
  });

  test('unchecking the last sitting reopens it and the task, but no earlier sitting', () => {
    const ids = placeTask('10:00-10:30', '14:00-14:30');
    ids.forEach((id) => checkTimebox(phone, id));
    uncheckTimebox(phone, ids[1]);
    expect(describeTimeboxes(phone)).toEqual(['10:00-10:30 done', '14:00-14:30 planned']);
    expect(getTask().status).toBe('open');
  });

  test('moving a done timebox reopens it and its task', () => {
    const [id] = placeTask('10:00-10:30');
    checkTimebox(phone, id);
    moveTimebox(phone, id, toInterval('11:00-11:30'));
    expect([describeTimeboxes(phone), getTask().status]).toEqual([['11:00-11:30 planned'], 'open']);
  });

  test('resizing a done timebox leaves it done', () => {
    const [id] = placeTask('10:00-10:30');
    checkTimebox(phone, id);
    moveTimebox(phone, id, toInterval('10:00-11:00'));
    expect(describeTimeboxes(phone)).toEqual(['10:00-11:00 done']);
  });
});

test('a timebox that is moved off its task’s day stays visible', () => {
  const [id] = placeTask('23:30-23:45');
  moveTimebox(phone, id, { start: toInstant('10:00', TOMORROW), end: toInstant('10:30', TOMORROW) });
  expect(describeTimeboxes(phone, TOMORROW)).toEqual(['10:00-10:30 planned']);
});
