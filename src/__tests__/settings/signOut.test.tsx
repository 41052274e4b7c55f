import { screen } from '@testing-library/react-native';

import { timeboxTitleDraftValue } from '@/repositories/unsentText';
import { pressControl } from '@test/support/interactions';
import { isTextStored } from '@test/support/phones';
import { advanceTime, openLink, renderApp, suspendApp, TEST_CREDENTIALS } from '@test/support/renderApp';

import { openSettings, setOffline, TEST_UID } from './settingsActions';

test('removes the synced copy from the phone', async () => {
  const services = await openSettings('free');
  await advanceTime(services, 3000);
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
  expect(isTextStored(services, 'Book dentist')).toBe(false);
});

test('ends a running session and syncs its minutes first', async () => {
  const services = await renderApp({ account: 'free' });
  await pressControl('Start focus');
  await pressControl('Start');
  await suspendApp(services, 20 * 60_000);
  await openLink('settings');
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  expect(services.backend.listRecords(TEST_UID)).toMatchObject([
    { fields: { state: 'abandoned', actualMin: 20 } },
  ]);
});

test('warns about an unsaved draft', async () => {
  await renderApp({ account: 'free', link: 'capture?text=Half%20a%20thought' });
  await openLink('settings');
  await pressControl('Sign out');
  expect(screen.getByText(/its text will be lost/)).toBeOnTheScreen();
});

test('warns about the title of a timebox that was not added', async () => {
  const seed = ({ localValues }) => localValues.setValue(timeboxTitleDraftValue, 'Lunch with Sam');
  await renderApp({ account: 'free', link: 'settings', seed });
  await pressControl('Sign out');
  expect(screen.getByText(/its text will be lost/)).toBeOnTheScreen();
});

test('does not replay the launch link for the next user', async () => {
  await renderApp({ account: 'free', link: 'settings' });
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  await pressControl('Continue without account');
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('says that pending changes are kept', async () => {
  const services = await openSettings('free');
  await setOffline(services);
  await pressControl('Day starts, 08:00');
  await pressControl('Hour 07');
  await pressControl('Set time');
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  expect(screen.getByText('1 change kept for your next sign-in on this phone.')).toBeOnTheScreen();
});

test('erases a copy with pending changes on request', async () => {
  const services = await openSettings('free');
  await setOffline(services);
  for (const label of ['Day starts, 08:00', 'Hour 07', 'Set time', 'Sign out']) await pressControl(label);
  await pressControl('Erase this phone’s copy');
  await pressControl('Erase and sign out');
  expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
  expect(isTextStored(services, 'Book dentist')).toBe(false);
});

test('warns that the copy can be the last one when the server refuses the sign-in', async () => {
  const services = await openSettings('free');
  services.backend.revokeUser(TEST_UID);
  await advanceTime(services, 65_000);
  await pressControl('Sign out');
  expect(screen.getByText(/this is the last copy/)).toBeOnTheScreen();
});

test('lists a kept copy on the Welcome screen and erases it', async () => {
  const services = await openSettings('free');
  await setOffline(services);
  for (const label of ['Day starts, 08:00', 'Hour 07', 'Set time', 'Sign out']) await pressControl(label);
  await pressControl('Sign out of this phone');
  await pressControl(`Erase the copy of ${TEST_CREDENTIALS.email}`);
  await pressControl('Erase this copy');
  expect(screen.queryByText('Kept on this phone')).toBeNull();
  expect(isTextStored(services, 'Book dentist')).toBe(false);
});
