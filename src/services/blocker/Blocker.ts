import type { Instant } from '@/contracts/records';
import type { InstalledApp } from '@/domain/blocking/blockList';
import type { Interval } from '@/domain/dates/intervals';

/** Everything that the blocker needs to work while JavaScript is not running. */
export interface BlockingSession {
  id: string;
  title: string;
  packageNames: string[];
  intervals: Interval[];
  /** Null never expires. */
  proExpiresAt: Instant | null;
  appearance: 'system' | 'light' | 'dark';
  /** The link that "Back to focus" opens. */
  focusUrl: string;
}

/** `count` is cumulative, so reading it twice cannot count an attempt twice. */
export interface BlockedAttempts {
  sessionId: string;
  count: number;
}

/** A `stopped` service is switched on in system settings, but the system has killed it. */
export type BlockerServiceStatus = 'disabled' | 'stopped' | 'running';

export interface Blocker {
  /** False hides blocking everywhere. */
  isSupported: boolean;
  getServiceStatus(): Promise<BlockerServiceStatus>;
  openAccessibilitySettings(): Promise<void>;
  /** The launchable apps, without those that are never blocked. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /** Null stops blocking and removes the stored session. */
  setSession(session: BlockingSession | null): Promise<void>;
  /** The attempts of the last session that had any. They outlive that session. */
  getAttempts(): Promise<BlockedAttempts | null>;
  clearAttempts(): Promise<void>;
}
