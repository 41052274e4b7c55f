import type { InstalledApp } from '@/domain/blocking/blockList';
import type { Blocker, BlockerServiceStatus } from '@/services/blocker/Blocker';

import { readWithFault } from './readWithFault';

const SERVICE_STATUS_KEY = 'standIn.blocker.serviceStatus';

const SAMPLE_APP_LABELS = [
  'Arcade',
  'Books',
  'Chatter',
  'Clips',
  'Daily News',
  'Forums',
  'Mail',
  'Marketplace',
  'Music',
  'Photo Feed',
  'Streams',
  'Word Puzzle',
];

function createSampleApp(label: string, index: number): InstalledApp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">
    <rect width="40" height="40" fill="hsl(${index * 67} 60% 45%)"/>
    <text x="20" y="27" fill="white" font-family="sans-serif" font-size="20" font-weight="bold" text-anchor="middle">${label[0]}</text>
  </svg>`;
  return { packageName: `example.app${index}`, label, iconUri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

/** Shows the blocking screens with sample apps. A browser has no other apps to block. */
export function createBrowserBlocker(): Blocker {
  return {
    isSupported: true,
    getServiceStatus: async () =>
      (localStorage.getItem(SERVICE_STATUS_KEY) ?? 'disabled') as BlockerServiceStatus,
    async openAccessibilitySettings() {
      const isEnabled = window.confirm('A phone opens its Accessibility settings here. Switch blocking on?');
      localStorage.setItem(SERVICE_STATUS_KEY, isEnabled ? 'running' : 'disabled');
      // A phone returns from its settings to the app, which then rereads the status.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    listInstalledApps: () => readWithFault('installedApps', SAMPLE_APP_LABELS.map(createSampleApp)),
    setSession: async () => {},
    getAttempts: async () => null,
    clearAttempts: async () => {},
  };
}
