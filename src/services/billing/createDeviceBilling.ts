import type { Entitlement } from '@/contracts/entitlement';
import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import type { PullResponse } from '@/contracts/syncProtocol';

import { FunctionError, type FunctionsClient } from '../functions/FunctionsClient';
import { BillingError, type Billing } from './Billing';

const TIMEOUT_MS = 15_000;
/** No record has a later revision, so the response holds only the entitlement. */
const EMPTY_PULL = { formatVersion: FORMAT_VERSION, dataEpoch: null, sinceRevision: Number.MAX_SAFE_INTEGER };

/** Has no store: it reads the entitlement that an operator granted, and reports purchases as unavailable. */
export function createDeviceBilling(functions: FunctionsClient): Billing {
  async function getEntitlement(uid: string): Promise<Entitlement | null> {
    try {
      const options = { uid, timeoutMs: TIMEOUT_MS };
      return (await functions.callFunction<PullResponse>('pullChanges', EMPTY_PULL, options)).entitlement;
    } catch (error) {
      const isOffline = error instanceof FunctionError && error.code === 'unavailable';
      throw new BillingError(isOffline ? 'offline' : 'failed', { cause: error });
    }
  }

  return {
    getPlans: () => Promise.reject(new BillingError('unavailable')),
    purchaseProduct: () => Promise.reject(new BillingError('unavailable')),
    restorePurchases: getEntitlement,
    getEntitlement,
  };
}
