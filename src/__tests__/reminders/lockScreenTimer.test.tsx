import { MINUTE_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { advanceTime } from '@test/support/renderApp';

import { renderSession } from '../focus/focusSupport';
import { POMODORO } from '../timers/timerFixtures';

test('the lock screen follows a change of phase while the app is open', async () => {
  const services = await renderSession({ session: { plan: POMODORO } });
  await advanceTime(services, 26 * MINUTE_MS);
  expect(services.notifier.getTimerStatus().current.label).toBe('Break until 09:30');
});

test('a pause stops the countdown on the lock screen', async () => {
  const services = await renderSession({ session: { plan: POMODORO } });
  await pressControl('Pause');
  expect(services.notifier.getTimerStatus().current.countdown).toBeNull();
});
