import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl } from '../../../test/support/interactions';
import { relaunchApp, renderApp, suspendApp } from '../../../test/support/renderApp';
import { seedRecord } from '../../../test/support/seeds';
import { listAlertTimes, MINUTE_MS, POMODORO, renderSession } from '../focus/focusSupport';
import { createRoutineFields } from '../routines/createRoutineFields';

function createPermittedServices() {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  return services;
}

test('the first start asks for permission and schedules the alert', async () => {
  const services = await renderApp();
  await pressControl('Start focus');
  await pressControl('Start');
  expect(listAlertTimes(services)).toEqual(['09:25']);
});

test('every phase end of a pomodoro is scheduled in advance', async () => {
  const services = await renderSession({ services: createPermittedServices(), session: { plan: POMODORO } });
  expect(listAlertTimes(services)).toEqual(['09:25', '09:30', '09:55', '10:00', '10:25', '10:30', '10:55']);
});

test('a pause cancels the alert', async () => {
  const services = await renderSession({ services: createPermittedServices() });
  await pressControl('Pause');
  expect(listAlertTimes(services)).toEqual([]);
});

test('adding 5 minutes moves the alert', async () => {
  const services = await renderSession({ services: createPermittedServices() });
  await pressControl('Add 5 minutes');
  expect(listAlertTimes(services)).toEqual(['09:30']);
});

test('ending the session early cancels the alert', async () => {
  const services = await renderSession({ services: createPermittedServices() });
  await pressControl('End');
  await pressControl('End session');
  expect(listAlertTimes(services)).toEqual([]);
});

test('a session that completes with the app open does not cancel its own alert', async () => {
  const services = await renderSession({ services: createPermittedServices() });
  await suspendApp(services, 25 * MINUTE_MS);
  expect(listAlertTimes(services)).toEqual(['09:25']);
});

test('tapping the alert after the process died opens the summary', async () => {
  const services = await renderSession({ services: createPermittedServices() });
  await suspendApp(services, 5 * MINUTE_MS);
  screen.unmount();
  services.clock.setNow(services.clock.getNow() + 35 * MINUTE_MS);
  const [alert] = services.notifier.deliverNotifications(services.clock.getNow());
  services.notifier.tapNotification(alert);
  await relaunchApp(services);
  expect(screen.getByText('25 min focused')).toBeOnTheScreen();
});

test('a routine notifies at the end of each step', async () => {
  const services = await renderApp({
    services: createPermittedServices(),
    link: 'routines',
    seed: (context) => seedRecord(context, 'routine', createRoutineFields()),
  });
  await pressControl('Start Morning');
  expect(listAlertTimes(services)).toEqual(['09:01', '09:03', '09:13']);
  expect(services.notifier.getPendingNotifications()[0]).toMatchObject({
    title: 'Next: Stretch',
    link: 'routine-runner',
  });
});
