import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createServicesAt } from '@test/support/createServicesAt';
import { pressControl } from '@test/support/interactions';
import { renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields, REMOVED_STEPS } from './createRoutineFields';

const createSeed = (fields) => (context) => seedRecord(context, 'routine', createRoutineFields(fields));

test('a tap on tomorrow’s routine shows it instead of starting it', async () => {
  await renderApp({ link: 'today?date=2027-01-13', seed: createSeed({ startTime: '09:15' }) });
  await pressControl(/^Morning, .*, routine$/);
  expect(screen.getByText('Coming up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Step done')).toBeNull();
});

test('a tap on a past run shows its result', async () => {
  await renderApp({
    link: 'today?date=2027-01-11',
    seed(context) {
      createSeed({ startTime: '09:15', createdAt: 0 })(context);
      const endedAt = Date.parse('2027-01-11T09:20Z');
      seedRecord(context, 'routineRun', {
        routineId: 'morning',
        date: '2027-01-11',
        completedSteps: 1,
        totalSteps: 3,
        endedAt,
      });
    },
  });
  await pressControl('Morning, 09:15 – 09:28, routine, 1 of 3 steps');
  expect(screen.getByText('1 of 3 steps done')).toBeOnTheScreen();
});

test('a 23:45 routine run at 00:03 keeps the coming night’s reminder', async () => {
  const services = createServicesAt('2027-01-13T00:03');
  await services.notifier.requestPermission();
  await renderApp({
    services,
    link: 'routines',
    seed: createSeed({ startTime: '23:45', isReminderOn: true }),
  });
  await pressControl('Start Morning');
  await suspendApp(services, 13 * MINUTE_MS);
  expect(await services.notifier.listPendingNotifications()).toContainEqual(
    expect.objectContaining({ fireAt: Date.parse('2027-01-13T23:45Z') }),
  );
});

test('a routine that a merge left without steps leads to its editor', async () => {
  // The preset's ScrollView has no native node, which the editor's auto-scroll needs.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  await renderApp({ link: 'routines', seed: createSeed({ steps: REMOVED_STEPS }) });
  await pressControl('Add steps to Morning');
  expect(screen.getByLabelText('Delete routine')).toBeOnTheScreen();
});
