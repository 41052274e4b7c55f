import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { startFocusSession } from '@/repositories/timers';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { listStoredSessions } from '../focus/focusSupport';
import { createRoutineFields } from './createRoutineFields';

async function startRoutine() {
  const services = await renderApp({
    link: 'routines',
    seed: (context) => seedRecord(context, 'routine', createRoutineFields()),
  });
  await pressControl('Start Morning');
  return services;
}

async function listStoredRuns(services) {
  return (await readStoredRecords(services)).listAll('routineRun');
}

test('shows the step, its countdown, the next step and the finish time', async () => {
  await startRoutine();
  for (const text of ['Water', '01:00', 'Stretch', 'Step 1 of 3 · Finish at 09:13']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Done starts the next step and brings the finish forward', async () => {
  await startRoutine();
  await pressControl('Step done');
  expect(screen.getByText('Step 2 of 3 · Finish at 09:12')).toBeOnTheScreen();
});

test('adding a minute lengthens the step', async () => {
  await startRoutine();
  await pressControl('Add a minute');
  expect(screen.getByText('02:00')).toBeOnTheScreen();
});

test('a paused step does not advance', async () => {
  const services = await startRoutine();
  await pressControl('Pause');
  await suspendApp(services, 30 * MINUTE_MS);
  expect(screen.getByText('01:00')).toBeOnTheScreen();
});

test('advances across process death', async () => {
  const services = await startRoutine();
  await relaunchApp(services, { afterMs: 5 * MINUTE_MS, link: 'routine-runner' });
  expect(screen.getByText('Dress')).toBeOnTheScreen();
  expect(screen.getByText('08:00')).toBeOnTheScreen();
});

describe('a run with a skipped step', () => {
  async function finishRunWithSkippedStep() {
    const services = await startRoutine();
    for (const label of ['Step done', 'Skip step', 'Step done']) await pressControl(label);
    return services;
  }

  test('is logged', async () => {
    const services = await finishRunWithSkippedStep();
    expect(await listStoredRuns(services)).toMatchObject([{ completedSteps: 2, totalSteps: 3 }]);
  });

  test('shows that step as skipped', async () => {
    await finishRunWithSkippedStep();
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });
});

describe('a run with every step skipped', () => {
  async function skipEveryStep() {
    const services = await startRoutine();
    for (let index = 0; index < 3; index += 1) await pressControl('Skip step');
    return services;
  }

  test('is logged', async () => {
    const services = await skipEveryStep();
    expect(await listStoredRuns(services)).toMatchObject([{ completedSteps: 0, totalSteps: 3 }]);
  });

  test('does not show the routine as done', async () => {
    await skipEveryStep();
    await pressControl('Finish');
    expect(screen.getByText('0 of 1 today')).toBeOnTheScreen();
  });
});

test('a run keeps its steps when the routine is deleted', async () => {
  // The preset's ScrollView has no native node, which the editor's auto-scroll needs.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  const services = await startRoutine();
  for (const label of ['Minimise', 'Edit Morning', 'Delete routine']) await pressControl(label);
  await suspendApp(services, 13 * MINUTE_MS);
  expect(await listStoredRuns(services)).toMatchObject([{ completedSteps: 3, totalSteps: 3 }]);
});

test('a run that is ended early is logged with the steps done', async () => {
  const services = await startRoutine();
  await suspendApp(services, 2 * MINUTE_MS);
  await pressControl('End');
  await pressControl('End routine');
  expect(await listStoredRuns(services)).toMatchObject([{ completedSteps: 1, totalSteps: 3 }]);
});

test('a run of every step is summarised as complete', async () => {
  const services = await startRoutine();
  await suspendApp(services, 13 * MINUTE_MS);
  expect(screen.getByText('Routine complete')).toBeOnTheScreen();
});

test('a run with a skipped step is not summarised as complete', async () => {
  const services = await startRoutine();
  await pressControl('Skip step');
  await suspendApp(services, 13 * MINUTE_MS);
  expect(screen.getByText('Routine ended')).toBeOnTheScreen();
});

test('the list shows the run once the summary is closed', async () => {
  const services = await startRoutine();
  await suspendApp(services, 13 * MINUTE_MS);
  await pressControl('Finish');
  expect(screen.getByText('Done today')).toBeOnTheScreen();
});

test('the list shows the last run on the next day', async () => {
  const services = await startRoutine();
  await relaunchApp(services, { afterMs: 1440 * MINUTE_MS, link: 'routines' });
  expect(screen.getByText('Last run yesterday')).toBeOnTheScreen();
});

test('a minimised routine continues instead of restarting', async () => {
  const services = await startRoutine();
  await pressControl('Minimise');
  await suspendApp(services, 2 * MINUTE_MS);
  await pressControl('Continue Morning');
  expect(screen.getByText('Step 2 of 3 · Finish at 09:13')).toBeOnTheScreen();
});

test('a routine on Today’s timeline starts with a tap', async () => {
  await renderApp({
    seed: (context) => seedRecord(context, 'routine', createRoutineFields({ startTime: '09:15' })),
  });
  await pressControl(/^Morning, .*, routine$/);
  expect(screen.getByText('Step 1 of 3 · Finish at 09:13')).toBeOnTheScreen();
});

test('a routine that crosses midnight is on the next day’s timeline too', async () => {
  const routine = createRoutineFields({ startTime: '23:55', days: [1], createdAt: 0 });
  await renderApp({ seed: (context) => seedRecord(context, 'routine', routine) });
  expect(screen.getByLabelText(/^Morning, .*, routine$/)).toBeOnTheScreen();
});

test('the link tidebox://routine-runner with no run lands on the list', async () => {
  await renderApp({ link: 'routine-runner' });
  expect(screen.getByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
});

describe('while a focus session runs', () => {
  async function requestRoutineStart() {
    const services = await renderApp({
      link: 'routines',
      seed: (context) => {
        seedRecord(context, 'routine', createRoutineFields());
        startFocusSession(context, { plan: { mode: 'single', minutes: 25 }, blockEnabled: false });
      },
    });
    await suspendApp(services, 10 * MINUTE_MS);
    await pressControl('Start Morning');
    return services;
  }

  test('agreeing ends the session and starts the routine', async () => {
    const services = await requestRoutineStart();
    await pressControl('End it and start');
    expect(screen.getByText('Water')).toBeOnTheScreen();
    expect(await listStoredSessions(services)).toMatchObject([{ state: 'abandoned', actualMin: 10 }]);
  });

  test('declining keeps the session', async () => {
    const services = await requestRoutineStart();
    await pressControl('Keep it going');
    expect(await listStoredSessions(services)).toMatchObject([{ state: 'running' }]);
  });
});
