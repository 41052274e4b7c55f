import { act } from '@testing-library/react-native';

import * as writeContextModule from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp, settleApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

export const PLAN_SWITCH = 'Remind me each morning to plan tomorrow';
export const TIMEBOX_SWITCH = 'Remind me when a timebox starts';
export const OFFER = 'Get timebox reminders. Allow';
export const SETTINGS_LINK = 'Notifications are off. Open settings';

const useWriteContext = jest.spyOn(writeContextModule, 'useWriteContext');

/** Writes to the running app's store, as any screen or a sync would. */
export async function writeInApp(write) {
  act(() => void write(useWriteContext.mock.results.at(-1).value));
  await settleApp();
}

export function renderReminders({ permission = 'granted', settings, seed, link = 'settings', account } = {}) {
  const services = createFakeServices();
  services.notifier.setPermissionStatus(permission);
  return renderApp({
    services,
    account,
    link,
    seed: (context) => {
      if (settings) updateSettings(context, settings);
      seed?.(context);
    },
  });
}

export function seedAfternoonTask(context) {
  seedTask(context, { id: 'task', title: 'Write intro' });
  seedTimebox(context, { id: 'box', taskId: 'task', time: '14:00' });
}

export const formatFireTimes = (notifications) =>
  notifications.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
export const listPendingTimes = ({ notifier }) => formatFireTimes(notifier.getPendingNotifications());
