import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createServicesAt } from '@test/support/createServicesAt';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp, settleApp } from '@test/support/renderApp';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';
import { listTimeboxLabels } from '@test/support/timeline';

const YESTERDAY = '2027-01-11';

const seedCall = (context) => seedTask(context, { title: 'Call' });
const seedUnfinishedCall = (context) => seedTask(context, { title: 'Call', date: YESTERDAY });

function seedTasks(context, count) {
  for (let order = 1; order <= count; order += 1) seedTask(context, { title: `Task ${order}`, order });
}

describe('Anytime', () => {
  test('places a task at its suggested time', async () => {
    await renderApp({ seed: seedCall });
    await pressControl('Schedule Call at 09:00');
    expect(listTimeboxLabels()).toEqual(['Call, 09:00 – 09:30, planned']);
  });

  test('checks a task off', async () => {
    await renderApp({ seed: seedCall });
    await pressControl('Check off Call');
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  test('lists a done task when expanded', async () => {
    await renderApp({ seed: (context) => seedTask(context, { title: 'Call', status: 'done' }) });
    await pressControl('Anytime');
    expect(screen.getByLabelText('Check off Call')).toBeChecked();
  });

  test('shows the tasks beyond the first few when expanded', async () => {
    await renderApp({ seed: (context) => seedTasks(context, 5) });
    expect(screen.queryByLabelText('Open Task 5')).toBeNull();
    await pressControl('Anytime · 5');
    expect(screen.getByLabelText('Open Task 5')).toBeOnTheScreen();
  });

  test('names the day of an unfinished task', async () => {
    await renderApp({ seed: seedUnfinishedCall });
    expect(screen.getByText(/From yesterday/)).toBeOnTheScreen();
  });

  test('moves an unfinished task to today when it is placed', async () => {
    const services = await renderApp({ seed: seedUnfinishedCall });
    await pressControl('Schedule Call at 09:00');
    expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ date: TEST_TODAY }]);
  });

  test.each([YESTERDAY, TEST_TODAY])(
    'suggests no time for an appointment that passed on %s',
    async (date) => {
      await renderApp({
        seed(context) {
          const taskId = seedTask(context, { title: 'School run', date });
          seedTimebox(context, { taskId, date, time: '08:15', isFixed: true });
        },
      });
      expect(screen.queryByLabelText(/^Schedule School run/)).toBeNull();
    },
  );

  test('the top card skips an appointment that has passed', async () => {
    await renderApp({
      seed(context) {
        const taskId = seedTask(context, { title: 'School run', priority: 1 });
        seedTimebox(context, { taskId, time: '08:15', isFixed: true });
        seedTask(context, { title: 'Buy stamps' });
      },
    });
    expect(screen.getByLabelText(/^Start .*Buy stamps/)).toBeOnTheScreen();
  });

  test('checks a habit', async () => {
    const habit = { name: 'Water', color: 'blue', archived: false, createdDate: YESTERDAY, createdAt: 0 };
    const services = await renderApp({ seed: (context) => seedRecord(context, 'habit', habit) });
    await pressControl('Habit: Water');
    expect((await readStoredRecords(services)).listAll('habitCheck')).toMatchObject([
      { date: TEST_TODAY, checked: true },
    ]);
  });
});

describe('the top card', () => {
  test('names the top priority when no timebox is ahead', async () => {
    await renderApp({
      seed(context) {
        seedCall(context);
        seedTask(context, { title: 'Essay', priority: 1 });
      },
    });
    expect(screen.getByLabelText('Essay, Top priority')).toBeOnTheScreen();
  });

  test('starts the timer with one tap', async () => {
    const services = await renderApp({ seed: seedCall });
    await pressControl('Start Call');
    expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([{ state: 'running' }]);
  });
});

describe('the week strip', () => {
  test('marks a day with a dot for each task, up to four', async () => {
    await renderApp({ seed: (context) => seedTasks(context, 5) });
    expect(screen.getAllByTestId(`day-mark-${TEST_TODAY}`)).toHaveLength(4);
    expect(screen.queryByTestId(`day-mark-${YESTERDAY}`)).toBeNull();
  });

  test('shows the next week after a swipe to the left', async () => {
    await renderApp();
    await act(async () => fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: -90 }]));
    await settleApp();
    expect(screen.getByLabelText('Show Tuesday, 19 January')).toBeSelected();
  });
});

test('the add button adds to the day that the tab shows', async () => {
  await renderApp({ link: 'today?date=2027-01-13' });
  await pressControl('Quick capture');
  expect(screen.getByText('Add to Tomorrow')).toBeOnTheScreen();
});

test('the add button adds to tomorrow when Plan opens on it', async () => {
  await renderApp({ link: 'plan', services: createServicesAt(`${TEST_TODAY}T22:30`) });
  await pressControl('Quick capture');
  expect(screen.getByText('Add to Tomorrow')).toBeOnTheScreen();
});
