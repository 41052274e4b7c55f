import type { LocalDate, Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { PRIORITY_LIMIT_MESSAGE } from '@/domain/tasks/priorities';
import { getEstimateMinutes, getSittingMinutes } from '@/domain/tasks/taskLength';
import { formatListName, formatTaskNames } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';

import {
  MAX_CAPTURE_LINE_COUNT,
  MAX_CAPTURE_LINE_LENGTH,
  MAX_CAPTURE_TEXT_LENGTH,
  type CaptureLimitError,
} from './captureLimits';
import { getDraftDate } from './draftSchedule';
import type { ParsedTaskDraft } from './parseCapture';

/** More names than this overflow a toast. */
const MAX_NAMED_LIST_COUNT = 3;

export interface AddedTask extends Pick<Task, 'id' | 'title' | 'date'> {
  isDone: boolean;
  isStarRefused: boolean;
  /** An open task that already had this title. */
  duplicate: Task | undefined;
}

export function describeLimitError(limitError: CaptureLimitError): string {
  if (limitError.reason === 'textTooLong') {
    const limit = formatCount(MAX_CAPTURE_TEXT_LENGTH, 'character');
    return `That text is too long. Add up to ${limit} at a time.`;
  }
  if (limitError.reason === 'tooManyLines') {
    const limit = formatCount(MAX_CAPTURE_LINE_COUNT, 'line');
    return `That’s ${formatCount(limitError.lineCount, 'line')}. Add up to ${limit} at a time.`;
  }
  const limit = formatCount(MAX_CAPTURE_LINE_LENGTH, 'character');
  return `Line ${limitError.lineNumber} has ${formatCount(limitError.length, 'character')}. A line can have up to ${limit}.`;
}

/** " to Today", ": 2 to Today, 1 to Later" or " to 5 days", for the list of each task in `taskDates`. */
function describeLists(taskDates: readonly (LocalDate | null)[], today: LocalDate): string {
  const dates = [...new Set(taskDates)];
  if (dates.length === 1) return ` to ${formatListName(dates[0]!, today)}`;
  if (dates.length > MAX_NAMED_LIST_COUNT) {
    return dates.includes(null) ? ` to ${dates.length - 1} days and Later` : ` to ${dates.length} days`;
  }
  const counts = dates.map(
    (date) => `${taskDates.filter((taskDate) => taskDate === date).length} to ${formatListName(date, today)}`,
  );
  return `: ${counts.join(', ')}`;
}

export function describeDraftLists(
  drafts: readonly ParsedTaskDraft[],
  listDate: LocalDate | null,
  today: LocalDate,
): string {
  const dates = drafts.map((draft) => getDraftDate(draft, listDate, today));
  const countText = formatCount(drafts.length, 'task');
  return new Set(dates).size === 1 ? countText + describeLists(dates, today) : countText;
}

/** "About 2h in all · 1 done". The total is approximate when a task counts with the default length. */
export function describeDraftTotals(drafts: readonly ParsedTaskDraft[]): string {
  const openDrafts = drafts.filter((draft) => !draft.isDone);
  const doneCount = drafts.length - openDrafts.length;
  if (openDrafts.length === 0) return 'Already done';
  const totalMinutes = openDrafts.reduce((sum, draft) => sum + getEstimateMinutes(draft), 0);
  const total = `${openDrafts.every((draft) => draft.estimateMin) ? '' : 'About '}${formatDuration(totalMinutes)}`;
  return doneCount === 0 ? `${total} in all` : `${total} to do · ${doneCount} already done`;
}

function sumSittingMinutes(drafts: readonly ParsedTaskDraft[]): number {
  return drafts.reduce((sum, draft) => sum + getSittingMinutes(draft), 0);
}

/** Null when the drafts that Later could take fit in what the others leave of `freeMinutes` on `date`. */
export function describeOverflow(
  drafts: readonly ParsedTaskDraft[],
  date: LocalDate,
  freeMinutes: number,
  today: LocalDate,
): string | null {
  const dayDrafts = drafts.filter((draft) => !draft.isDone && getDraftDate(draft, date, today) === date);
  const movableMinutes = sumSittingMinutes(
    dayDrafts.filter((draft) => getDraftDate(draft, null, today) === null),
  );
  const remainingMinutes = Math.max(0, freeMinutes - (sumSittingMinutes(dayDrafts) - movableMinutes));
  if (movableMinutes <= remainingMinutes) return null;
  const dayName = formatListName(date, today);
  return remainingMinutes === 0
    ? `${dayName} has no free time left`
    : `${dayName} has ${formatDuration(remainingMinutes)} free, and these need about ${formatDuration(movableMinutes)}`;
}

/** Null for one typed task added to the list of `viewedDate`, because its new row is the confirmation. */
export function describeAddedTasks(
  tasks: readonly AddedTask[],
  { drafts, isPaste }: { drafts: readonly ParsedTaskDraft[]; isPaste: boolean },
  viewedDate: LocalDate | null,
  today: LocalDate,
): string | null {
  // Later lists only its open tasks.
  const listedTasks = tasks.filter(({ date, isDone }) => date !== null || !isDone);
  const unlistedCount = tasks.length - listedTasks.length;
  const earlierCount = drafts.length - tasks.length;
  const refusedCount = listedTasks.filter((task) => task.isStarRefused).length;
  const dates = listedTasks.map((task) => task.date);
  const lists = dates.every((date) => date === viewedDate) ? '' : describeLists(dates, today);
  if (!isPaste && lists === '' && refusedCount === 0 && unlistedCount === 0) return null;

  const unstarredText = listedTasks.length === 1 ? ' without a star' : `, ${refusedCount} without a star`;
  return [
    refusedCount > 0 && PRIORITY_LIMIT_MESSAGE,
    listedTasks.length > 0 &&
      `Added ${formatTaskNames(listedTasks)}${lists}${refusedCount > 0 ? unstarredText : ''}`,
    unlistedCount > 0 && `Saved ${formatCount(unlistedCount, 'done task')}, which Search finds`,
    earlierCount > 0 && `${earlierCount} ${earlierCount === 1 ? 'was' : 'were'} added before`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function describeDuplicates(tasks: readonly AddedTask[], today: LocalDate): string | null {
  const duplicates = tasks.flatMap((task) => task.duplicate ?? []);
  const [duplicate] = duplicates;
  if (!duplicate) return null;
  return duplicates.length === 1
    ? `Added. ${formatTaskNames(duplicates)} was already on your ${formatListName(duplicate.date, today)} list.`
    : `Added. ${duplicates.length} of these were already on your lists.`;
}
