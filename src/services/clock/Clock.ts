import type { Instant } from '@/contracts/records';
import type { DateOrder } from '@/domain/capture/shorthand';

export interface Clock {
  getNow(): Instant;
  /** An IANA name or a UTC offset. It can change while the app runs. */
  getTimeZone(): string;
  is24HourClock(): boolean;
  /** How the phone's locale reads "3/4". */
  getDateOrder(): DateOrder;
}
