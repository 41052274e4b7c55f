import type { IncomingShares } from '@/services/incomingShares/IncomingShares';

export function createBrowserIncomingShares(): IncomingShares {
  return {};
}
