import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { seedBlockList } from './blockingSeeds';

test('Focus set-up does not mention blocking', async () => {
  await renderApp({ account: 'pro', seed: seedBlockList });

  await pressControl('Start focus');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(screen.queryByText(/\bblock/i)).not.toBeOnTheScreen();
});

test('Settings offers the widget and does not mention blocking', async () => {
  await renderApp({ account: 'pro', link: 'settings' });

  expect(screen.getByText('Home-screen widget')).toBeOnTheScreen();
  expect(screen.queryByText(/\bblock/i)).not.toBeOnTheScreen();
});
