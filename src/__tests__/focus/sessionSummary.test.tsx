import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, suspendApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { listStoredSessions, renderSession } from './focusSupport';

async function pressAfterTenMinutes(label, options) {
  const services = await renderSession(options);
  await suspendApp(services, 10 * MINUTE_MS);
  await pressControl(label);
  return services;
}

async function readStatuses(services) {
  const records = await readStoredRecords(services);
  return {
    session: records.listAll('focusSession')[0].state,
    task: records.getRecord('task', 'essay').status,
    timebox: records.getRecord('timebox', 'box').status,
  };
}

describe('Done', () => {
  test('completes the session, the task and the timebox', async () => {
    const services = await pressAfterTenMinutes('Done');
    expect(await readStatuses(services)).toEqual({ session: 'completed', task: 'done', timebox: 'done' });
  });

  test('Undo reopens the work and continues the session', async () => {
    const services = await pressAfterTenMinutes('Done');
    await pressControl('Undo');
    expect(await readStatuses(services)).toEqual({ session: 'running', task: 'open', timebox: 'planned' });
  });

  test('keeps a long task open', async () => {
    const services = await pressAfterTenMinutes('Done', { task: { estimateMin: 600 } });
    expect(await readStatuses(services)).toEqual({ session: 'completed', task: 'open', timebox: 'done' });
    expect(screen.getByText('10 min focused · 10 min of 10h')).toBeOnTheScreen();
  });
});

describe('after End', () => {
  test('shows the minutes focused', async () => {
    await pressAfterTenMinutes('End');
    expect(screen.getByText('10 min focused')).toBeOnTheScreen();
  });

  test('marking the task done completes the session and the timebox', async () => {
    const services = await pressAfterTenMinutes('End');
    await pressControl('Mark task done');
    expect(await readStatuses(services)).toEqual({ session: 'completed', task: 'done', timebox: 'done' });
  });

  test('Undo reopens a task that was marked done', async () => {
    const services = await pressAfterTenMinutes('End');
    await pressControl('Mark task done');
    await pressControl('Undo');
    expect(await readStatuses(services)).toEqual({ session: 'abandoned', task: 'open', timebox: 'planned' });
  });

  test('returning to Today keeps the work open', async () => {
    const services = await pressAfterTenMinutes('End');
    await pressControl('Back to Today');
    expect(screen.queryByText('Session ended')).toBeNull();
    expect(await readStatuses(services)).toEqual({ session: 'abandoned', task: 'open', timebox: 'planned' });
  });

  test('the task continues now for 10 minutes', async () => {
    await pressAfterTenMinutes('End');
    await pressControl('10 min now');
    expect(screen.getByText('of 10 min · ends at 09:20')).toBeOnTheScreen();
  });

  test('the task continues at the suggested time', async () => {
    await pressAfterTenMinutes('End');
    await pressControl(/^Today \d/);
    expect(screen.getByText(/^Continues today at \d/)).toBeOnTheScreen();
  });

  test('the task continues tomorrow', async () => {
    const services = await pressAfterTenMinutes('End');
    await pressControl('Tomorrow');
    expect((await readStoredRecords(services)).getRecord('task', 'essay').date).toBe('2027-01-13');
  });
});

describe('the next task', () => {
  function seedNextTasks(timeboxFields) {
    return (context) => {
      seedTask(context, { title: 'Stamps' });
      const taskId = seedTask(context, { id: 'dentist', title: 'Dentist' });
      seedTimebox(context, { taskId, time: '11:00', durationMinutes: 45, ...timeboxFields });
    };
  }

  test('starts with the length of its timebox', async () => {
    const services = await pressAfterTenMinutes('Done', { seed: seedNextTasks() });
    await pressControl('Start “Dentist”');
    expect(await listStoredSessions(services)).toContainEqual(
      expect.objectContaining({ taskId: 'dentist', plannedMin: 45, state: 'running' }),
    );
  });

  test('removes the Undo of the previous session when it starts', async () => {
    await pressAfterTenMinutes('Done', { seed: seedNextTasks() });
    await pressControl('Start “Dentist”');
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test('starts by itself after the break', async () => {
    const services = await pressAfterTenMinutes('Done', { seed: seedNextTasks() });
    await pressControl('Take 5 minutes first');
    await suspendApp(services, 6 * MINUTE_MS);
    expect(screen.getByText('44:00')).toBeOnTheScreen();
  });

  test('is not an appointment that is hours away', async () => {
    await pressAfterTenMinutes('Done', { seed: seedNextTasks({ isFixed: true }) });
    expect(screen.getByLabelText('Start “Stamps”')).toBeOnTheScreen();
  });
});

test('a session without a task offers only Back to Today', async () => {
  const services = await renderSession({
    task: { status: 'done' },
    session: { taskId: null, timeboxId: null, title: null },
  });
  await suspendApp(services, 25 * MINUTE_MS);
  expect(screen.getByLabelText('Back to Today')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mark task done')).toBeNull();
});
