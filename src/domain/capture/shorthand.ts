import type { LocalDate, LocalTime } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import type { WorkingHours } from '@/domain/dates/workingHours';

import type { HeadingRole } from './headingRoles';

export type ShorthandKind = 'day' | 'recurrence' | 'time' | 'duration' | 'deadline' | 'label' | 'star';
export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ShorthandFields {
  estimateMin?: number;
  /** The exact length of the timebox, where the rounded sitting would differ, as for "9:00-17:00" and "9:00-9:20". */
  timeboxMinutes?: number;
  /** Null is the Later list. */
  date?: LocalDate | null;
  dueDate?: LocalDate;
  label?: string;
  startTime?: LocalTime;
  isStarred?: boolean;
  recurrence?: Recurrence;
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
  /** Without it no time counts as past, and "in 30 min" is text. */
  timeOfDay?: LocalTime;
  workingHours?: WorkingHours;
  /** Without it "3/4" is only ever a suggestion. */
  dateOrder?: DateOrder;
  /** The list that receives a line with no day. A time has passed only on today's list and in Later (null). */
  listDate?: LocalDate | null;
  /** The ids of the parts that stay text. */
  literalIds?: readonly string[];
  /** The ids of the suggestions to apply. */
  acceptedIds?: readonly string[];
  /** The roles that the user chose, by heading id. */
  headingRoles?: Readonly<Record<string, HeadingRole>>;
}
