import type { LocalDate, LocalTime } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';

export type ShorthandKind = 'duration' | 'day' | 'time' | 'star';

export interface ShorthandFields {
  estimateMin?: number;
  /** Overrides the sitting of a long task, as for the range "9:00-17:00". */
  timeboxMinutes?: number;
  date?: LocalDate;
  dueDate?: LocalDate;
  label?: string;
  startTime?: LocalTime;
  isStarred?: boolean;
  recurrence?: Recurrence;
}

export interface ShorthandMatch {
  kind: ShorthandKind;
  /** Null when the phrase has the form of `kind` but its value is out of range or ambiguous. */
  fields: ShorthandFields | null;
}

/** A recognised phrase of a line. */
export interface ShorthandPart {
  id: string;
  kind: ShorthandKind;
  fields: ShorthandFields;
  /** The fields are not applied and the phrase stays in the title, until `id` is in `acceptedIds`. */
  isSuggestion?: boolean;
}

export interface CaptureOptions {
  today: LocalDate;
  /** The ids of the parts and headings that stay text. */
  literalIds?: readonly string[];
  /** The ids of the suggestions to apply. */
  acceptedIds?: readonly string[];
}
