import { BillingError } from '@/services/billing/Billing';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';

const DAY_MS = 86_400_000;
const PLANS = [
  { productId: 'pro_yearly', period: 'year', price: 29.99, currencyCode: 'USD' },
  { productId: 'pro_monthly', period: 'month', price: 4.99, currencyCode: 'USD' },
];

/** A store that writes purchases to `backend`. A test sets `plansError` or `purchaseError` to an error code. */
export function createFakeBilling({ backend, functions, clock }) {
  const billing = {
    ...createDeviceBilling(functions),
    plansError: null,
    purchaseError: null,
    purchasedProductIds: [],
    async getPlans() {
      if (billing.plansError) throw new BillingError(billing.plansError);
      return PLANS;
    },
    async purchaseProduct(productId, uid) {
      if (billing.purchaseError) throw new BillingError(billing.purchaseError);
      const { period } = PLANS.find((plan) => plan.productId === productId);
      const expiresAt = clock.getNow() + (period === 'year' ? 365 : 30) * DAY_MS;
      backend.setEntitlement(uid, { pro: true, productId, expiresAt });
      billing.purchasedProductIds.push(productId);
    },
  };
  return billing;
}
