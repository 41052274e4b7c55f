import { MAX_RECORD_BYTES } from '@/contracts/limits';
import { addRunningFocus, isSessionInProgress } from '@/domain/focus/focusSessions';
import { getSessionFields } from '@/domain/focus/focusTimer';
import { endTimer, endTimerIfDue, pauseTimer, resumeTimer } from '@/domain/timers/transitions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { createTimer, POMODORO, toInstant } from '../timers/timerFixtures';

describe('session record', () => {
  test('a completed pomodoro excludes its breaks', () => {
    const timer = endTimerIfDue(createTimer(POMODORO), toInstant(200));
    expect(getSessionFields(timer, toInstant(200))).toMatchObject({
      state: 'completed',
      plannedMin: 100,
      actualMin: 100,
      endedAt: toInstant(115),
    });
  });

  test('a session ended early is abandoned and excludes its pauses', () => {
    const resumedTimer = resumeTimer(pauseTimer(createTimer(POMODORO), toInstant(10)), toInstant(20));
    expect(getSessionFields(endTimer(resumedTimer, toInstant(23)), toInstant(23))).toMatchObject({
      state: 'abandoned',
      actualMin: 13,
      focusIntervals: [
        { start: TEST_NOW, end: toInstant(10) },
        { start: toInstant(20), end: toInstant(23) },
      ],
    });
  });

  test('a running session counts only its finished rounds', () => {
    expect(getSessionFields(createTimer(POMODORO), toInstant(40))).toMatchObject({
      state: 'running',
      actualMin: 25,
    });
  });

  test.each([
    ['in its first round', 10, 10],
    ['in a break', 28, 25],
    ['in its second round', 40, 35],
    ['after its end', 200, 100],
  ])(
    'a pomodoro that was last written at its start counts its focus %s',
    (_name, minutes, expectedMinutes) => {
      const session = getSessionFields(createTimer(POMODORO), TEST_NOW);
      expect(addRunningFocus(session, toInstant(minutes)).actualMin).toBe(expectedMinutes);
    },
  );

  test('a paused session gains no minutes', () => {
    const session = getSessionFields(pauseTimer(createTimer(POMODORO), toInstant(10)), toInstant(10));
    expect(addRunningFocus(session, toInstant(20)).actualMin).toBe(10);
  });

  test('a sleep session has no focus minutes', () => {
    const timer = endTimerIfDue(createTimer({ mode: 'sleep', wakeAt: toInstant(480) }), toInstant(500));
    expect(getSessionFields(timer, toInstant(500))).toMatchObject({ state: 'completed', actualMin: 0 });
  });

  test('a session with 1,000 pauses still fits in a record', () => {
    let timer = createTimer(POMODORO);
    for (let index = 0; index < 1000; index += 1) {
      timer = resumeTimer(pauseTimer(timer, TEST_NOW + index * 2000 + 1000), TEST_NOW + index * 2000 + 2000);
    }
    expect(JSON.stringify(getSessionFields(timer, toInstant(60))).length).toBeLessThan(
      MAX_RECORD_BYTES - 2000,
    );
  });

  test('a running session is no longer in progress after its end, although its device never reported it', () => {
    const session = getSessionFields(createTimer(POMODORO), TEST_NOW);
    expect([114, 115].map((minute) => isSessionInProgress(session, toInstant(minute)))).toEqual([
      true,
      false,
    ]);
  });
});
