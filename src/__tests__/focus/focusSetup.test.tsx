import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { renderApp, suspendApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { toInstant } from '../timers/timerFixtures';
import { listStoredSessions, renderSession } from './focusSupport';

async function openSetup(options) {
  const services = await renderApp(options);
  await pressControl('More');
  await pressControl('Focus without a task');
  return services;
}

async function openTimebox(timebox) {
  const services = await renderApp({
    seed: (context) => {
      seedTask(context, { id: 'essay', title: 'Essay' });
      seedTimebox(context, { id: 'box', taskId: 'essay', ...timebox });
    },
  });
  await pressControl(/^Essay, \d/);
  return services;
}

describe('without a timebox', () => {
  test('starts the default length with no task', async () => {
    const services = await openSetup();
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([
      { mode: 'single', plannedMin: 25, taskId: null, state: 'running' },
    ]);
  });

  test('starts the length on the slider', async () => {
    await openSetup();
    fireEvent(screen.getByLabelText('Session length in minutes'), 'valueChange', 180);
    await pressControl('Start');
    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  test('starts the session length from Settings', async () => {
    const services = await renderApp({ link: 'settings' });
    await pressControl('Increase Session length');
    await pressControl('Back');
    await pressControl('Start focus');
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([{ plannedMin: 30 }]);
  });

  test('starts a pomodoro of 4 rounds of 25 minutes with 5-minute breaks by default', async () => {
    const services = await openSetup();
    await pressControl('Pomodoro');
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([
      { mode: 'pomodoro', plannedMin: 100, autoEndAt: toInstant(115) },
    ]);
  });

  test('starts on the chosen task', async () => {
    const services = await openSetup({
      seed: (context) => seedTask(context, { id: 'essay', title: 'Essay' }),
    });
    await pressControl('Choose a task');
    await pressControl('Essay');
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([{ taskId: 'essay', title: 'Essay' }]);
  });

  test('marks the current choice for screen readers', async () => {
    await openSetup({ seed: (context) => seedTask(context, { title: 'Essay' }) });
    await pressControl('Choose a task');
    expect(screen.getByLabelText('No task')).toBeSelected();
    expect(screen.getByLabelText('Essay')).not.toBeSelected();
  });

  test('a task chosen during its timebox is focused on in that timebox', async () => {
    const services = await renderApp({
      seed: (context) => {
        seedTask(context, { id: 'essay', title: 'Essay' });
        seedTimebox(context, { id: 'box', taskId: 'essay', time: '08:45' });
      },
    });
    for (const label of ['More', 'Focus without a task', 'Choose a task', 'Essay', 'Start'])
      await pressControl(label);
    expect(await listStoredSessions(services)).toMatchObject([{ timeboxId: 'box', plannedMin: 15 }]);
  });

  test('finds a task beyond the listed ones by search', async () => {
    await openSetup({
      seed: (context) =>
        Array.from({ length: 20 }, (_, index) => seedTask(context, { title: `Task ${index}` })),
    });
    await pressControl('Choose a task');
    await enterText('Find a task', 'task 19');
    expect(screen.getByLabelText('Task 19')).toBeOnTheScreen();
  });

  test('uses the pomodoro from Settings', async () => {
    const services = await openSetup();
    await pressControl('Pomodoro');
    await pressControl('Adjust in Settings');
    await pressControl('Decrease Pomodoro rounds');
    await pressControl('Back');
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([{ mode: 'pomodoro', plannedMin: 75 }]);
  });

  test('shows a warning when notifications are denied', async () => {
    const services = createFakeServices();
    services.notifier.setPermissionStatus('denied');
    await openSetup({ services });
    expect(screen.getByText('You won’t hear when time is up')).toBeOnTheScreen();
  });
});

describe('sleep', () => {
  test('shows the wake time as its end', async () => {
    await openSetup();
    await pressControl('Sleep');
    await pressControl('Start');
    expect(screen.getByText('Ends silently at 17:00')).toBeOnTheScreen();
  });

  test('completes at the wake time with no focus minutes', async () => {
    const services = await openSetup();
    await pressControl('Sleep');
    await pressControl('Start');
    await suspendApp(services, 480 * MINUTE_MS);
    expect(await listStoredSessions(services)).toMatchObject([
      { mode: 'sleep', state: 'completed', actualMin: 0 },
    ]);
  });

  test('refuses a wake time more than 12 hours away', async () => {
    const services = await openSetup();
    await pressControl('Sleep');
    await suspendApp(services, 481 * MINUTE_MS);
    expect(screen.getByText('Choose a time within the next 12 hours.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeDisabled();
  });
});

describe('from a timebox', () => {
  test('a running timebox fills in the time it has left', async () => {
    const services = await openTimebox({ time: '08:45', durationMinutes: 45 });
    await pressControl('Start');
    expect(await listStoredSessions(services)).toMatchObject([
      { plannedMin: 30, timeboxId: 'box', taskId: 'essay' },
    ]);
  });

  test('a later timebox fills in its whole length', async () => {
    await openTimebox({ time: '14:00', durationMinutes: 75 });
    expect(screen.getByText('75')).toBeOnTheScreen();
  });

  test('removing the timebox returns to Today', async () => {
    await openTimebox({ time: '14:00' });
    await pressControl('Edit this timebox');
    await pressControl('Remove from timeline');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('the timebox of the running session leads back to it', async () => {
    await renderSession({ link: 'today?timeboxId=box' });
    await pressControl('Back to the session');
    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });
});

test('set-up says that an early session leaves the timebox unchanged', async () => {
  await openTimebox({ time: '14:00' });
  expect(screen.getByText(/^This timebox is later on/)).toBeOnTheScreen();
});
