import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { isTextStored } from '@test/support/phones';
import { advanceTime, settleApp, suspendApp, TEST_CREDENTIALS } from '@test/support/renderApp';

import { openSettings } from './settingsActions';

let services;

describe('after another phone has deleted the account', () => {
  beforeEach(async () => {
    services = await openSettings('free');
    await advanceTime(services, 3000);
    const { auth } = services.backend.createClient(services);
    await auth.signIn(TEST_CREDENTIALS);
    await auth.deleteUser();
    await suspendApp(services, 1000);
  });

  test('Settings no longer says "Signed in"', () => {
    expect(screen.getByText('No longer signed in')).toBeOnTheScreen();
  });

  test('Sign out does not claim that everything is in the account', async () => {
    await pressControl('Sign out');
    expect(screen.getByText(/This phone’s copy will be removed/)).not.toHaveTextContent(/has synced/);
  });

  test('the phone’s copy can be exported', async () => {
    for (const label of ['Sync', 'Export this phone’s copy', 'Export anyway']) await pressControl(label);
    await settleApp(1000);
    expect(services.files.shareJsonFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringContaining('Book dentist') }),
    );
  });

  test('the phone’s copy can be erased', async () => {
    for (const label of ['Sync', 'Erase this phone’s copy', 'Erase and sign out']) await pressControl(label);
    expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
    expect(isTextStored(services, 'Book dentist')).toBe(false);
  });
});
