import type { IncomingShares } from './IncomingShares';

export function createDeviceIncomingShares(): IncomingShares {
  return {};
}
