import { act, screen } from '@testing-library/react-native';

import { FunctionError } from '@/services/functions/FunctionsClient';

import { listProposedTimeboxes, TIMEBOX_STEP_LINK } from '../support/arrangeSteps';
import { pressControl } from '../support/interactions';
import { listRequests } from '../support/proSeeds';
import { renderApp, settleApp } from '../support/renderApp';
import { seedTask } from '../support/seeds';

let services;

beforeEach(async () => {
  services = await renderApp({
    account: 'pro',
    link: TIMEBOX_STEP_LINK,
    seed(context) {
      seedTask(context, { title: 'Read' });
      seedTask(context, { title: 'Write', priority: 1, estimateMin: 60 });
    },
  });
});

function expectLocalProposal() {
  expect(screen.getByText('Arranged offline')).toBeOnTheScreen();
  expect(listProposedTimeboxes()).toEqual(['Write, 09:00 – 10:00', 'Read, 10:00 – 10:30']);
}

test.each([
  ['is unreachable', () => Promise.reject(new FunctionError('unavailable', 'No route'))],
  ['answers with a wrong schema', () => ({ schedule: 'tomorrow' })],
])('the local fill is proposed when the service %s', async (_failure, handleRequest) => {
  services.backend.registerFunction('aiSchedule', handleRequest);
  await pressControl('AI arrange');
  expectLocalProposal();
});

test('the local fill is proposed after 10 s without an answer', async () => {
  services.backend.registerFunction('aiSchedule', () => new Promise(() => {}));
  await pressControl('AI arrange');
  await settleApp(9000);
  expect(listProposedTimeboxes()).toEqual([]);
  await settleApp(1000);
  expectLocalProposal();
});

test('with no network the local fill is proposed at once, without a request', async () => {
  act(() => services.connectivity.setOnline(false));
  await pressControl('AI arrange');
  expectLocalProposal();
  expect(listRequests(services, 'aiSchedule')).toEqual([]);
});
