import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { recordStepReached } from '@/repositories/dayPlans';
import { setTaskStatus } from '@/repositories/tasks';
import { moveTimebox } from '@/repositories/timeboxEdits';
import { pressControl } from '@test/support/interactions';
import { relaunchApp, suspendApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import { tapNotification } from '@test/support/tapNotification';

import {
  formatFireTimes,
  listPendingTimes,
  PLAN_SWITCH,
  renderReminders,
  seedAfternoonTask,
  TIMEBOX_SWITCH,
  writeInApp,
} from './reminderSupport';

describe('plan reminder', () => {
  const settings = { planReminderOn: true, planReminderTime: '08:00' };

  test('arrives once a day while the app stays closed for three days', async () => {
    const { notifier, clock } = await renderReminders({ settings });
    screen.unmount();
    const delivered = notifier.deliverNotifications(clock.getNow() + 72 * HOUR_MS);
    expect(formatFireTimes(delivered)).toEqual(['2027-01-13T08:00', '2027-01-14T08:00', '2027-01-15T08:00']);
  });

  test('set in London moves to 08:00 Tokyo time when the app opens there', async () => {
    const services = await renderReminders({ settings });
    services.clock.setTimeZone('Asia/Tokyo');
    await suspendApp(services, HOUR_MS);
    const delivered = services.notifier.deliverNotifications(Date.parse('2027-01-13T23:59+09:00'));
    expect(delivered.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-01-13T08:00+09:00')]);
  });

  test('is cancelled for today once tomorrow is planned', async () => {
    const services = await renderReminders({ settings: { ...settings, planReminderTime: '10:00' } });
    expect(listPendingTimes(services)[0]).toBe('2027-01-12T10:00');
    await writeInApp((context) => recordStepReached(context, '2027-01-13', 'done'));
    expect(listPendingTimes(services)[0]).toBe('2027-01-13T10:00');
  });

  test.each([
    ['is skipped when tomorrow’s tasks all have a time', {}, 0, '2027-01-13T10:00'],
    ['stays while a task of tomorrow has no time', {}, 1, '2027-01-12T10:00'],
    ['stays when tomorrow has only a repeating task', { seriesId: 'series' }, 0, '2027-01-12T10:00'],
  ])('%s', async (_, taskFields, untimedCount, expectedTime) => {
    const date = '2027-01-13';
    const seed = (context) => {
      const taskId = seedTask(context, { title: 'Write intro', date, ...taskFields });
      seedTimebox(context, { taskId, date, time: '14:00' });
      if (untimedCount > 0) seedTask(context, { title: 'Call Sam', date });
    };
    const services = await renderReminders({ settings: { ...settings, planReminderTime: '10:00' }, seed });
    expect(listPendingTimes(services)[0]).toBe(expectedTime);
  });

  test('is labelled by its hour', async () => {
    await renderReminders({ settings: { ...settings, planReminderTime: '20:00' } });
    expect(screen.getByLabelText('Remind me each evening to plan tomorrow')).toBeChecked();
  });

  test('is cancelled by its switch', async () => {
    const services = await renderReminders({ settings });
    await pressControl(PLAN_SWITCH);
    expect(listPendingTimes(services)).toEqual([]);
  });
});

describe('timebox reminder', () => {
  const options = { settings: { timeboxNudgeOn: false }, seed: seedAfternoonTask };

  async function moveTimeboxToThreePm() {
    const start = Date.parse('2027-01-12T15:00Z');
    await writeInApp((context) => moveTimebox(context, 'box', { start, end: start + HOUR_MS }));
  }

  async function renderAndRelaunchTwice() {
    const services = await renderReminders(options);
    await relaunchApp(services);
    return relaunchApp(services, { link: 'settings' });
  }

  test('stays a single notification through two relaunches', async () => {
    const services = await renderAndRelaunchTwice();
    expect(listPendingTimes(services)).toEqual(['2027-01-12T14:00']);
  });

  test('moves with its timebox', async () => {
    const services = await renderAndRelaunchTwice();
    await moveTimeboxToThreePm();
    expect(listPendingTimes(services)).toEqual(['2027-01-12T15:00']);
  });

  test('is cancelled when its task is completed early', async () => {
    const services = await renderAndRelaunchTwice();
    await moveTimeboxToThreePm();
    await suspendApp(services, 4 * HOUR_MS);
    await writeInApp((context) => setTaskStatus(context, ['task'], 'done'));
    expect(listPendingTimes(services)).toEqual([]);
  });

  test('of a later day is not cancelled while a relaunch loads that day', async () => {
    const seed = (context) => seedTimebox(context, { title: 'Dentist', date: '2027-01-20', time: '14:00' });
    const services = await renderReminders({ ...options, seed });
    await relaunchApp(services);
    expect(listPendingTimes(services)).toEqual(['2027-01-20T14:00']);
    expect(services.notifier.cancelNotification).not.toHaveBeenCalled();
  });

  test('is scheduled again at launch, in case a force stop removed its alarm', async () => {
    const services = await renderReminders(options);
    services.notifier.scheduleNotification.mockClear();
    await relaunchApp(services);
    expect(services.notifier.scheduleNotification.mock.calls).toMatchObject([[{ id: 'timebox-box' }]]);
  });

  test('follows the chosen lead time', async () => {
    const services = await renderReminders(options);
    await pressControl('10 minutes before');
    expect(listPendingTimes(services)).toEqual(['2027-01-12T13:50']);
  });

  test('fires at the start of a timebox that is added inside the lead time', async () => {
    const services = await renderReminders({
      settings: { timeboxReminderLeadMin: 30, timeboxNudgeOn: false },
    });
    await writeInApp((context) => seedTimebox(context, { title: 'Call Sam', time: '09:15' }));
    expect(listPendingTimes(services)).toEqual(['2027-01-12T09:15']);
  });

  test('does not fire again at the start after it has fired early', async () => {
    const settings = { timeboxReminderLeadMin: 30, timeboxNudgeOn: false };
    const services = await renderReminders({ ...options, settings });
    services.notifier.deliverNotifications(Date.parse('2027-01-12T13:30Z'));
    await relaunchApp(services, { afterMs: 4.75 * HOUR_MS });
    expect(listPendingTimes(services)).toEqual([]);
  });

  test('opens its timebox when tapped on another screen', async () => {
    const services = await renderReminders(options);
    await tapNotification(services, services.notifier.getPendingNotifications()[0]);
    expect(screen.queryByLabelText(PLAN_SWITCH)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
    expect(screen.getByText('Write intro')).toBeOnTheScreen();
  });

  describe('that cannot be scheduled', () => {
    async function turnOnWithSchedulingFailure() {
      const services = await renderReminders({
        settings: { timeboxReminderOn: false, timeboxNudgeOn: false },
        seed: seedAfternoonTask,
      });
      services.notifier.scheduleNotification.mockRejectedValueOnce(new Error('alarm limit'));
      await pressControl(TIMEBOX_SWITCH);
      return services;
    }

    test('is reported', async () => {
      await turnOnWithSchedulingFailure();
      expect(screen.getByText('Your reminders couldn’t be updated')).toBeOnTheScreen();
    });

    test('is scheduled on the next resume', async () => {
      const services = await turnOnWithSchedulingFailure();
      await suspendApp(services, 1000);
      expect(listPendingTimes(services)).toEqual(['2027-01-12T14:00']);
    });
  });
});

test('the deadline switch schedules a reminder for a task in Later', async () => {
  const seed = (context) =>
    seedTask(context, { title: 'File tax return', date: null, dueDate: '2027-01-15' });
  const services = await renderReminders({ seed });
  await pressControl(/^Remind me of deadlines/);
  expect(listPendingTimes(services)).toEqual(['2027-01-15T08:00']);
});

describe('a delivered reminder', () => {
  async function renderWithDeliveredReminder(settings, durationMs) {
    const services = await renderReminders({ settings, seed: seedAfternoonTask });
    services.notifier.deliverNotifications(services.clock.getNow() + durationMs);
    await suspendApp(services, durationMs);
    expect(services.notifier.getDeliveredNotifications()).toHaveLength(1);
    return services;
  }

  const renderWithTimeboxReminder = () =>
    renderWithDeliveredReminder({ timeboxReminderOn: true }, 5 * HOUR_MS);
  const renderWithPlanReminder = () =>
    renderWithDeliveredReminder(
      { planReminderOn: true, planReminderTime: '10:00', timeboxReminderOn: false },
      HOUR_MS,
    );

  test('is dismissed when its task is checked', async () => {
    const { notifier } = await renderWithTimeboxReminder();
    await writeInApp((context) => setTaskStatus(context, ['task'], 'done'));
    expect(notifier.getDeliveredNotifications()).toEqual([]);
  });

  test('is dismissed when its timebox moves', async () => {
    const { notifier } = await renderWithTimeboxReminder();
    const start = Date.parse('2027-01-12T16:00Z');
    await writeInApp((context) => moveTimebox(context, 'box', { start, end: start + HOUR_MS }));
    expect(notifier.getDeliveredNotifications()).toEqual([]);
  });

  test('is dismissed after its timebox ends', async () => {
    const services = await renderWithTimeboxReminder();
    await suspendApp(services, 2 * HOUR_MS);
    expect(services.notifier.getDeliveredNotifications()).toEqual([]);
  });

  test('is dismissed once tomorrow is planned', async () => {
    const { notifier } = await renderWithPlanReminder();
    await writeInApp((context) => recordStepReached(context, '2027-01-13', 'done'));
    expect(notifier.getDeliveredNotifications()).toEqual([]);
  });

  test('is dismissed at a launch on the next day', async () => {
    const services = await renderWithPlanReminder();
    await relaunchApp(services, { afterMs: 20 * HOUR_MS });
    expect(services.notifier.getDeliveredNotifications()).toEqual([]);
  });
});

describe('leaving the account', () => {
  const options = { settings: { planReminderOn: true, timeboxReminderOn: true }, seed: seedAfternoonTask };

  test('sign-out removes the pending and the delivered notifications', async () => {
    const services = await renderReminders({ ...options, account: 'free' });
    expect(services.notifier.deliverNotifications(Date.parse('2027-01-12T14:00Z'))).toHaveLength(1);
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    expect(listPendingTimes(services)).toEqual([]);
    expect(services.notifier.getDeliveredNotifications()).toEqual([]);
  });

  test('Delete data removes the pending and the delivered notifications', async () => {
    const services = await renderReminders(options);
    expect(services.notifier.deliverNotifications(Date.parse('2027-01-12T14:00Z'))).toHaveLength(1);
    await pressControl('Delete data');
    await pressControl('Delete everything');
    expect(listPendingTimes(services)).toEqual([]);
    expect(services.notifier.getDeliveredNotifications()).toEqual([]);
  });
});
