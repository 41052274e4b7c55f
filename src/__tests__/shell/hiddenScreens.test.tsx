import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

const HIDDEN = { includeHiddenElements: true };

async function leaveTodayForFiveMinutes() {
  const services = await renderApp({
    seed: (context) => seedTimebox(context, { taskId: seedTask(context, { title: 'Essay' }), time: '09:00' }),
  });
  await pressControl('Routines');
  await advanceTime(services, 5 * MINUTE_MS);
}

test('a hidden tab does not follow the clock', async () => {
  await leaveTodayForFiveMinutes();
  expect(screen.getByLabelText('Now, 09:00', HIDDEN)).toBeOnTheScreen();
});

test('a tab catches up when it is shown again', async () => {
  await leaveTodayForFiveMinutes();
  await pressControl('Today');
  expect(screen.getByLabelText('Now, 09:05')).toBeOnTheScreen();
});
