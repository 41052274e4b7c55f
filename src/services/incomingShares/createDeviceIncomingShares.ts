import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { IncomingShares } from './IncomingShares';

export function createDeviceIncomingShares(): IncomingShares {
  return {
    takeSharedText() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return null;
      clearSharedPayloads();
      const texts = payloads
        .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
        .map(({ value }) => value);
      return texts.join('\n') || null;
    },
  };
}
