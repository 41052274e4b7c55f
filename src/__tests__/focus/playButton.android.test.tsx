import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { seedBlockList } from '../blocker/blockingSeeds';
import { listStoredSessions } from './focusSupport';

test('Play starts at once with the timebox’s length and the last blocking choice', async () => {
  const services = await renderApp({
    account: 'pro',
    seed(context) {
      seedBlockList(context);
      const taskId = seedTask(context, { title: 'Essay' });
      seedTimebox(context, { taskId, time: '09:00', durationMinutes: 45 });
    },
  });
  await pressControl('Start Essay');
  expect(await listStoredSessions(services)).toMatchObject([
    { state: 'running', plannedMin: 45, blockEnabled: true },
  ]);
});
