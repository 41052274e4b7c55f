import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { addTask } from '@test/support/addTask';
import { pressControl } from '@test/support/interactions';
import { settleApp } from '@test/support/renderApp';

import { dragRow, listRowTitles, listStoredTasks, openBrainstormWithTasks, swipeRow } from './captureActions';

describe('a row', () => {
  test('a swipe to the right completes it', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await swipeRow('right');
    expect(screen.getByLabelText('Complete Stamps')).toBeChecked();
    expect(screen.getByText('Completed “Stamps”')).toBeVisible();
  });

  test('a short flick completes it', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await dragRow(60, { velocityX: 1000 });
    expect(screen.getByLabelText('Complete Stamps')).toBeChecked();
  });

  test.each([
    ['a short drag', 60, State.END],
    ['a cancelled drag', 140, State.CANCELLED],
  ])('%s leaves it open', async (_name, translationX, finalState) => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await dragRow(translationX, { finalState });
    expect(screen.getByLabelText('Complete Stamps')).not.toBeChecked();
  });

  test('a press opens it after a swipe', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await swipeRow('right');
    await pressControl('Edit Stamps');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stamps');
  });

  test('a swipe to the left moves it to Later', async () => {
    await openBrainstormWithTasks([{ title: 'Stamps' }]);
    await swipeRow('left');
    expect(listRowTitles()).toEqual([]);
    expect(screen.getByLabelText('Later, 1 task')).toBeOnTheScreen();
  });

  test('a swipe to the left deletes it in Later', async () => {
    const services = await openBrainstormWithTasks([{ title: 'Stamps', date: null }]);
    await pressControl('Later, 1 task');
    await swipeRow('left');
    expect(await listStoredTasks(services)).toEqual([]);
  });

  test('Undo restores it after its deletion has synced', async () => {
    const services = await openBrainstormWithTasks([{ title: 'Stamps', status: 'done' }], 'free');
    await swipeRow('left');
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
