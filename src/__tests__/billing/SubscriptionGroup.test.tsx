import { screen } from '@testing-library/react-native';

import { TEST_NOW } from '@test/fakes/createFakeClock';
import { relaunchApp, renderApp } from '@test/support/renderApp';

const DAY_MS = 86_400_000;
const FREE_PLAN_TEXT = /You’re on the free plan/;

test.each([
  ['pro', 'Active until 11 February 2027'],
  ['free', FREE_PLAN_TEXT],
])('Settings shows the subscription of a %s account', async (account, expectedText) => {
  await renderApp({ account, link: 'settings' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['without an expiry', { pro: true, expiresAt: null }, 'Active, with no end date'],
  ['that has expired', { pro: true, expiresAt: TEST_NOW - DAY_MS }, 'Pro ended on 11 January 2027'],
  ['that was revoked before its expiry', { pro: false, expiresAt: TEST_NOW + DAY_MS }, FREE_PLAN_TEXT],
])('Settings describes an entitlement %s', async (_name, fields, expectedText) => {
  const services = await renderApp({ account: 'free' });
  services.backend.setEntitlement('uid1', { productId: 'granted', ...fields });

  await relaunchApp(services, { link: 'settings' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
