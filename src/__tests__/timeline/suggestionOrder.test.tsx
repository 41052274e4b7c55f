import { screen } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

const ESSAY = { title: 'Essay', order: 1, estimateMin: 600, dueDate: '2027-01-19' };
const PROBLEMS = { title: 'Problems', order: 2, dueDate: TEST_TODAY };

function renderTasks(tasks, link) {
  return renderApp({ link, seed: (context) => tasks.forEach((task) => seedTask(context, task)) });
}

test.each([
  ['Anytime', undefined],
  ['the tray', 'plan?step=timebox'],
])('%s suggests the first free time for the nearest deadline', async (_name, link) => {
  await renderTasks([ESSAY, PROBLEMS], link);
  expect(screen.getByLabelText('Schedule Problems at 09:00')).toBeOnTheScreen();
});

test('a priority precedes a nearer deadline', async () => {
  await renderTasks([{ ...ESSAY, priority: 1 }, PROBLEMS]);
  expect(screen.getByLabelText('Schedule Essay at 09:00')).toBeOnTheScreen();
});

test('an unfinished task that is due today precedes the tasks of today', async () => {
  await renderTasks([ESSAY, { ...PROBLEMS, date: '2027-01-11' }]);
  expect(screen.getByLabelText('Schedule Problems at 09:00')).toBeOnTheScreen();
});
