import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceBilling } from '@/services/billing/createDeviceBilling';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl } from '../../../test/support/interactions';
import { openLink, renderApp, settleApp, TEST_CREDENTIALS } from '../../../test/support/renderApp';

const GRANTED_ENTITLEMENT = { pro: true, productId: 'granted', expiresAt: null };
const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';

function renderPaywall({ services, account = 'free' } = {}) {
  return renderApp({ services, account, link: 'pro' });
}

async function signIn() {
  await enterText('Email', TEST_CREDENTIALS.email);
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Sign in');
  await settleApp(1500);
}

test('the selected plan is bought at the price and renewal terms shown', async () => {
  const { billing } = await renderPaywall();
  await pressControl('Monthly, $4.99 a month');
  expect(screen.getByText(/Renews automatically at \$4\.99 a month/)).toBeOnTheScreen();
  await pressControl('Subscribe for $4.99 a month');
  expect(billing.purchasedProductIds).toEqual(['pro_monthly']);
  expect(screen.getByText('Welcome to Tidebox Pro')).toBeOnTheScreen();
});

test('app blocking is listed on Android only', async () => {
  await renderPaywall();
  expect(screen.queryAllByText('App blocking')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['failed', 'That didn’t go through. Please try again.'],
  ['offline', 'You’re offline. Reconnect and try again.'],
])('a purchase that ends as %s says so and can be repeated', async (code, expectedMessage) => {
  const { billing } = await renderPaywall();
  billing.purchaseError = code;
  await pressControl(SUBSCRIBE_LABEL);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
});

test('a purchase that the server has not recorded unlocks nothing', async () => {
  const { billing } = await renderPaywall();
  billing.purchaseProduct = async () => {};
  await pressControl(SUBSCRIBE_LABEL);
  expect(screen.getByText(/being confirmed/)).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Tidebox Pro')).toBeNull();
});

test('an account that got Pro on another phone is not charged again', async () => {
  const { backend, billing } = await renderPaywall();
  backend.setEntitlement('uid1', GRANTED_ENTITLEMENT);
  await pressControl(SUBSCRIBE_LABEL);
  expect(billing.purchasedProductIds).toEqual([]);
  expect(screen.getByText('Welcome to Tidebox Pro')).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
  await renderPaywall();
  await pressControl('Restore purchases');
  expect(screen.getByText('This account has no active subscription to restore.')).toBeOnTheScreen();
});

test('the production billing offers no purchase and restores a granted entitlement', async () => {
  const services = createFakeServices();
  services.billing = createDeviceBilling(services.functions);
  await renderPaywall({ services });
  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Subscribe/)).toBeNull();
  services.backend.setEntitlement('uid1', GRANTED_ENTITLEMENT);
  await pressControl('Restore purchases');
  expect(screen.getByText('Welcome to Tidebox Pro')).toBeOnTheScreen();
});

test('plans that fail to load can be retried', async () => {
  const services = createFakeServices();
  services.billing.plansError = 'failed';
  await renderPaywall({ services });
  services.billing.plansError = null;
  await pressControl('The plans didn’t load. Try again');
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('offline, the plans appear on reconnect', async () => {
  const { connectivity } = await renderApp({ account: 'free' });
  act(() => connectivity.setOnline(false));
  await openLink('pro');
  expect(screen.getByText(/Plans appear when you reconnect/)).toBeOnTheScreen();
  act(() => connectivity.setOnline(true));
  await settleApp();
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('a guest signs in and comes back to the Paywall', async () => {
  const { backend } = await renderPaywall({ account: 'guest' });
  backend.createUser(TEST_CREDENTIALS);
  await pressControl('Sign in to subscribe');
  await signIn();
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('a guest who signs in to a Pro account lands on the tapped feature', async () => {
  const { backend } = await renderApp({ link: 'insights' });
  backend.setEntitlement(backend.createUser(TEST_CREDENTIALS).uid, GRANTED_ENTITLEMENT);
  await pressControl('Unlock details');
  await pressControl('Sign in to subscribe');
  await signIn();
  expect(screen.getByLabelText('Previous week')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'When Pro ends'],
  ['Privacy', 'Deleting your data'],
])('%s opens its document', async (label, expectedHeading) => {
  await renderPaywall();
  await pressControl(label);
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test.each([
  ['pro', 'Active until 11 February 2027'],
  ['free', /You’re on the free plan/],
])('Settings shows the subscription of a %s account', async (account, expectedText) => {
  await renderApp({ account, link: 'settings' });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
