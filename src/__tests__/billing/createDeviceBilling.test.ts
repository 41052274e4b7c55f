import { pullRequestSchema } from '@/contracts/syncProtocol';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';
import { FunctionError } from '@/services/functions/FunctionsClient';

const ENTITLEMENT = { pro: true, productId: 'granted', expiresAt: null };

test.each(['getPlans', 'purchaseProduct'])('%s reports that purchases are unavailable', async (method) => {
  const callFunction = jest.fn();
  await expect(createDeviceBilling({ callFunction })[method]()).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(callFunction).not.toHaveBeenCalled();
});

describe.each(['getEntitlement', 'restorePurchases'])('%s', (method) => {
  const callFunction = jest.fn(async () => ({ entitlement: ENTITLEMENT }));

  test('returns the entitlement of the server', async () => {
    expect(await createDeviceBilling({ callFunction })[method]('uid-1')).toEqual(ENTITLEMENT);
  });

  test('sends a valid pull as the user', async () => {
    await createDeviceBilling({ callFunction })[method]('uid-1');
    const [name, request, options] = callFunction.mock.lastCall;
    expect(name).toBe('pullChanges');
    expect(pullRequestSchema.safeParse(request).success).toBe(true);
    expect(options.uid).toBe('uid-1');
  });
});

test.each([
  ['unavailable', 'offline'],
  ['internal', 'failed'],
])('the function error %s becomes %s', async (functionCode, billingCode) => {
  const callFunction = jest.fn().mockRejectedValue(new FunctionError(functionCode, 'failed'));
  await expect(createDeviceBilling({ callFunction }).restorePurchases('uid-1')).rejects.toMatchObject({
    code: billingCode,
  });
});
