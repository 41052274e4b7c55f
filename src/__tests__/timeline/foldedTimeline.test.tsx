import { screen } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';
import { listTimeboxLabels, resizeTimebox, seedTaskWithTimebox } from '@test/support/timeline';

import { createSession } from './fixtures';

function seedDay(context) {
  seedTaskWithTimebox(context, 'Report', '09:00', { durationMinutes: 60 });
  seedTaskWithTimebox(context, 'Call', '12:00', { durationMinutes: 15 });
  seedTaskWithTimebox(context, 'Gym', '17:00', { durationMinutes: 60 });
}

test('a tap on a folded gap adds a timebox at its start', async () => {
  await renderApp({ seed: seedDay });
  await pressControl('Add at 10:00, 2h free');
  await pressControl('Break or other');
  await pressControl('Lunch');
  await pressControl('Add timebox');
  expect(listTimeboxLabels()).toContain('Lunch, 10:00 – 10:30, planned, fixed time');
});

test('a box of 15 minutes has a check', async () => {
  await renderApp({ seed: seedDay });
  await pressControl('Done: Call');
  expect(listTimeboxLabels()).toContain('Call, 12:00 – 12:15, done');
});

test('a box resizes at the scale of the linear grid', async () => {
  await renderApp({ seed: seedDay });
  await resizeTimebox('Gym', { fromMinutes: 60, toMinutes: 90 });
  expect(listTimeboxLabels()).toContain('Gym, 17:00 – 18:30, planned');
});

test('a box names the deadline of its task', async () => {
  await renderApp({
    seed(context) {
      const taskId = seedTask(context, { title: 'Essay', dueDate: TEST_TODAY });
      seedTimebox(context, { taskId, time: '14:00', durationMinutes: 90 });
    },
  });
  expect(screen.getByText('Until 15:30 · Due today')).toBeOnTheScreen();
});

test.each([
  ['running', 'In focus'],
  ['paused', 'Paused'],
])('a box with a %s session reads "%s"', async (state, note) => {
  await renderApp({
    link: 'plan?step=timebox',
    seed(context) {
      const taskId = seedTaskWithTimebox(context, 'Report', '09:00');
      const fields = {
        state,
        taskId,
        timeboxId: 'Report',
        blockEnabled: false,
        blockedAttempts: 0,
        focusIntervals: [],
      };
      seedRecord(context, 'focusSession', createSession('09:00-09:30', fields));
    },
  });
  expect(screen.getByText(`09:00 · ${note}`)).toBeOnTheScreen();
});
