import { screen } from '@testing-library/react-native';

import { TEST_NOW } from '../fakes/createFakeClock';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  getTodayTime,
  listProposedTimeboxes,
  registerScheduleReply,
  TIMEBOX_STEP_LINK,
} from '../support/arrangeSteps';
import { pressControl } from '../support/interactions';
import { listRequests } from '../support/proSeeds';
import { renderApp } from '../support/renderApp';
import { seedRecord, seedTask } from '../support/seeds';

function seedDay(context) {
  for (const title of ['Write', 'Read', 'Call', 'Tidy'])
    seedTask(context, { title, estimateMin: 60, notes: 'Private note' });
  seedRecord(context, 'routine', {
    name: 'Lunch walk',
    startTime: '12:00',
    isReminderOn: false,
    days: [0, 1, 2, 3, 4, 5, 6],
    steps: [{ id: 'walk', title: 'Walk', minutes: 30 }],
    createdAt: TEST_NOW - 86_400_000,
  });
}

async function arrangeWithReply(rows) {
  const services = createFakeServices();
  services.calendar.setPermissionStatus('granted');
  services.calendar.addTimedEvent({
    title: 'Private event',
    start: getTodayTime('10:00'),
    end: getTodayTime('11:00'),
  });
  registerScheduleReply(services, rows);
  await renderApp({ services, account: 'pro', seed: seedDay, link: TIMEBOX_STEP_LINK });
  await pressControl('AI arrange');
  return services;
}

test('the request offers only the time that the event and the routine leave free, and no private text', async () => {
  const [request] = listRequests(await arrangeWithReply([]), 'aiSchedule');
  expect(request.freeWindows).toEqual(
    [
      ['09:00', '10:00'],
      ['11:00', '12:00'],
      ['12:30', '22:00'],
    ].map(([start, end]) => ({ start: getTodayTime(start), end: getTodayTime(end) })),
  );
  expect(JSON.stringify(request)).not.toMatch(/Private|Lunch walk/);
});

test('the proposal has no box over the 10:00 event or the routine, even if the reply does', async () => {
  await arrangeWithReply([
    ['Write', '09:00', '10:00'],
    ['Read', '10:30', '11:30'],
    ['Call', '11:30', '12:30'],
    ['Tidy', '12:30', '13:30'],
  ]);
  expect(listProposedTimeboxes()).toEqual([
    'Write, 09:00 – 10:00',
    'Read, 11:00 – 12:00',
    'Tidy, 12:30 – 13:30',
    'Call, 13:30 – 14:30',
  ]);
  expect(screen.queryByText(/did not fit/)).toBeNull();
  expect(screen.queryByText('Arranged offline')).toBeNull();
});
