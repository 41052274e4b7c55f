import type { Instant, LocalDate } from '@/contracts/records';

export interface SampleContext {
  now: Instant;
  today: LocalDate;
  /** The start of the first day of the history. */
  startedAt: Instant;
  /** From the first day of the history to today. */
  dates: LocalDate[];
  timeZone: string;
  isPro: boolean;
}
