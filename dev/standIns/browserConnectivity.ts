import type { Connectivity } from '@/services/connectivity/Connectivity';

/** Follows the browser's offline mode, which NetInfo's web implementation misses. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, subscription);
    window.addEventListener('offline', reportState, subscription);
    reportState();
    return () => subscription.abort();
  },
};
