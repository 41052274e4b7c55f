import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { startFocusSession } from '@/repositories/timers';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { advanceTime, renderApp, suspendApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

import { SINGLE } from '../timers/timerFixtures';
import { listStoredSessions, renderSession } from './focusSupport';

const UID = 'uid1';
const SYNC_INTERVAL_MS = 65_000;

function listTimerAlerts({ notifier }) {
  return notifier.getPendingNotifications().filter(({ id }) => id.startsWith('timer-'));
}

/** Opens Today at minute 10 of the session on "Essay". */
async function renderRunningSession(options) {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  await renderSession({ services, link: 'today', ...options });
  await suspendApp(services, 10 * MINUTE_MS);
  expect(listTimerAlerts(services)).toHaveLength(1);
  return services;
}

async function syncTaskFields(fields) {
  const services = await renderRunningSession({ account: 'free' });
  services.backend.writeServerRecord(UID, 'task', 'essay', fields);
  await advanceTime(services, SYNC_INTERVAL_MS);
  return services;
}

test('checking the task completes its session and cancels the alert', async () => {
  const services = await renderRunningSession();
  await pressControl('Done: Essay');
  expect(await listStoredSessions(services)).toMatchObject([{ state: 'completed', actualMin: 10 }]);
  expect(listTimerAlerts(services)).toEqual([]);
});

test('Undo of the check continues the session and restores its alert', async () => {
  const services = await renderRunningSession();
  const alerts = listTimerAlerts(services);
  await pressControl('Done: Essay');
  await advanceTime(services, 3000);
  await pressControl('Undo');
  expect(await listStoredSessions(services)).toMatchObject([{ state: 'running', endedAt: null }]);
  expect(listTimerAlerts(services)).toEqual(alerts);
});

test.each([
  ['check', { status: 'done' }, 'completed'],
  ['drop', { status: 'dropped' }, 'abandoned'],
  ['delete', { deleted: true }, 'abandoned'],
])('a synced %s ends the timer and cancels the alert', async (_name, fields, state) => {
  const services = await syncTaskFields(fields);
  expect(await listStoredSessions(services)).toMatchObject([{ state }]);
  expect(listTimerAlerts(services)).toEqual([]);
});

test('a synced rename reaches the timer and its alert', async () => {
  const services = await syncTaskFields({ title: 'Thesis' });
  expect(screen.queryByText('Essay')).toBeNull();
  expect(listTimerAlerts(services)).toMatchObject([{ body: 'Thesis' }]);
});

test('a session on a task that is already done keeps running', async () => {
  const services = await renderApp({
    seed(context) {
      const taskId = seedTask(context, { title: 'Essay', status: 'done' });
      startFocusSession(context, { plan: SINGLE, taskId, title: 'Essay', blockEnabled: false });
    },
  });
  expect(await listStoredSessions(services)).toMatchObject([{ state: 'running', title: null }]);
});
