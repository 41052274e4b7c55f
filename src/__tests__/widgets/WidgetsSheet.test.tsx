import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { seedTimebox } from '../../../test/support/seeds';

async function openSheet(account) {
  const seed = (context) => seedTimebox(context, { title: 'Dentist', time: '10:00' });
  const services = await renderApp({ account, seed, link: 'settings' });
  await pressControl('Home-screen widget');
  return services;
}

test('a free user previews the widget with their own day', async () => {
  await openSheet('free');

  expect(screen.getByLabelText(/^Widget preview\. Next, at 10:00\. Dentist/)).toBeOnTheScreen();
});

test('unlocking replaces the sheet with the Paywall', async () => {
  await openSheet('free');

  await pressControl('Unlock with Pro');

  expect(screen.getByRole('heading', { name: 'Tidebox Pro' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Widget preview/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('the sheet explains how to add the widget', async () => {
    await openSheet('pro');

    expect(screen.getByText(/tap Edit, then Add Widget/)).toBeOnTheScreen();
  });
} else {
  test('the button asks the launcher to add the widget', async () => {
    const { widgets } = await openSheet('pro');

    await pressControl('Add to home screen');

    expect(widgets.requestPinWidget).toHaveBeenCalledTimes(1);
  });

  test('a launcher without a prompt leads to instructions', async () => {
    const { widgets } = await openSheet('pro');
    widgets.requestPinWidget.mockResolvedValue(false);

    await pressControl('Add to home screen');

    expect(screen.getByText(/tap Widgets and choose Tidebox/)).toBeOnTheScreen();
  });
}
