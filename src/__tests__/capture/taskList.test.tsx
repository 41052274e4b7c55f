import { screen } from '@testing-library/react-native';
import { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { addTask } from '@test/support/addTask';
import { pressControl } from '@test/support/interactions';
import { settleApp } from '@test/support/renderApp';

import {
  listRowTitles,
  listStoredTasks,
  openBrainstormWithTasks,
  swipeRow,
  typeText,
} from './captureActions';

// Each row renders one CheckCircle, so its calls count the row renders.
jest.mock('@/components/ui/CheckCircle', () => ({
  CheckCircle: jest.fn(jest.requireActual('@/components/ui/CheckCircle').CheckCircle),
}));

describe('with 1,000 rows', () => {
  beforeEach(async () => {
    await openBrainstormWithTasks(Array.from({ length: 1000 }, (_, index) => ({ title: `Task ${index}` })));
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
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await swipeRow(SwipeDirection.RIGHT);
    expect(screen.getByLabelText('Complete Stamps')).toBeChecked();
    expect(screen.getByText('Completed “Stamps”')).toBeVisible();
  });

  test('a swipe to the left moves it to Later', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await swipeRow(SwipeDirection.LEFT);
    expect(listRowTitles()).toEqual([]);
    expect(screen.getByLabelText('Later, 1 task')).toBeOnTheScreen();
  });

  test('a swipe to the left deletes it in Later', async () => {
    const services = await openBrainstormWithTasks([{ title: 'Stamps', date: null }]);
    await pressControl('Later, 1 task');
    await swipeRow(SwipeDirection.LEFT);
    expect(await listStoredTasks(services)).toEqual([]);
  });

  test('Undo restores it after its deletion has synced', async () => {
    const services = await openBrainstormWithTasks([{ title: 'Stamps', status: 'done' }], 'free');
    await swipeRow(SwipeDirection.LEFT);
    await settleApp(3000);
    await pressControl('Undo');
    expect(await listStoredTasks(services)).toMatchObject([{ title: 'Stamps' }]);
  });

  test('one tap moves it from Later to the day', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps', date: null }]);
    await pressControl('Later, 1 task');
    await pressControl('Move Stamps to Today');
    await pressControl('Back');
    expect(listRowTitles()).toEqual(['Stamps']);
  });

  test('leaves Later when it is completed', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps', date: null }]);
    await pressControl('Later, 1 task');
    await pressControl('Complete Stamps');
    expect(listRowTitles()).toEqual([]);
  });

  test('a task typed into Later has a null date', async () => {
    const services = await openBrainstormWithTasks([]);
    await pressControl('Later, 0 tasks');
    await addTask('Learn Welsh');
    expect(await listStoredTasks(services)).toMatchObject([{ title: 'Learn Welsh', date: null }]);
  });
});
