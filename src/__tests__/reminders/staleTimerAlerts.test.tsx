import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { settleApp, suspendApp } from '@test/support/renderApp';

import { renderSession } from '../focus/focusSupport';
import { POMODORO } from '../timers/timerFixtures';

const listDeliveredTitles = ({ notifier }) => notifier.getDeliveredNotifications().map(({ title }) => title);

async function runPomodoroInBackground(minutes) {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  await renderSession({ services, session: { plan: POMODORO } });
  services.notifier.deliverNotifications(services.clock.getNow() + minutes * MINUTE_MS);
  await suspendApp(services, minutes * MINUTE_MS);
  return services;
}

test('only the alert of the current phase stays', async () => {
  const services = await runPomodoroInBackground(56);
  expect(listDeliveredTitles(services)).toEqual(['Time for a break']);
});

test('an alert that arrives in the foreground replaces the previous one', async () => {
  const services = await runPomodoroInBackground(26);
  services.clock.setNow(services.clock.getNow() + 4 * MINUTE_MS);
  services.notifier.deliverNotifications(services.clock.getNow());
  services.notifier.emitDeliveryEvent();
  await settleApp();
  expect(listDeliveredTitles(services)).toEqual(['Back to focus']);
});

test('only the last alert of a completed timer stays', async () => {
  const services = await runPomodoroInBackground(120);
  expect(listDeliveredTitles(services)).toEqual(['Session complete']);
});

test('closing the summary dismisses the last alert', async () => {
  const services = await runPomodoroInBackground(120);
  await pressControl('Close');
  expect(listDeliveredTitles(services)).toEqual([]);
});

test('ending a timer early dismisses its alerts', async () => {
  const services = await runPomodoroInBackground(31);
  await pressControl('End');
  expect(listDeliveredTitles(services)).toEqual([]);
});
