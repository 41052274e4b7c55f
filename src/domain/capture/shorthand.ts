import type { LocalDate, LocalTime } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';

export type ShorthandKind = 'duration' | 'day' | 'time' | 'star';

export interface ShorthandFields {
  estimateMin?: number;
  date?: LocalDate;
  startTime?: LocalTime;
  isStarred?: boolean;
  recurrence?: Recurrence;
}

export interface ShorthandMatch {
  kind: ShorthandKind;
  /** Null when the phrase has the form of `kind` but its value is out of range or ambiguous. */
  fields: ShorthandFields | null;
}
