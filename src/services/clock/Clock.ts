import type { Instant } from '@/contracts/records';

export interface Clock {
  getNow(): Instant;
  /** An IANA name or a UTC offset. It can change while the app runs. */
  getTimeZone(): string;
  is24HourClock(): boolean;
}
