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

test.each(['getEntitlement', 'restorePurchases'])(
  '%s reads the entitlement with a valid pull',
  async (method) => {
    const callFunction = jest.fn().mockResolvedValue({ entitlement: ENTITLEMENT });
    expect(await createDeviceBilling({ callFunction })[method]('uid-1')).toEqual(ENTITLEMENT);
    const [name, request, options] = callFunction.mock.calls[0];
    expect([name, pullRequestSchema.safeParse(request).success, options.uid]).toEqual([
      'pullChanges',
      true,
      'uid-1',
    ]);
  },
);

test.each([
  ['unavailable', 'offline'],
  ['internal', 'failed'],
])('the function error %s becomes %s', async (functionCode, billingCode) => {
  const callFunction = jest.fn().mockRejectedValue(new FunctionError(functionCode, 'failed'));
  await expect(createDeviceBilling({ callFunction }).restorePurchases('uid-1')).rejects.toMatchObject({
    code: billingCode,
  });
});
