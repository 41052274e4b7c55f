import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  getTodayTime,
  listProposedTimeboxes,
  registerScheduleReply,
  TIMEBOX_STEP_LINK,
} from '@test/support/arrangeSteps';
import { pressControl } from '@test/support/interactions';
import { listRequests } from '@test/support/proSeeds';
import { relaunchApp, renderApp, settleApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import { seedTasks } from '@test/support/seedTasks';

const CALENDAR_NOTE = 'Your calendar couldn’t be read, so check for clashes';
/** React Query retries a read after 1, 2 and 4 s. */
const RETRY_DURATION_MS = 7000;

let services;

beforeEach(() => {
  services = createFakeServices();
  services.calendar.setPermissionStatus('granted');
  services.calendar.addTimedEvent({
    title: 'Seminar',
    start: getTodayTime('09:00'),
    end: getTodayTime('12:00'),
  });
  registerScheduleReply(services, [['Write', '14:00', '14:30']]);
});

function renderStep(seed) {
  return renderApp({
    services,
    account: 'pro',
    link: TIMEBOX_STEP_LINK,
    seed(context) {
      seed?.(context);
      seedTask(context, { title: 'Write' });
    },
  });
}

test('a tap before the calendar has loaded waits for its events', async () => {
  const events = await services.calendar.listEvents();
  services.calendar.listEvents.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, events)),
  );
  await renderStep();
  await pressControl('AI arrange');
  await settleApp(5000);
  await settleApp();
  expect(listRequests(services, 'aiSchedule')[0].freeWindows[0].start).toBe(getTodayTime('12:00'));
});

test('with calendar access denied, the free windows exclude timeboxes but not events', async () => {
  services.calendar.setPermissionStatus('denied');
  await renderStep((context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }));
  await pressControl('AI arrange');
  expect(listRequests(services, 'aiSchedule')[0].freeWindows).toEqual([
    { start: getTodayTime('09:00'), end: getTodayTime('12:00') },
    { start: getTodayTime('12:30'), end: getTodayTime('22:00') },
  ]);
});

test('a proposal has no calendar warning when the events were read', async () => {
  await renderStep();
  await pressControl('AI arrange');
  expect(screen.getByText('1 task arranged')).toBeOnTheScreen();
  expect(screen.queryByText(CALENDAR_NOTE)).toBeNull();
});

test.each([
  ['permission', 'getPermissionStatus'],
  ['events', 'listEvents'],
])('the proposal warns when the calendar %s cannot be read', async (_name, methodName) => {
  jest.spyOn(services.calendar, methodName).mockRejectedValue(new Error('Calendar unavailable'));
  await renderStep();
  await pressControl('AI arrange');
  await settleApp(RETRY_DURATION_MS);
  await settleApp();
  expect(listProposedTimeboxes()).toEqual(['Write, 14:00 – 14:30']);
  expect(screen.getByText(CALENDAR_NOTE)).toBeOnTheScreen();
});

test('a proposal is made when the history cannot be read', async () => {
  await renderStep((context) => seedTasks(context, 40, { date: '2026-06-01' }));
  services.storage.setReadsFailing((key) => key.endsWith('dated-0'));
  await relaunchApp(services, { link: TIMEBOX_STEP_LINK });
  await pressControl('AI arrange');
  expect(listProposedTimeboxes()).toEqual(['Write, 14:00 – 14:30']);
});
