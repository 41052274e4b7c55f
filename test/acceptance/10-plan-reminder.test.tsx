import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { updateSettings } from '@/repositories/settings';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/interactions';
import { advanceTime, relaunchApp, renderApp, settleApp } from '../support/renderApp';
import { tapNotification } from '../support/tapNotification';

/** Finishes today's plan at 09:00 with the reminder set for 09:01. */
async function finishPlanningWithReminder() {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  await renderApp({
    services,
    link: 'plan?step=done',
    seed: (context) => updateSettings(context, { planReminderTime: '09:00' }),
  });
  await pressControl('Remind me each morning to plan tomorrow');
  await pressControl('Reminder time, 09:00');
  await pressControl('One minute later');
  await pressControl('Set time');
  await pressControl('Start my day');
  return services;
}

test('the reminder arrives a minute later, and a tap opens Plan for tomorrow', async () => {
  const services = await finishPlanningWithReminder();
  await advanceTime(services, MINUTE_MS);

  const delivered = services.notifier.deliverNotifications(services.clock.getNow());
  expect(delivered).toMatchObject([{ title: 'Plan tomorrow' }]);

  await tapNotification(services, delivered[0]);
  expect(screen.getByLabelText('Day to plan: Tomorrow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1: Brainstorm')).toBeSelected();
});

test('a tap opens Plan for tomorrow from a cold start', async () => {
  const services = await finishPlanningWithReminder();
  await settleApp();
  screen.unmount();

  const [reminder] = services.notifier.deliverNotifications(services.clock.getNow() + MINUTE_MS);
  services.notifier.tapNotification(reminder);
  await relaunchApp(services, { afterMs: MINUTE_MS });

  expect(screen.getByLabelText('Day to plan: Tomorrow')).toBeOnTheScreen();
});
