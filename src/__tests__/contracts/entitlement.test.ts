import { isProActive } from '@/contracts/entitlement';

const NOW = 1000;

const createEntitlement = (fields) => ({ pro: true, productId: 'pro_monthly', expiresAt: null, ...fields });

test.each([
  ['without an expiry', true, createEntitlement()],
  ['before the expiry', true, createEntitlement({ expiresAt: NOW + 1 })],
  ['at the expiry', false, createEntitlement({ expiresAt: NOW })],
  ['when pro is false', false, createEntitlement({ pro: false })],
  ['without an entitlement', false, null],
])('isProActive %s is %p', (_description, expected, entitlement) => {
  expect(isProActive(entitlement, NOW)).toBe(expected);
});
