import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { renderApp, suspendApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

import { BRAINSTORM_LINK, listRowTitles } from './captureActions';

let services;

beforeEach(async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 260 }));
  services = await renderApp({
    link: BRAINSTORM_LINK,
    seed: (context) => {
      seedTask(context, { title: 'Stamps' });
      seedTask(context, { title: 'Library', date: '2027-01-11' });
    },
  });
});

test('with the keyboard up, the summary and the rows take the space of the chips and the button', () => {
  expect(screen.getByText('1 task · 30 min')).toBeVisible();
  expect(listRowTitles()).toEqual(['Stamps']);
  expect(screen.queryByLabelText('1 unfinished from earlier')).toBeNull();
  expect(screen.queryByLabelText('Next: Prioritize')).toBeNull();
});

test('Done hides the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Hide the keyboard');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the input stays mounted when midnight passes', async () => {
  const input = screen.getByLabelText('Add a task');
  await suspendApp(services, 15 * HOUR_MS);
  expect(input).toBeOnTheScreen();
});
