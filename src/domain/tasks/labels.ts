import type { Task } from '@/contracts/records';
import { foldText } from '@/domain/text/foldText';

import { compareByDeadline } from './deadlines';

/** The key of the tasks without a label. A label is never empty. */
const NO_LABEL_KEY = '';

export interface LabelGroup {
  /** Equal for labels that differ only in case or accents. */
  key: string;
  label: string | null;
  tasks: Task[];
}

export function getLabelKey(label: string | null | undefined): string {
  return label ? foldText(label) : NO_LABEL_KEY;
}

function groupByLabelKey(tasks: readonly Task[]): LabelGroup[] {
  const groupsByKey = new Map<string, LabelGroup>();
  for (const task of tasks) {
    const key = getLabelKey(task.label);
    const group = groupsByKey.get(key);
    if (group) group.tasks.push(task);
    else groupsByKey.set(key, { key, label: task.label ?? null, tasks: [task] });
  }
  return [...groupsByKey.values()];
}

/** Alphabetical, with the unlabelled group last. */
export function compareByLabel(first: LabelGroup, second: LabelGroup): number {
  return Number(first.label === null) - Number(second.label === null) || (first.key < second.key ? -1 : 1);
}

/** The nearest deadline comes first, within a group and among the groups. Other tasks keep their order. */
export function groupTasksByLabel(tasks: readonly Task[]): LabelGroup[] {
  return groupByLabelKey([...tasks].sort(compareByDeadline)).sort(
    (first, second) => compareByDeadline(first.tasks[0]!, second.tasks[0]!) || compareByLabel(first, second),
  );
}

/** The distinct labels of `tasks`, the most used first. */
export function listLabels(tasks: readonly Task[]): string[] {
  return groupByLabelKey(tasks)
    .sort((first, second) => second.tasks.length - first.tasks.length || compareByLabel(first, second))
    .flatMap(({ label }) => label ?? []);
}
