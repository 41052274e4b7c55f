import type { Entitlement } from '@/contracts/entitlement';
import type { SubscriptionPlan } from '@/domain/billing/subscriptionPlans';

export type BillingErrorCode = 'cancelled' | 'failed' | 'offline' | 'unavailable';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Billing failed with code "${code}"`, options);
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

/** Methods reject with BillingError. Every entitlement that they return is the server's. */
export interface Billing {
  getPlans(): Promise<readonly SubscriptionPlan[]>;
  /** Resolves once the server has written the entitlement of `uid`. */
  purchaseProduct(productId: string, uid: string): Promise<void>;
  /** Links earlier purchases to `uid`, and returns the server's entitlement afterwards. */
  restorePurchases(uid: string): Promise<Entitlement | null>;
  getEntitlement(uid: string): Promise<Entitlement | null>;
}
