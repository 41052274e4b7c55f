import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BillingError } from '@/services/billing/Billing';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { openLink, renderApp, settleApp, TEST_CREDENTIALS } from '@test/support/renderApp';

const GRANTED_ENTITLEMENT = { pro: true, productId: 'granted', expiresAt: null };
const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';

function renderPaywall({ services, account = 'free' } = {}) {
  return renderApp({ services, account, link: 'pro' });
}

function renderWithDeviceBilling() {
  const services = createFakeServices();
  services.billing = createDeviceBilling(services.functions);
  return renderPaywall({ services });
}

async function signIn() {
  await enterText('Email', TEST_CREDENTIALS.email);
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Sign in');
  await settleApp(1500);
}

test('the renewal terms follow the selected plan', async () => {
  await renderPaywall();
  await pressControl('Monthly, $4.99 a month');
  expect(screen.getByText(/Renews automatically at \$4\.99 a month/)).toBeOnTheScreen();
});

test('the selected plan is purchased', async () => {
  const { billing } = await renderPaywall();
  await pressControl('Monthly, $4.99 a month');
  await pressControl('Subscribe for $4.99 a month');
  expect(billing.purchasedProductIds).toEqual(['pro_monthly']);
  expect(screen.getByText('Welcome to Tidebox Pro')).toBeOnTheScreen();
});

describe('reopened during a slow purchase', () => {
  let billing, rejectPurchase;

  beforeEach(async () => {
    ({ billing } = await renderPaywall());
    billing.purchaseProduct = jest.fn(() => new Promise((_resolve, reject) => (rejectPurchase = reject)));
    await pressControl(SUBSCRIBE_LABEL);
    await pressControl('Close');
    await openLink('pro');
  });

  test('it starts no second purchase', async () => {
    await pressControl(SUBSCRIBE_LABEL);
    expect(billing.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test('it shows how the purchase ends', async () => {
    rejectPurchase(new BillingError('cancelled'));
    await settleApp();
    expect(screen.getByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen();
  });
});

test('the tapped feature is listed first', async () => {
  await renderApp({ account: 'free', link: 'pro?feature=widgets' });
  expect(screen.getAllByText(/^(AI arrange|Home-screen widgets)$/)[0]).toHaveTextContent(
    'Home-screen widgets',
  );
});

test('app blocking is listed on Android only', async () => {
  await renderPaywall();
  expect(screen.queryAllByText('App blocking')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

describe.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['failed', 'That didn’t go through. Please try again.'],
  ['offline', 'You’re offline. Reconnect and try again.'],
])('a purchase that ends as %s', (code, expectedMessage) => {
  beforeEach(async () => {
    const { billing } = await renderPaywall();
    billing.purchaseError = code;
    await pressControl(SUBSCRIBE_LABEL);
  });

  test('shows its message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be repeated', () => {
    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
  });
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

test('the production billing offers no purchase', async () => {
  await renderWithDeviceBilling();
  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Subscribe/)).toBeNull();
});

test('the production billing restores a granted entitlement', async () => {
  const { backend } = await renderWithDeviceBilling();
  backend.setEntitlement('uid1', GRANTED_ENTITLEMENT);
  await pressControl('Restore purchases');
  expect(screen.getByText('Welcome to Tidebox Pro')).toBeOnTheScreen();
});

test('plans that fail to load can be retried', async () => {
  const services = createFakeServices();
  services.billing.plansError = 'failed';
  await renderPaywall({ services });
  services.billing.plansError = null;
  await pressControl('The prices didn’t load. Try again');
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('offline, the plans appear on reconnect', async () => {
  const { connectivity } = await renderApp({ account: 'free' });
  act(() => connectivity.setOnline(false));
  await openLink('pro');
  expect(screen.getByText(/Prices appear when you reconnect/)).toBeOnTheScreen();
  act(() => connectivity.setOnline(true));
  await settleApp();
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('a guest signs in and returns to the Paywall', async () => {
  const { backend } = await renderPaywall({ account: 'guest' });
  backend.createUser(TEST_CREDENTIALS);
  await pressControl('Sign in to subscribe');
  await signIn();
  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('a guest who signs in to a Pro account returns to the tapped feature', async () => {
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
