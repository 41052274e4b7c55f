import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { LocalDate, Task } from '@/contracts/records';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';

import { truncateText } from '../text/truncateText';

const MAX_QUOTED_TITLE_LENGTH = 40;

export const STATUS_VERBS: Record<Task['status'], string> = {
  open: 'Reopened',
  done: 'Completed',
  dropped: 'Dropped',
};

/** The quoted title of a single task, or "3 tasks". */
export function formatTaskNames(tasks: readonly { title: string }[]): string {
  const [task] = tasks;
  return task && tasks.length === 1
    ? `“${truncateText(task.title, MAX_QUOTED_TITLE_LENGTH)}”`
    : formatCount(tasks.length, 'task');
}

/** "Later", "Today" or "Fri 15 Jan". */
export function formatListName(date: LocalDate | null, today: LocalDate): string {
  return date === null ? 'Later' : formatRelativeDate(date, today);
}

export function describeLabelChange(tasks: readonly Task[], label: string | null): string {
  const taskNames = formatTaskNames(tasks);
  return label ? `Labelled ${taskNames} #${label}` : `Removed the label of ${taskNames}`;
}

/** The counts are those of the series of `tasks` that continue, and of those that the deletion ended. */
export function describeDeletion(
  tasks: readonly Task[],
  continuingCount: number,
  endedCount: number,
): string {
  const describeSeries = (count: number, adverb: string): string =>
    `${tasks.length === 1 ? 'It' : count} ${adverb} ${count === 1 ? 'repeats' : 'repeat'}`;
  return [
    `Deleted ${formatTaskNames(tasks)}`,
    continuingCount > 0 && describeSeries(continuingCount, 'still'),
    endedCount > 0 && describeSeries(endedCount, 'no longer'),
  ]
    .filter(Boolean)
    .join('. ');
}

export function describeUnrestoredPriorities(tasks: readonly Task[]): string {
  const starText = tasks.length === 1 ? 'the star' : 'the stars';
  return `Couldn’t restore ${starText} of ${formatTaskNames(tasks)}. You already have ${MAX_PRIORITY_COUNT} priorities.`;
}

export function describeUnplacedCount(unplacedCount: number): string {
  return `${formatCount(unplacedCount, 'task')} ${unplacedCount === 1 ? 'needs' : 'need'} a time`;
}
