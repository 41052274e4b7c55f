import { act, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const INITIAL_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: { ...INITIAL_WINDOW, width: 320, height: 568, fontScale: 1.35 } }));
afterEach(() => act(() => Dimensions.set({ window: INITIAL_WINDOW })));

test('Welcome lists the steps without their captions', async () => {
  await renderApp({ account: 'none' });
  expect(screen.getByText('Retrospect')).toBeOnTheScreen();
  expect(screen.queryByText('Close the day kindly')).toBeNull();
});

test('the sign-up form keeps its title and omits its introduction', async () => {
  await renderApp({ account: 'none' });
  await pressControl('Create account');
  expect(screen.getByRole('heading', { name: 'Create your account' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Back up your plans/)).toBeNull();
});

test('deleting the account without a password focuses the password field', async () => {
  await renderApp({ account: 'free', link: 'settings' });
  await pressControl('Delete account');
  const focusField = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await pressControl('Delete my account');
  expect(focusField).toHaveBeenCalledTimes(1);
});
