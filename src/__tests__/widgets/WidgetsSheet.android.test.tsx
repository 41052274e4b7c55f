import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

let widgets;

beforeEach(async () => {
  ({ widgets } = await renderApp({ account: 'pro', link: 'settings' }));
  await pressControl('Home-screen widget');
});

test('the button asks the launcher to add the widget', async () => {
  await pressControl('Add to home screen');

  expect(widgets.requestPinWidget).toHaveBeenCalledTimes(1);
});

test('a launcher without a prompt leads to instructions', async () => {
  widgets.requestPinWidget.mockResolvedValue(false);

  await pressControl('Add to home screen');

  expect(screen.getByText(/tap Widgets and choose Tidebox/)).toBeOnTheScreen();
});
