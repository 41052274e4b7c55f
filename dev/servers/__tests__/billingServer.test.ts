import { isProActive } from '@/contracts/entitlement';

import { createDevBilling } from '../../standIns/createDevBilling';
import { startBillingServer } from '../billingServer';

const HOST = '127.0.0.1';
let server, billing, entitlements;

beforeEach(async () => {
  entitlements = {};
  server = await startBillingServer({
    host: HOST,
    port: 0,
    writeEntitlement: async (uid, entitlement) => void (entitlements[uid] = entitlement),
    findUid: async (email) => `uid-of-${email}`,
  });
  billing = createDevBilling({ functions: {} }, HOST, server.address().port);
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function postJson(path, body) {
  return fetch(`http://${HOST}:${server.address().port}${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
}

test('buying a listed plan writes an active entitlement', async () => {
  const [{ productId }] = await billing.getPlans();
  await billing.purchaseProduct(productId, 'uid-1');
  expect(isProActive(entitlements['uid-1'], Date.now())).toBe(true);
});

test.each(['cancelled', 'failed', 'offline'])(
  'a purchase set to end as %s grants nothing',
  async (outcome) => {
    await postJson('/next-purchase', { outcome });
    await expect(billing.purchaseProduct('pro_monthly', 'uid-1')).rejects.toMatchObject({ code: outcome });
    expect(entitlements).toEqual({});
  },
);

test('a set outcome applies to one purchase', async () => {
  await postJson('/next-purchase', { outcome: 'failed' });
  await expect(billing.purchaseProduct('pro_monthly', 'uid-1')).rejects.toThrow();
  await expect(billing.purchaseProduct('pro_monthly', 'uid-1')).resolves.toBeUndefined();
});

test('an unknown product fails', async () => {
  await expect(billing.purchaseProduct('pro_weekly', 'uid-1')).rejects.toMatchObject({ code: 'failed' });
});

test.each([
  ['/grant', true],
  ['/expire', false],
])('after %s, Pro being active is %s', async (path, isActive) => {
  await postJson(path, { email: 'a@example.com' });
  expect(isProActive(entitlements['uid-of-a@example.com'], Date.now())).toBe(isActive);
});
