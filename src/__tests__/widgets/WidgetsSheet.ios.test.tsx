import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

test('the sheet explains how to add the widget', async () => {
  await renderApp({ account: 'pro', link: 'settings' });

  await pressControl('Home-screen widget');

  expect(screen.getByText(/tap Edit, then Add Widget/)).toBeOnTheScreen();
});
