import type { LocalDate, Task } from '@/contracts/records';
import { PRIORITY_LIMIT_MESSAGE } from '@/domain/tasks/priorities';
import { formatListName, formatTaskNames } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';

import { MAX_CAPTURE_LINE_COUNT, MAX_CAPTURE_LINE_LENGTH, type CaptureLimitError } from './parseCapture';

export interface AddedTask extends Pick<Task, 'id' | 'title' | 'date'> {
  isStarRefused: boolean;
  /** An open task that already had this title. */
  duplicate: Task | undefined;
}

export function describeLimitError(limitError: CaptureLimitError): string {
  if (limitError.reason === 'tooManyLines') {
    const limit = formatCount(MAX_CAPTURE_LINE_COUNT, 'line');
    return `That’s ${formatCount(limitError.lineCount, 'line')}. Add up to ${limit} at a time.`;
  }
  const limit = formatCount(MAX_CAPTURE_LINE_LENGTH, 'character');
  return `Line ${limitError.lineNumber} has ${formatCount(limitError.length, 'character')}. A line can have up to ${limit}.`;
}

/** Names every list that received a task, unless all of them went to `listDate`. */
function describeDestinations(
  tasks: readonly AddedTask[],
  listDate: LocalDate | null,
  today: LocalDate,
): string {
  const dates = [...new Set(tasks.map((task) => task.date))];
  const [firstDate = listDate] = dates;
  if (dates.length === 1) return firstDate === listDate ? '' : ` to ${formatListName(firstDate, today)}`;
  const counts = dates.map(
    (date) => `${tasks.filter((task) => task.date === date).length} to ${formatListName(date, today)}`,
  );
  return `: ${counts.join(', ')}`;
}

/** Null for one task added to the visible list as typed, because its new row is the confirmation. */
export function describeAddedTasks(
  tasks: readonly AddedTask[],
  listDate: LocalDate | null,
  today: LocalDate,
): string | null {
  const destinations = describeDestinations(tasks, listDate, today);
  const message = `Added ${formatTaskNames(tasks)}${destinations}`;
  const refusedCount = tasks.filter((task) => task.isStarRefused).length;
  if (refusedCount === 0) return tasks.length === 1 && destinations === '' ? null : message;
  const unstarredCount = tasks.length === 1 ? '' : `, ${refusedCount}`;
  return `${PRIORITY_LIMIT_MESSAGE}. ${message}${unstarredCount} without a star`;
}

export function describeDuplicates(tasks: readonly AddedTask[], today: LocalDate): string | null {
  const duplicates = tasks.flatMap((task) => task.duplicate ?? []);
  const [duplicate] = duplicates;
  if (!duplicate) return null;
  return duplicates.length === 1
    ? `Added. ${formatTaskNames(duplicates)} was already on your ${formatListName(duplicate.date, today)} list.`
    : `Added. ${duplicates.length} of these were already on your lists.`;
}
