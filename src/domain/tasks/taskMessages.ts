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

export function describeUnrestoredPriorities(tasks: readonly Task[]): string {
  const starText = tasks.length === 1 ? 'the star' : 'the stars';
  return `Couldn’t restore ${starText} of ${formatTaskNames(tasks)}. You already have ${MAX_PRIORITY_COUNT} priorities.`;
}

export function describeUnplacedCount(unplacedCount: number): string {
  return `${formatCount(unplacedCount, 'task')} ${unplacedCount === 1 ? 'needs' : 'need'} a time`;
}
