import type { SubscriptionPlan } from '@/domain/billing/subscriptionPlans';
import type { AppServices } from '@/services/AppServices';
import { BillingError, type Billing } from '@/services/billing/Billing';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';

import type { PurchaseOutcome } from '../servers/billingServer';
import { BILLING_PORT } from '../servers/ports';

const HTTP_NOT_IMPLEMENTED = 501;

/** Buys from the dev billing server, and reads the entitlement as the production implementation does. */
export function createDevBilling(
  { functions }: Pick<AppServices, 'functions'>,
  host: string,
  port = BILLING_PORT,
): Billing {
  async function postJson<Body>(path: string, body: object): Promise<Body> {
    const init = { method: 'POST', body: JSON.stringify(body) };
    const response = await fetch(`http://${host}:${port}${path}`, init).catch((error: unknown) => {
      throw new BillingError('offline', { cause: error });
    });
    if (response.status === HTTP_NOT_IMPLEMENTED) throw new BillingError('unavailable');
    if (!response.ok) throw new BillingError('failed', { cause: await response.text() });
    return (await response.json()) as Body;
  }

  return {
    ...createDeviceBilling(functions),
    getPlans: () => postJson<SubscriptionPlan[]>('/plans', {}),
    async purchaseProduct(productId, uid) {
      const { outcome } = await postJson<{ outcome: PurchaseOutcome }>('/purchase', { productId, uid });
      if (outcome !== 'purchased') throw new BillingError(outcome);
    },
  };
}
