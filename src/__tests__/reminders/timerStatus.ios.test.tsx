import { createLiveActivity } from 'expo-widgets';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createTimerStatusPresenter } from '@/services/notifier/createTimerStatusPresenter';

import { createTimer, getStatusAfter, START } from './timerStatusFixtures';

jest.mock('expo-widgets', () => ({
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn(() => []) })),
}));

// The widget extension's runtime, with the stubs that expo-widgets bundles into it.
jest.mock('expo', () => jest.requireActual('expo-widgets/bundle/expo-stub'));
jest.mock('react/jsx-runtime', () => jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'));
jest.requireActual('expo-widgets/bundle');

const presentTimerStatus = createTimerStatusPresenter();
const factory = createLiveActivity.mock.results[0].value;
const renderLayout = new Function(`return ${createLiveActivity.mock.lastCall[1]}`)();
const STATUS = getStatusAfter(createTimer(), 1);

function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

async function renderBanner(status, environment) {
  await presentTimerStatus(status);
  const nodes = listNodes(renderLayout(factory.start.mock.lastCall[0], environment).banner);
  return {
    texts: nodes.flatMap(({ props }) => props.text ?? []),
    countdownEnd: nodes.find(({ props }) => props.timerInterval)?.props.timerInterval.upper,
  };
}

test('shows the task with the system’s countdown', async () => {
  expect(await renderBanner(STATUS, {})).toEqual({
    texts: ['Write intro', 'Focus until 09:25'],
    countdownEnd: START + 25 * MINUTE_MS,
  });
});

test('becomes stale at the end of the timer, and then says that it ended', async () => {
  expect(await renderBanner(STATUS, { isStale: true })).toEqual({ texts: ['Write intro', 'Ended at 09:25'] });
  expect(factory.start.mock.lastCall[2]).toEqual(new Date(START + 25 * MINUTE_MS));
});

test('counts down to the end of a pomodoro once its phase is stale', async () => {
  const timer = createTimer({ mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 2 } });
  expect(await renderBanner(getStatusAfter(timer, 1), { isStale: true })).toEqual({
    texts: ['Write intro', 'Session until 09:55'],
    countdownEnd: START + 55 * MINUTE_MS,
  });
});

test.each([
  ['update', STATUS],
  ['end', null],
])('calls %s on the activity of an earlier launch', async (methodName, status) => {
  const activity = { update: jest.fn(), end: jest.fn() };
  factory.getInstances.mockReturnValueOnce([activity]);
  await presentTimerStatus(status);
  expect(activity[methodName]).toHaveBeenCalledTimes(1);
});

test('does not fail when the user has switched Live Activities off', async () => {
  factory.start.mockImplementationOnce(() => {
    throw Object.assign(new Error('not supported'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
  });
  await expect(presentTimerStatus(STATUS)).resolves.toBeUndefined();
});
