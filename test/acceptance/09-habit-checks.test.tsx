import { screen } from '@testing-library/react-native';

import { createHabit } from '@/repositories/habits';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(() =>
  renderApp({ link: 'habits', seed: (context) => createHabit(context, { name: 'Stretch', color: 'teal' }) }),
);

test('the first tap shows the habit checked on the board', async () => {
  await pressControl('Stretch today');
  expect(screen.getByLabelText('Stretch today')).toBeChecked();
  expect(screen.getByLabelText('Stretch, 1 of 1 day')).toBeOnTheScreen();
});

test('the second tap removes the check', async () => {
  await pressControl('Stretch today');
  await pressControl('Stretch today');
  expect(screen.getByLabelText('Stretch today')).not.toBeChecked();
  expect(screen.getByLabelText('Stretch, Not ticked yet')).toBeOnTheScreen();
});

test('tomorrow’s cell is disabled', async () => {
  await pressControl('Stretch, Not ticked yet');
  expect(screen.getByLabelText('Tuesday, 12 January')).toBeEnabled();
  expect(screen.getByLabelText('Wednesday, 13 January')).toBeDisabled();
});
