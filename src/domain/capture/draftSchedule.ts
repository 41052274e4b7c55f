import { MAX_TITLE_LENGTH, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { getPlanningInstant } from '@/domain/dates/planningDate';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getFirstDate } from '@/domain/recurrence/recurrenceDates';
import { listOverlaps, type BusyInterval } from '@/domain/scheduling/busyIntervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { getSittingMinutes } from '@/domain/tasks/taskLength';
import { truncateText } from '@/domain/text/truncateText';

import type { Capture, ParsedTaskDraft } from './parseCapture';

/** A time needs a day, so a timed draft typed into Later goes to `today`. So does a repeating one, up to its first date. */
export function getDraftDate(
  draft: ParsedTaskDraft,
  listDate: LocalDate | null,
  today: LocalDate,
): LocalDate | null {
  if (draft.recurrence) return getFirstDate(draft.recurrence, draft.date ?? listDate ?? today);
  if (draft.date === null && !draft.startTime) return null;
  return draft.date ?? listDate ?? (draft.startTime ? today : null);
}

function getTimedDate(draft: ParsedTaskDraft, defaultDate: LocalDate): LocalDate {
  return getDraftDate(draft, defaultDate, defaultDate) ?? defaultDate;
}

export interface DraftTiming {
  now: Instant;
  timeZone: string;
  workingHours: WorkingHours;
}

export function getDraftInterval(
  draft: ParsedTaskDraft,
  date: LocalDate,
  timing: DraftTiming,
): Interval | null {
  if (!draft.startTime) return null;
  const start = getPlanningInstant(date, draft.startTime, timing.workingHours, timing.timeZone);
  const durationMinutes = draft.timeboxMinutes ?? roundUpDuration(getSittingMinutes(draft));
  return { start, end: start + Math.max(durationMinutes, MIN_TIMEBOX_MINUTES) * MINUTE_MS };
}

/** The days on which `drafts` create timeboxes. */
export function listTimedDates(drafts: readonly ParsedTaskDraft[], defaultDate: LocalDate): LocalDate[] {
  return [
    ...new Set(drafts.filter((draft) => draft.startTime).map((draft) => getTimedDate(draft, defaultDate))),
  ];
}

export interface TimeConflict {
  title: string;
  /** The id of the draft's time part. */
  partId: string;
  overlaps: BusyInterval[];
}

/** Lists the open drafts whose time overlaps `busyIntervals` or an earlier draft that fits. */
export function listTimeConflicts(
  { drafts, draftParts }: Capture,
  busyIntervals: readonly BusyInterval[],
  defaultDate: LocalDate,
  timing: DraftTiming,
): TimeConflict[] {
  const occupiedIntervals = [...busyIntervals];
  return drafts.flatMap((draft, index) => {
    const partId = draftParts[index]?.find(({ kind, isSuggestion }) => kind === 'time' && !isSuggestion)?.id;
    const timebox = getDraftInterval(draft, getTimedDate(draft, defaultDate), timing);
    if (!partId || !timebox || draft.isDone) return [];
    // "9:00-9:10" does not conflict with 9:10, although its timebox has the minimum length.
    const interval = draft.timeboxMinutes
      ? { ...timebox, end: timebox.start + draft.timeboxMinutes * MINUTE_MS }
      : timebox;
    const overlaps = listOverlaps(interval, occupiedIntervals);
    if (overlaps.length > 0) return { title: draft.title, partId, overlaps };
    occupiedIntervals.push({ ...interval, kind: 'timebox', id: partId, title: draft.title });
    return [];
  });
}

/** Merges `conflicts`, so that one paste needs one confirmation. */
export function summarizeConflicts(conflicts: readonly TimeConflict[]): Omit<TimeConflict, 'partId'> {
  const overlapsById = new Map(conflicts.flatMap(({ overlaps }) => overlaps.map((busy) => [busy.id, busy])));
  return {
    title: truncateText(conflicts.map(({ title }) => title).join(', '), MAX_TITLE_LENGTH),
    overlaps: [...overlapsById.values()],
  };
}
