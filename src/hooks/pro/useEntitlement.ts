import { useStore } from 'zustand';

import { useAccountManager } from '@/context/AccountContext';
import { useNowValue } from '@/context/TimeContext';
import { isProActive, type Entitlement } from '@/contracts/entitlement';

export function useEntitlement(): Entitlement | null {
  return useStore(useAccountManager().entitlement);
}

/** Turns false within a minute of the expiry, also offline. */
export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useNowValue((now) => isProActive(entitlement, now));
}
