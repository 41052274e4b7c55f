import { screen } from '@testing-library/react-native';

import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';

function seedDay(context) {
  const taskId = seedTask(context, { title: 'Write intro', priority: 1 });
  seedTimebox(context, { taskId, time: '10:00', durationMinutes: 75 });
  seedTask(context, { title: 'Book dentist' });
}

function querySelectedTab(name) {
  return screen.queryByRole('tab', { name, selected: true });
}

test.each([
  ['brainstorm', 'Next: Prioritize', 'Step 2: Prioritize'],
  ['prioritize', 'Next: Timebox', 'Step 3: Timebox'],
])('advances from %s with "%s"', async (step, buttonLabel, expectedTabName) => {
  await renderApp({ link: `plan?step=${step}`, seed: seedDay });
  await pressControl(buttonLabel);
  expect(querySelectedTab(expectedTabName)).toBeOnTheScreen();
});

test('resumes at the step reached after a relaunch', async () => {
  const services = await renderApp({ link: 'plan', seed: seedDay });
  await pressControl('Step 3: Timebox');
  await relaunchApp(services, { link: 'plan' });
  expect(querySelectedTab('Step 3: Timebox')).toBeOnTheScreen();
});

test('does not mark an empty day as planned when Finish is only viewed', async () => {
  const services = await renderApp({ link: 'plan' });
  await pressControl('Step 4: Finish');
  expect((await readStoredRecords(services)).getRecord('dayPlan', TEST_TODAY)).toBeUndefined();
});

test('starts another day at its own step', async () => {
  await renderApp({ link: 'plan?step=timebox', seed: seedDay });
  await pressControl('Day to plan: Today');
  await pressControl('Friday, 15 January');
  expect(querySelectedTab('Step 1: Brainstorm')).toBeOnTheScreen();
});

test('keeps the chosen day across a visit to another tab', async () => {
  await renderApp({ link: 'plan?date=2027-01-13' });
  await pressControl('Habits');
  await pressControl('Plan');
  expect(screen.getByLabelText('Day to plan: Tomorrow')).toBeOnTheScreen();
});

test('ignores a malformed date in a link', async () => {
  await renderApp({ link: 'plan?date=2027-13-45' });
  expect(screen.getByLabelText('Day to plan: Today')).toBeOnTheScreen();
});

describe('once today is over', () => {
  const WORKING_DAY_MS = 13 * 3_600_000;

  test('opens on tomorrow when today is closed', async () => {
    const plan = { id: TEST_TODAY, date: TEST_TODAY, closedAt: TEST_NOW };
    await renderApp({ link: 'plan', seed: (context) => seedRecord(context, 'dayPlan', plan) });
    expect(screen.getByLabelText('Day to plan: Tomorrow')).toBeOnTheScreen();
  });

  test('opens on tomorrow after the working hours', async () => {
    const services = await renderApp({ link: 'plan' });
    await pressControl('Habits');
    await suspendApp(services, WORKING_DAY_MS);
    await pressControl('Plan');
    expect(screen.getByLabelText('Day to plan: Tomorrow')).toBeOnTheScreen();
  });

  test('keeps the day that is in view when the working hours end', async () => {
    const services = await renderApp({ link: 'plan' });
    await suspendApp(services, WORKING_DAY_MS);
    expect(screen.getByLabelText('Day to plan: Today')).toBeOnTheScreen();
  });

  test('opens on today when a link asks for it', async () => {
    const services = await renderApp();
    await relaunchApp(services, { afterMs: WORKING_DAY_MS, link: `plan?date=${TEST_TODAY}` });
    expect(screen.getByLabelText('Day to plan: Today')).toBeOnTheScreen();
  });
});

describe('after midnight', () => {
  const DAY_MS = 24 * 3_600_000;

  test('follows the date, also when it was opened with an explicit one', async () => {
    const services = await renderApp({ link: `plan?date=${TEST_TODAY}` });
    await suspendApp(services, DAY_MS);
    expect(screen.getByLabelText('Day to plan: Today')).toBeOnTheScreen();
  });

  test('leaves a planned day that has passed', async () => {
    const services = await renderApp({ link: 'plan?date=2027-01-13' });
    await suspendApp(services, 2 * DAY_MS);
    expect(screen.getByLabelText('Day to plan: Today')).toBeOnTheScreen();
  });

  test('starts the new day at Brainstorm', async () => {
    const services = await renderApp({ link: 'plan?step=prioritize', seed: seedDay });
    await suspendApp(services, DAY_MS);
    expect(querySelectedTab('Step 1: Brainstorm')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('summarizes the day', async () => {
    await renderApp({ link: 'plan?step=done', seed: seedDay });
    expect(screen.getByLabelText('2 tasks, 1 starred, 1h 15m timeboxed')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · 1h 15m · Priority')).toBeOnTheScreen();
    expect(screen.getByText('1 task needs a time')).toBeOnTheScreen();
  });

  test('records the day as planned', async () => {
    const services = await renderApp({ link: 'plan?step=done', seed: seedDay });
    await pressControl('Start my day');
    expect((await readStoredRecords(services)).getRecord('dayPlan', TEST_TODAY).stepReached).toBe('done');
  });

  test('leads to Today', async () => {
    await renderApp({ link: 'plan?step=done', seed: seedDay });
    await pressControl('Start my day');
    expect(querySelectedTab('Today')).toBeOnTheScreen();
  });

  test('names another planned day', async () => {
    await renderApp({ link: 'plan?step=done&date=2027-01-13' });
    await pressControl('Finish planning');
    expect(screen.getByText('Tomorrow is planned.')).toBeOnTheScreen();
  });

  test('links to another planned day', async () => {
    await renderApp({ link: 'plan?step=done&date=2027-01-13' });
    await pressControl('Finish planning');
    await pressControl('View');
    expect(screen.getByLabelText('Show Wednesday, 13 January')).toBeSelected();
  });
});
