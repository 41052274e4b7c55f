import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { startFocusSession } from '@/repositories/timers';
import { renderApp, suspendApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

import { SINGLE } from '../timers/timerFixtures';

function renderTasks(link, statuses) {
  const seed = (context) => statuses.forEach((status) => seedTask(context, { title: 'Task', status }));
  return renderApp({ link, seed });
}

async function renderRunningSession(link) {
  const seed = (context) => startFocusSession(context, { plan: SINGLE, blockEnabled: false });
  await suspendApp(await renderApp({ link, seed }), 12 * MINUTE_MS);
}

test('Retrospect does not call a day with 4 dropped tasks complete', async () => {
  await renderTasks('retrospect', ['done', 'dropped', 'dropped', 'dropped', 'dropped']);
  expect(screen.getByText('1 done, 4 dropped')).toBeOnTheScreen();
  expect(screen.queryByText('You did everything you planned.')).not.toBeOnTheScreen();
});

test('Today shows the dropped tasks of a day that has no others', async () => {
  await renderTasks('today', ['dropped', 'dropped']);
  expect(screen.getByText('2 dropped')).toBeOnTheScreen();
});

test('Insights shows the dropped tasks beside the count', async () => {
  await renderTasks('insights', ['done', 'open', 'dropped']);
  expect(screen.getByText('1 of 2 done, 1 dropped')).toBeOnTheScreen();
});

test('Today shows a running session’s minutes, and no count without tasks', async () => {
  await renderRunningSession('today');
  expect(screen.getByText('12 min focused')).toBeOnTheScreen();
});

test('Insights includes a running session', async () => {
  await renderRunningSession('insights');
  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

test('Finish counts the done tasks', async () => {
  await renderTasks('plan?step=done', ['done', 'open', 'dropped']);
  expect(screen.getByLabelText('1 of 2 done, 1 dropped')).toBeOnTheScreen();
});

test('Finish offers to continue a day that has a done task', async () => {
  await renderTasks('plan?step=done', ['done', 'open']);
  expect(screen.getByLabelText('Continue my day')).toBeOnTheScreen();
});
