import { getBlockingIntervals } from '@/domain/timers/blockingIntervals';
import { pauseTimer } from '@/domain/timers/transitions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { createTimer, POMODORO, SINGLE, toInstant } from './timerFixtures';

describe('blocking intervals', () => {
  test('cover a pomodoro with its breaks', () => {
    const timer = createTimer(POMODORO, { blockEnabled: true });
    expect(getBlockingIntervals(timer)).toEqual([{ start: TEST_NOW, end: toInstant(115) }]);
  });

  test('are empty during a pause', () => {
    expect(
      getBlockingIntervals(pauseTimer(createTimer(SINGLE, { blockEnabled: true }), toInstant(1))),
    ).toEqual([]);
  });

  test('are empty with blocking off', () => {
    expect(getBlockingIntervals(createTimer(SINGLE))).toEqual([]);
  });
});
