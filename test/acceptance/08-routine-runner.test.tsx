import { screen } from '@testing-library/react-native';

import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';
import { pressControl } from '../support/interactions';
import { advanceTime, readStoredRecords, renderApp } from '../support/renderApp';
import { seedRecord } from '../support/seeds';

test('a routine with steps of 1 and 2 minutes advances by itself and logs a run with 2 completed steps', async () => {
  const steps = [
    { id: 'water', title: 'Drink water', minutes: 1 },
    { id: 'stretch', title: 'Stretch', minutes: 2 },
  ];
  const routine = { name: 'Morning', days: [], isReminderOn: false, steps, createdAt: TEST_NOW };
  const services = await renderApp({
    link: 'routines',
    seed: (context) => seedRecord(context, 'routine', routine),
  });

  await pressControl('Start Morning');
  expect(screen.getByText('Step 1 of 2 · Finish at 09:03')).toBeOnTheScreen();

  await advanceTime(services, 60_000);
  expect(screen.getByText('Step 2 of 2 · Finish at 09:03')).toBeOnTheScreen();

  await advanceTime(services, 120_000);
  expect(screen.getByText('2 of 2 steps done')).toBeOnTheScreen();
  const records = await readStoredRecords(services);
  expect(records.listAll('routineRun')).toMatchObject([
    { date: TEST_TODAY, completedSteps: 2, totalSteps: 2 },
  ]);
});
