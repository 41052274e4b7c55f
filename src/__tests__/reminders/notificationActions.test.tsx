import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords, relaunchApp, renderApp, settleApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';
import { tapNotification } from '@test/support/tapNotification';

function seedTimedTask(context) {
  seedTask(context, { id: 'task', title: 'Write intro' });
  seedTimebox(context, { id: 'box', taskId: 'task', time: '09:30' });
}

function seedRoutine(context) {
  const steps = [{ id: 'step', title: 'Stretch', minutes: 10 }];
  const fields = { name: 'Morning', startTime: '09:30', isReminderOn: true, days: [2], createdAt: 0 };
  seedRecord(context, 'routine', { id: 'routine', steps, ...fields });
}

/** Returns the last notification that is delivered during `minutes` in the background. */
async function waitForNotification(services, minutes) {
  const delivered = services.notifier.deliverNotifications(services.clock.getNow() + minutes * MINUTE_MS);
  await suspendApp(services, minutes * MINUTE_MS);
  return delivered.at(-1);
}

/** Starts at 09:00 and returns at 09:30, when the reminder arrives. */
async function renderWithReminder(seed = seedTimedTask) {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  await renderApp({ services, seed });
  return { services, reminder: await waitForNotification(services, 30) };
}

async function pressFromColdStart(services, notification, action) {
  await settleApp();
  screen.unmount();
  services.notifier.tapNotification(notification, action);
  await relaunchApp(services);
}

const listStored = async (services, type) => (await readStoredRecords(services)).listAll(type);

describe('a timebox reminder', () => {
  test('Start runs a session on the timebox from a cold start', async () => {
    const { services, reminder } = await renderWithReminder();
    await pressFromColdStart(services, reminder, 'start');
    expect(await listStored(services, 'focusSession')).toMatchObject([
      { timeboxId: 'box', state: 'running', plannedMin: 30 },
    ]);
    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  test('Done completes the task and offers Undo', async () => {
    const { services, reminder } = await renderWithReminder();
    await tapNotification(services, reminder, 'done');
    expect(await listStored(services, 'task')).toMatchObject([{ status: 'done' }]);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  test('Snooze repeats it once after ten minutes, also when delivered again to a later launch', async () => {
    const { services, reminder } = await renderWithReminder();
    await tapNotification(services, reminder, 'snooze');
    const pending = services.notifier.getPendingNotifications();
    await suspendApp(services, 3 * MINUTE_MS);
    await pressFromColdStart(services, reminder, 'snooze');
    expect(pending.map(({ fireAt }) => new Date(fireAt).toISOString().slice(11, 16))).toEqual(['09:40']);
    expect(services.notifier.getPendingNotifications()).toEqual(pending);
  });

  test.each([
    ['was removed', { id: 'removed' }, 'That timebox is no longer on your timeline'],
    ['has moved', { start: 0 }, 'This timebox has changed since that reminder'],
  ])('Done changes nothing when the timebox %s', async (_, subjectFields, expectedMessage) => {
    const { services, reminder } = await renderWithReminder();
    await tapNotification(
      services,
      { ...reminder, subject: { ...reminder.subject, ...subjectFields } },
      'done',
    );
    expect(await listStored(services, 'task')).toMatchObject([{ status: 'open' }]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Start does not end another timer', async () => {
    const { services, reminder } = await renderWithReminder((context) => {
      seedTimedTask(context);
      seedTimebox(context, { id: 'other', title: 'Inbox', time: '09:15', durationMinutes: 60 });
    });
    const otherReminder = services.notifier
      .getDeliveredNotifications()
      .find(({ id }) => id === 'timebox-other');
    await tapNotification(services, otherReminder, 'start');
    await tapNotification(services, reminder, 'start');
    expect(await listStored(services, 'focusSession')).toMatchObject([
      { timeboxId: 'other', state: 'running' },
    ]);
  });
});

test('the nudge’s Shift my day previews the shift', async () => {
  const { services } = await renderWithReminder();
  await pressFromColdStart(services, await waitForNotification(services, 10), 'shift');
  expect(screen.getByLabelText('Shift')).toBeEnabled();
});

describe('a timer’s last alert', () => {
  async function renderWithLastAlert(seed) {
    const { services, reminder } = await renderWithReminder(seed);
    await tapNotification(services, reminder, 'start');
    return { services, alert: await waitForNotification(services, 31) };
  }

  test('Done completes the task', async () => {
    const { services, alert } = await renderWithLastAlert();
    await pressFromColdStart(services, alert, 'done');
    expect(await listStored(services, 'task')).toMatchObject([{ status: 'done' }]);
  });

  test('5 more minutes starts one session when delivered twice', async () => {
    const { services, alert } = await renderWithLastAlert();
    await tapNotification(services, alert, 'extend');
    await tapNotification(services, alert, 'extend');
    const sessions = await listStored(services, 'focusSession');
    expect(sessions.filter(({ plannedMin }) => plannedMin === 5)).toMatchObject([
      { taskId: 'task', state: 'running' },
    ]);
  });

  test('5 more minutes resumes the last step of a routine', async () => {
    const { services, alert } = await renderWithLastAlert(seedRoutine);
    await tapNotification(services, alert, 'extend');
    expect(services.notifier.getTimerStatus().current.label).toBe('Stretch until 10:06');
  });

  test('Done changes nothing once a later timer has started', async () => {
    const { services, alert } = await renderWithLastAlert();
    await tapNotification(services, alert, 'extend');
    await tapNotification(services, alert, 'done');
    expect(await listStored(services, 'task')).toMatchObject([{ status: 'open' }]);
  });

  test('leaves no timer on the lock screen', async () => {
    const { services } = await renderWithLastAlert();
    expect(services.notifier.getTimerStatus()).toBeNull();
  });
});

test('the routine runner warns while its alerts cannot be delivered', async () => {
  const { services, reminder } = await renderWithReminder(seedRoutine);
  await tapNotification(services, reminder, 'start');
  services.notifier.setPermissionStatus('denied');
  await suspendApp(services, 1000);
  expect(screen.getByText('You won’t hear when time is up')).toBeOnTheScreen();
});
