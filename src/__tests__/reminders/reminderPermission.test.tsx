import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';

import {
  listPendingTimes,
  OFFER,
  PLAN_SWITCH,
  renderReminders,
  seedAfternoonTask,
  SETTINGS_LINK,
  TIMEBOX_SWITCH,
} from './reminderSupport';

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { notifier } = await renderReminders({ permission: 'undetermined', link: 'today' });
    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested by the switch, which then schedules the reminders', async () => {
    const services = await renderReminders({ permission: 'undetermined' });
    await pressControl(PLAN_SWITCH);
    expect(screen.getByLabelText(PLAN_SWITCH)).toBeChecked();
    expect(listPendingTimes(services)[0]).toBe('2027-01-13T08:00');
  });

  test.each(['today', 'plan?step=done'])('is offered on %s once a task has a time', async (link) => {
    const services = await renderReminders({ permission: 'undetermined', link, seed: seedAfternoonTask });
    await pressControl(OFFER);
    expect(listPendingTimes(services)).toEqual(['2027-01-12T14:00', '2027-01-12T14:10']);
  });

  test('is not offered without a timebox', async () => {
    await renderReminders({ permission: 'undetermined', link: 'today' });
    expect(screen.queryByLabelText(OFFER)).not.toBeOnTheScreen();
  });

  test.each([OFFER, 'Dismiss reminder suggestion'])(
    'is not offered again after a refusal through "%s", although Android could still ask',
    async (label) => {
      const services = await renderReminders({
        permission: 'undetermined',
        link: 'today',
        seed: seedAfternoonTask,
      });
      services.notifier.setPermissionAnswer('undetermined');
      await pressControl(label);
      await relaunchApp(services);
      expect(screen.queryByLabelText(OFFER)).not.toBeOnTheScreen();
    },
  );

  test.each([PLAN_SWITCH, TIMEBOX_SWITCH])(
    'a refusal reverts "%s" and links to the system settings',
    async (label) => {
      const services = await renderReminders({ permission: 'undetermined' });
      services.notifier.setPermissionAnswer('denied');
      await pressControl(label);
      await pressControl(SETTINGS_LINK);
      expect(screen.getByLabelText(label)).not.toBeChecked();
      expect(services.openSystemSettings).toHaveBeenCalled();
      expect((await readStoredRecords(services)).listAll('settings')).toEqual([]);
    },
  );

  test('revoking it in the system settings shows the reminder as off, with a link to them', async () => {
    const services = await renderReminders({ settings: { planReminderOn: true } });
    services.notifier.setPermissionStatus('denied');
    await suspendApp(services, 1000);
    expect(screen.getByLabelText(PLAN_SWITCH)).not.toBeChecked();
    expect(screen.getByLabelText(SETTINGS_LINK)).toBeOnTheScreen();
  });

  test('revoking it in the system settings cancels the reminders', async () => {
    const services = await renderReminders({ settings: { planReminderOn: true } });
    services.notifier.setPermissionStatus('denied');
    await suspendApp(services, 1000);
    expect(listPendingTimes(services)).toEqual([]);
  });

  test('allowing it in the system settings schedules the reminders on resume', async () => {
    const services = await renderReminders({ permission: 'denied', settings: { planReminderOn: true } });
    services.notifier.setPermissionStatus('granted');
    await suspendApp(services, 1000);
    expect(listPendingTimes(services)).toHaveLength(13);
  });
});

describe('exact alarms', () => {
  test('Settings has no row where the permission is granted at install', async () => {
    await renderReminders();
    expect(screen.queryByText('Alerts arriving late?')).not.toBeOnTheScreen();
  });

  test('Settings links to the system setting where the user grants the permission', async () => {
    const services = createFakeServices();
    services.notifier.hasExactAlarmSetting.mockResolvedValue(true);
    await renderApp({ services, link: 'settings' });
    await pressControl(/^Alerts arriving late/);
    expect(services.notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});
