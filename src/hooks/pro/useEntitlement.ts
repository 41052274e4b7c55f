import { useStore } from 'zustand';

import { useAccountManager } from '@/context/AccountContext';
import { useNow } from '@/context/TimeContext';
import { isProActive, type Entitlement } from '@/contracts/entitlement';

export function useEntitlement(): Entitlement | null {
  return useStore(useAccountManager().entitlement);
}

/** Turns false within a minute of the expiry, also offline. */
export function useIsPro(): boolean {
  return isProActive(useEntitlement(), useNow());
}
