import { screen } from '@testing-library/react-native';

import { TEST_NOW } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';

import { BLOCKED_PACKAGE, seedBlockingSession } from './blockingSeeds';

const MINUTE_MS = 60_000;
const PRO_EXPIRES_AT = TEST_NOW + 30 * 24 * 60 * MINUTE_MS;

function renderSession(options, link = 'focus') {
  return renderApp({ account: 'pro', link, seed: (context) => seedBlockingSession(context, options) });
}

test('the blocker receives the apps, the title, the interval and the expiry of Pro', async () => {
  const { blocker } = await renderSession();

  expect(blocker.getSession()).toMatchObject({
    title: 'Write thesis intro',
    packageNames: [BLOCKED_PACKAGE],
    intervals: [{ start: TEST_NOW, end: TEST_NOW + 25 * MINUTE_MS }],
    proExpiresAt: PRO_EXPIRES_AT,
  });
});

test.each([
  ['a pomodoro with its breaks', { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 4 } }, 115],
  ['a sleep session', { mode: 'sleep', wakeAt: TEST_NOW + 480 * MINUTE_MS }, 480],
])('blocking covers %s', async (_name, plan, minutes) => {
  const { blocker } = await renderSession({ plan });

  expect(blocker.getSession().intervals).toEqual([{ start: TEST_NOW, end: TEST_NOW + minutes * MINUTE_MS }]);
});

test('a session with blocking off is not passed to the blocker', async () => {
  const { blocker } = await renderSession({ blockEnabled: false });

  expect(blocker.getSession()).toBeNull();
});

test('a pause suspends blocking', async () => {
  const { blocker } = await renderSession();

  await pressControl('Pause');

  expect(blocker.openApp(BLOCKED_PACKAGE)).toBeNull();
});

test('a pause moves the end of blocking', async () => {
  const services = await renderSession();
  await pressControl('Pause');

  await suspendApp(services, 10 * MINUTE_MS);
  await pressControl('Resume');

  expect(services.blocker.getSession().intervals.at(-1).end).toBe(TEST_NOW + 35 * MINUTE_MS);
});

test('a paused session shows that blocking is paused', async () => {
  await renderSession();

  await pressControl('Pause');

  expect(screen.getByText('Blocking paused')).toBeOnTheScreen();
});

test('a session shows that blocking has stopped when Pro expires during it', async () => {
  const services = await renderSession();
  const expiresAt = TEST_NOW + MINUTE_MS;
  services.backend.setEntitlement('uid1', { pro: true, productId: 'pro_monthly', expiresAt });

  await relaunchApp(services, { afterMs: 2 * MINUTE_MS, link: 'focus' });

  expect(screen.getByText('Blocking has stopped because Pro has ended')).toBeOnTheScreen();
});

test('a failure to update the blocker is shown', async () => {
  const { blocker } = await renderSession();
  jest.spyOn(blocker, 'setSession').mockRejectedValue(new Error('The React context is lost'));

  await pressControl('Pause');

  expect(screen.getByText('App blocking couldn’t be updated.')).toBeOnTheScreen();
});

test('a session shows that the service has stopped', async () => {
  const services = await renderSession();
  services.blocker.setServiceStatus('stopped');

  await suspendApp(services, MINUTE_MS);

  expect(screen.getByText(/^Blocking is on but not running/)).toBeOnTheScreen();
});

test('a failure to read the attempts is reported', async () => {
  const services = await renderSession();
  const error = new Error('The React context is lost');
  jest.spyOn(services.blocker, 'getAttempts').mockRejectedValue(error);

  await suspendApp(services, MINUTE_MS);

  expect(services.reportError).toHaveBeenCalledWith(error, 'copyAttemptCount');
});

test('a failure to clear the blocker at sign-out is reported', async () => {
  const services = await renderSession({}, 'settings');
  const error = new Error('The React context is lost');
  jest.spyOn(services.blocker, 'clearAttempts').mockRejectedValue(error);

  await pressControl('Sign out');
  await pressControl('Sign out of this phone');

  expect(services.reportError).toHaveBeenCalledWith(error, 'clearBlocker');
});

test('ending the session stops blocking', async () => {
  const { blocker } = await renderSession();

  await pressControl('End');

  expect(blocker.getSession()).toBeNull();
});

test('an app added during the session is blocked at once', async () => {
  const { blocker } = await renderSession();

  await pressControl('Blocking 1 app');
  await pressControl('Chat');

  expect(blocker.openApp('example.chat')).not.toBeNull();
});

test('attempts are counted once across returns and relaunches', async () => {
  const services = await renderSession();
  services.blocker.openApp(BLOCKED_PACKAGE);
  await suspendApp(services, MINUTE_MS);
  services.blocker.openApp(BLOCKED_PACKAGE);

  await suspendApp(services, MINUTE_MS);
  await relaunchApp(services);

  expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([{ blockedAttempts: 2 }]);
});

test('attempts of a session that ended while the app was closed show in its summary', async () => {
  const services = await renderSession();
  services.blocker.openApp(BLOCKED_PACKAGE);

  await relaunchApp(services, { afterMs: 30 * MINUTE_MS, link: 'focus' });

  expect(screen.getByText('1 distraction blocked')).toBeOnTheScreen();
});

test('attempts reach a session that is a week old at the next launch', async () => {
  const services = await renderSession();
  services.blocker.openApp(BLOCKED_PACKAGE);

  await relaunchApp(services, { afterMs: 7 * 24 * 60 * MINUTE_MS });

  expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([{ blockedAttempts: 1 }]);
});

test('attempts show in Insights', async () => {
  const services = await renderSession();
  services.blocker.openApp(BLOCKED_PACKAGE);

  await relaunchApp(services, { afterMs: 30 * MINUTE_MS, link: 'insights' });

  expect(screen.getByText('1 blocked attempt', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('no package name or app label is sent to the server', async () => {
  const services = await renderSession();
  services.blocker.openApp(BLOCKED_PACKAGE);

  await relaunchApp(services, { afterMs: 30 * MINUTE_MS });

  const sentText = JSON.stringify(services.backend.calls);
  expect(sentText).toContain('blockedAttempts');
  expect(sentText).not.toMatch(/videos/i);
});

test.each([
  ['Sign out', 'Sign out of this phone'],
  ['Delete data', 'Delete everything'],
])('%s clears the session and the attempts', async (rowLabel, confirmLabel) => {
  const { blocker } = await renderSession({}, 'settings');
  blocker.openApp(BLOCKED_PACKAGE);

  await pressControl(rowLabel);
  await pressControl(confirmLabel);

  expect(blocker.getSession()).toBeNull();
  expect(await blocker.getAttempts()).toBeNull();
});
