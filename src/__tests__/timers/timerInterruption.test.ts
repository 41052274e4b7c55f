import { MINUTE_MS } from '@/domain/dates/wallClock';
import { endTimer, pauseTimer } from '@/domain/timers/transitions';
import { deleteTask, setTaskStatus } from '@/repositories/tasks';
import { startFocusSession, timerValue, updateTimer } from '@/repositories/timers';
import { reconcileTimer } from '@/repositories/timerTarget';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

import { SINGLE } from './timerFixtures';

let phone, taskId;

const getTimer = () => phone.localValues.getValue(timerValue);
const advanceClock = (durationMs) => phone.clock.setNow(phone.clock.getNow() + durationMs);
const checkTask = () => setTaskStatus(phone, [taskId], 'done');

/** Runs `closeTask`, and its undo `delayMs` later. */
function closeAndUndo(closeTask, delayMs = 5000) {
  const undo = closeTask();
  reconcileTimer(phone);
  advanceClock(delayMs);
  undo();
  reconcileTimer(phone);
}

beforeEach(async () => {
  phone = await createGuestPhone();
  taskId = seedTask(phone, { title: 'Essay' });
  startFocusSession(phone, { plan: SINGLE, taskId, title: 'Essay', blockEnabled: false });
  advanceClock(10 * MINUTE_MS);
});
afterEach(disposePhones);

test.each([
  ['check', checkTask],
  ['drop', () => setTaskStatus(phone, [taskId], 'dropped')],
  ['delete', () => deleteTask(phone, taskId)],
])('Undo of a %s continues the timer as if it had not ended', (_name, closeTask) => {
  const runningTimer = getTimer();
  closeAndUndo(closeTask);

  expect(getTimer()).toEqual(runningTimer);
});

test('Undo leaves a paused timer paused', () => {
  updateTimer(phone, pauseTimer);
  const pausedTimer = getTimer();
  advanceClock(5 * MINUTE_MS);
  closeAndUndo(checkTask);

  expect(getTimer()).toEqual(pausedTimer);
});

test('reopening the task minutes later leaves the session completed', () => {
  closeAndUndo(checkTask, 2 * MINUTE_MS);

  expect(phone.records.listAll('focusSession')).toMatchObject([{ state: 'completed', actualMin: 10 }]);
});

test('Undo does not continue a timer that the user had ended', () => {
  updateTimer(phone, endTimer);
  const endedTimer = getTimer();
  closeAndUndo(checkTask);

  expect(getTimer()).toEqual(endedTimer);
});
