import { screen } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { listProposedTimeboxes, registerScheduleReply, TIMEBOX_STEP_LINK } from '@test/support/arrangeSteps';
import { pressControl } from '@test/support/interactions';
import { listRequests } from '@test/support/proSeeds';
import { renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

function seedMissedTask(context, title, { isFixed }) {
  seedTimebox(context, { taskId: seedTask(context, { title }), time: '07:00', isFixed });
}

async function requestProposal(seed) {
  const services = createFakeServices();
  registerScheduleReply(services, []);
  await renderApp({ services, account: 'pro', link: `${TIMEBOX_STEP_LINK}&date=${TEST_TODAY}`, seed });
  await pressControl('AI arrange');
  return services;
}

describe('with a passed appointment and a missed task', () => {
  function seedTasks(context) {
    seedMissedTask(context, 'School run', { isFixed: true });
    seedMissedTask(context, 'Write', { isFixed: false });
  }

  test('only the task is sent to the model', async () => {
    const services = await requestProposal(seedTasks);
    expect(listRequests(services, 'aiSchedule')[0].tasks).toMatchObject([{ title: 'Write' }]);
  });

  test('only the task is proposed', async () => {
    await requestProposal(seedTasks);
    expect(listProposedTimeboxes()).toEqual(['Write, 09:00 – 09:30']);
  });

  test('the proposal counts the appointment as left out, not as one that did not fit', async () => {
    await requestProposal(seedTasks);
    expect(screen.getByText('1 passed appointment left out')).toBeOnTheScreen();
    expect(screen.queryByText(/did not fit/)).toBeNull();
  });
});

test.each([
  [['School run'], 'This appointment has passed. Tap it to pick a new time'],
  [['School run', 'Dentist'], 'These appointments have passed. Tap one to pick a new time'],
])('with only the passed appointments %j it explains and makes no request', async (titles, expected) => {
  const services = await requestProposal((context) =>
    titles.forEach((title) => seedMissedTask(context, title, { isFixed: true })),
  );
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(listRequests(services, 'aiSchedule')).toEqual([]);
});
