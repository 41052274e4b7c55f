import type { Instant, LocalDate, LocalTime } from '@/contracts/records';

import type { SampleRecord } from '../seed/SampleRecord';

export interface PreviewDay {
  today: LocalDate;
  now: Instant;
  /** `date` defaults to today. */
  toInstant: (time: LocalTime, date?: LocalDate) => Instant;
}

export interface PreviewOptions {
  /** Defaults to 'guest'. 'none' is signed out. 'free' and 'pro' are new users of the running emulators. */
  account?: 'none' | 'guest' | 'free' | 'pro';
  /** Adds the sample history of six weeks, with today's plan. */
  hasHistory?: boolean;
  createRecords?: (day: PreviewDay) => SampleRecord[];
  /** Returns the workspace's local values by LocalValue key. */
  createLocalValues?: (day: PreviewDay) => Record<string, unknown>;
  /** Raw entries, for the stand-ins. */
  localStorage?: Record<string, string>;
  /** Emulates a phone's browser, with touch and a viewport that can zoom out. */
  isMobile?: boolean;
  /** A deep link without its scheme, such as `plan?step=timebox`. */
  link?: string;
  /** The browser's clock starts at this date and time, in UTC, and runs on. */
  date?: LocalDate;
  time?: LocalTime;
}
