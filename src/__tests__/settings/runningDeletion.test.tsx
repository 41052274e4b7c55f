import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';
import { TEST_CREDENTIALS } from '@test/support/renderApp';

import { openSettings } from './settingsActions';

const waitForever = () => new Promise(() => {});

test('Delete data offers no way to cancel once it has started', async () => {
  const { backend } = await openSettings('free');
  backend.registerFunction('deleteAccountData', waitForever);
  await pressControl('Delete data');
  await pressControl('Delete everything');
  expect(screen.getByLabelText('Delete everything')).toBeBusy();
  expect(screen.queryByLabelText(/^(Cancel|Close)$/)).toBeNull();
});

test('Delete account offers no way to cancel once it has started', async () => {
  const { backend } = await openSettings('free');
  backend.interceptNextAuthRequest('deleteUser', waitForever);
  await pressControl('Delete account');
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Delete my account');
  expect(screen.getByLabelText('Delete my account')).toBeBusy();
  expect(screen.queryByLabelText(/^(Cancel|Close)$/)).toBeNull();
});
