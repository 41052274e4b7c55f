import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';

async function openSheet() {
  const seed = (context) => seedTimebox(context, { title: 'Dentist', time: '10:00' });
  await renderApp({ account: 'free', seed, link: 'settings' });
  await pressControl('Home-screen widget');
}

test('a free user previews the widget with their own day', async () => {
  await openSheet();

  expect(screen.getByLabelText(/^Widget preview\. Next, at 10:00\. Dentist/)).toBeOnTheScreen();
});

test('unlocking replaces the sheet with the Paywall', async () => {
  await openSheet();

  await pressControl('Unlock with Pro');

  expect(screen.getByRole('heading', { name: 'Tidebox Pro' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Widget preview/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
