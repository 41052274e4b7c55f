import { act, screen } from '@testing-library/react-native';
import ReanimatedSwipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CheckCircle } from '@/components/ui/CheckCircle';

import { addTask } from '../../../test/support/addTask';
import { enterText, pressControl } from '../../../test/support/interactions';
import { readStoredRecords, renderApp, settleApp } from '../../../test/support/renderApp';
import { seedTask } from '../../../test/support/seeds';
import { BRAINSTORM_LINK, listRowTitles, typeText } from './captureActions';

// Each row renders one CheckCircle, so its calls count the row renders.
jest.mock('@/components/ui/CheckCircle', () => ({
  CheckCircle: jest.fn(jest.requireActual('@/components/ui/CheckCircle').CheckCircle),
}));

function openBrainstorm(tasks, account = 'guest') {
  return renderApp({
    link: BRAINSTORM_LINK,
    account,
    seed: (context) => tasks.forEach((task) => seedTask(context, task)),
  });
}

const listStoredTasks = async (services) => (await readStoredRecords(services)).listAll('task');

async function swipeRow(direction) {
  act(() => screen.UNSAFE_getByType(ReanimatedSwipeable).props.onSwipeableWillOpen(direction));
  await settleApp();
}

describe('with 1,000 rows', () => {
  beforeEach(async () => {
    await openBrainstorm(Array.from({ length: 1000 }, (_, index) => ({ title: `Task ${index}` })));
    CheckCircle.mockClear();
  });

  test('only the rows near the viewport are mounted', () => {
    expect(screen.getByText('1,000 tasks · 500h')).toBeVisible();
    expect(listRowTitles().length).toBeLessThan(40);
  });

  test('a keystroke re-renders no row', async () => {
    await typeText('Dentist 3pm');
    expect(CheckCircle).not.toHaveBeenCalled();
  });

  test('a check re-renders one row', async () => {
    await pressControl('Complete Task 3');
    expect(CheckCircle.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Complete Task 3']);
  });
});

describe('a row', () => {
  test('a swipe to the right completes it', async () => {
    await openBrainstorm([{ title: 'Stamps' }]);
    await swipeRow(SwipeDirection.RIGHT);
    expect(screen.getByLabelText('Complete Stamps')).toBeChecked();
    expect(screen.getByText('Completed “Stamps”')).toBeVisible();
  });

  test('a swipe to the left deletes it, and Undo works after the sync', async () => {
    const services = await openBrainstorm([{ title: 'Stamps' }], 'free');
    await swipeRow(SwipeDirection.LEFT);
    expect(listRowTitles()).toEqual([]);
    await settleApp(3000);
    await pressControl('Undo');
    expect(await listStoredTasks(services)).toMatchObject([{ title: 'Stamps' }]);
  });

  test('one tap moves it to Later, and one tap back', async () => {
    await openBrainstorm([{ title: 'Stamps' }]);
    await pressControl('Move Stamps to Later');
    expect(listRowTitles()).toEqual([]);
    await pressControl('Later, 1 task');
    await pressControl('Move Stamps to Today');
    await pressControl('Back');
    expect(listRowTitles()).toEqual(['Stamps']);
  });

  test('leaves Later when it is completed', async () => {
    await openBrainstorm([{ title: 'Stamps', date: null }]);
    await pressControl('Later, 1 task');
    await pressControl('Complete Stamps');
    expect(listRowTitles()).toEqual([]);
  });

  test('a thought typed into Later has no day', async () => {
    const services = await openBrainstorm([]);
    await pressControl('Later, 0 tasks');
    await addTask('Learn Welsh');
    expect(await listStoredTasks(services)).toMatchObject([{ title: 'Learn Welsh', date: null }]);
  });
});

describe('the task sheet', () => {
  let services;
  beforeEach(async () => {
    services = await openBrainstorm([{ title: 'Stamps', notes: 'First class' }]);
    await pressControl('Edit Stamps');
  });

  test('saves notes, estimate, day and status', async () => {
    await enterText('Notes', '');
    await pressControl('45 min');
    await pressControl('Tomorrow');
    await pressControl('Dropped');
    await pressControl('Save');
    expect(await listStoredTasks(services)).toMatchObject([
      { notes: null, estimateMin: 45, date: '2027-01-13', status: 'dropped' },
    ]);
  });

  test('never parses a saved title', async () => {
    await enterText('Title', 'Stamps tomorrow 45m');
    await pressControl('Save');
    expect(await listStoredTasks(services)).toMatchObject([
      { title: 'Stamps tomorrow 45m', estimateMin: 30, date: '2027-01-12' },
    ]);
  });

  test('closing it saves, with an Undo', async () => {
    await enterText('Title', 'Envelopes');
    await pressControl('Close');
    expect(screen.getByText('Saved “Envelopes”')).toBeVisible();
    await pressControl('Undo');
    expect(listRowTitles()).toEqual(['Stamps']);
  });

  test.each([
    ['Give the task a title.', ' \u200b'],
    ['A title holds 200 characters. Put the rest in the notes.', 'a'.repeat(201)],
  ])('keeps an invalid title and says: %s', async (message, title) => {
    await enterText('Title', title);
    await pressControl('Save');
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Title').props.value).toBe(title);
  });

  test('deletes the task', async () => {
    await pressControl('Delete');
    expect(screen.getByText('Deleted “Stamps”')).toBeVisible();
    expect(await listStoredTasks(services)).toEqual([]);
  });
});

describe('unfinished tasks', () => {
  let services;
  beforeEach(async () => {
    services = await openBrainstorm([
      { title: 'Library', date: '2027-01-11' },
      { title: 'Tax form', date: '2026-11-02' },
    ]);
  });

  test('are offered and not moved', () => {
    expect(screen.getByText('2 unfinished from earlier')).toBeVisible();
    expect(listRowTitles()).toEqual([]);
  });

  test.each([
    ['Move “Library” to Today', { date: '2027-01-12', status: 'open' }],
    ['Move “Library” to Later', { date: null, status: 'open' }],
    ['Mark “Library” done', { date: '2027-01-11', status: 'done' }],
    ['Drop “Library”', { date: '2027-01-11', status: 'dropped' }],
  ])('one by one: %s', async (label, expectedFields) => {
    await pressControl(/unfinished from earlier/);
    await pressControl(label);
    expect((await listStoredTasks(services)).find((task) => task.title === 'Library')).toMatchObject(
      expectedFields,
    );
  });

  test('move all at once', async () => {
    await pressControl(/unfinished from earlier/);
    await pressControl('Move 2 tasks to Today');
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    await pressControl('Back to planning');
    expect(listRowTitles()).toEqual(['Library', 'Tax form']);
  });
});

test('search covers the titles and notes of every day', async () => {
  await openBrainstorm([
    { title: 'Café rota', date: '2026-03-02', status: 'done' },
    { title: 'Meet the tutor', date: null, notes: 'At the CAFE' },
    { title: 'Stamps' },
  ]);
  await pressControl('Search tasks');
  await enterText('Search titles and notes', 'cafe');
  expect(listRowTitles()).toEqual(['Café rota', 'Meet the tutor']);
});
