import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(): Connectivity {
  // The default reachability test polls a third-party host, also for a guest.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
