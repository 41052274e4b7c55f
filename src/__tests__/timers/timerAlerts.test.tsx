import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { renderSession } from '../focus/focusSupport';
import { createRoutineFields } from '../routines/createRoutineFields';
import { POMODORO } from './timerFixtures';

/** The UTC times of the pending notifications. */
function listAlertTimes({ notifier }) {
  return notifier.getPendingNotifications().map(({ fireAt }) => new Date(fireAt).toISOString().slice(11, 16));
}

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

describe('a routine', () => {
  async function startRoutine() {
    const services = await renderApp({
      services: createPermittedServices(),
      link: 'routines',
      seed: (context) => seedRecord(context, 'routine', createRoutineFields()),
    });
    await pressControl('Start Morning');
    return services;
  }

  test('has an alert at the end of each step', async () => {
    expect(listAlertTimes(await startRoutine())).toEqual(['09:01', '09:03', '09:13']);
  });

  test('has alerts that name the next step and open the runner', async () => {
    const { notifier } = await startRoutine();
    expect(notifier.getPendingNotifications()[0]).toMatchObject({
      title: 'Next: Stretch',
      link: 'routine-runner',
    });
  });
});
