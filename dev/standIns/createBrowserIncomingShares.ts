import type { IncomingShares } from '@/services/incomingShares/IncomingShares';

/** A browser tab is no share target. Open /capture?text= to try outside text. */
export function createBrowserIncomingShares(): IncomingShares {
  return { takeSharedText: () => null };
}
