import { MAX_TITLE_LENGTH, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import type { Interval } from '@/domain/dates/intervals';
import { getPlanningInstant } from '@/domain/dates/planningDate';
import { getLocalDate, MINUTE_MS } from '@/domain/dates/wallClock';
import { getFirstDate, listDatesBetween } from '@/domain/recurrence/recurrenceDates';
import { listOverlaps, type BusyInterval, type Overlap } from '@/domain/scheduling/busyIntervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { getSittingMinutes } from '@/domain/tasks/taskLength';
import { truncateText } from '@/domain/text/truncateText';

import type { Capture, ParsedTaskDraft } from './parseCapture';

/** How many days after its first date a repeating draft is checked for overlaps. */
const SERIES_CHECK_DAY_COUNT = 14;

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

/** The date of the draft's timebox, then those of its next occurrences. */
function listDraftDates(draft: ParsedTaskDraft, defaultDate: LocalDate): LocalDate[] {
  const firstDate = getDraftDate(draft, defaultDate, defaultDate) ?? defaultDate;
  if (!draft.recurrence || draft.recurrence.isAfterDone) return [firstDate];
  const lastDate = addDaysToDate(firstDate, SERIES_CHECK_DAY_COUNT);
  return [firstDate, ...listDatesBetween(draft.recurrence, firstDate, addDaysToDate(firstDate, 1), lastDate)];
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
    ...new Set(
      drafts.filter((draft) => draft.startTime).flatMap((draft) => listDraftDates(draft, defaultDate)),
    ),
  ];
}

export interface TimeConflict {
  title: string;
  /** The id of the draft's time part. */
  partId: string;
  overlaps: Overlap[];
}

/** "9:00-9:10" does not conflict with 9:10, although its timebox has the minimum length. */
function getTypedInterval(draft: ParsedTaskDraft, date: LocalDate, timing: DraftTiming): Interval | null {
  const timebox = getDraftInterval(draft, date, timing);
  if (!timebox || !draft.timeboxMinutes) return timebox;
  return { ...timebox, end: timebox.start + draft.timeboxMinutes * MINUTE_MS };
}

/** Keeps the first overlap with each title, so that a daily routine is listed once, and adds its date. */
function summarizeSeriesOverlaps(overlaps: readonly BusyInterval[], timeZone: string): Overlap[] {
  return overlaps
    .filter(({ title }, index) => overlaps.findIndex((other) => other.title === title) === index)
    .map((busy) => ({ ...busy, shownDate: getLocalDate(busy.start, timeZone) }));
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
    if (!partId || draft.isDone) return [];
    const { title, recurrence } = draft;
    const intervals = listDraftDates(draft, defaultDate).flatMap(
      (date) => getTypedInterval(draft, date, timing) ?? [],
    );
    const overlaps = intervals.flatMap((interval) => listOverlaps(interval, occupiedIntervals));
    if (overlaps.length > 0) {
      return {
        title,
        partId,
        overlaps: recurrence ? summarizeSeriesOverlaps(overlaps, timing.timeZone) : overlaps,
      };
    }
    for (const interval of intervals)
      occupiedIntervals.push({ ...interval, kind: 'timebox', id: partId, title });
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
