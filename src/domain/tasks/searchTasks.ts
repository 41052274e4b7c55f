import type { Task } from '@/contracts/records';

import { foldText, listFoldedWords } from '../text/foldText';
import { compareByCreation } from './order';

/** Tasks are immutable, so each version is folded once. */
const foldedTexts = new WeakMap<Task, string>();

function listDetailLines({ steps = [], notes }: Task): string[] {
  return [...steps.map(({ title }) => title), ...(notes?.split('\n') ?? [])];
}

function getFoldedText(task: Task): string {
  let foldedText = foldedTexts.get(task);
  if (foldedText === undefined) {
    foldedText = foldText([task.title, task.label && `#${task.label}`, ...listDetailLines(task)].join(' '));
    foldedTexts.set(task, foldedText);
  }
  return foldedText;
}

/** The tasks whose title, label, steps and notes together contain every word of `query`. */
export function filterTasksByQuery(tasks: readonly Task[], query: string): Task[] {
  const words = listFoldedWords(query);
  return tasks.filter((task) => words.every((word) => getFoldedText(task).includes(word)));
}

/** The matches of `query`: open ones first, then the newest. An empty query has none. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  if (listFoldedWords(query).length === 0) return [];
  return filterTasksByQuery(tasks, query).sort(
    (first, second) =>
      Number(second.status === 'open') - Number(first.status === 'open') || compareByCreation(second, first),
  );
}

/** The first step or line of the notes that contains a word of `query`. */
export function findMatchingExcerpt(task: Task, query: string): string | undefined {
  const words = listFoldedWords(query);
  return listDetailLines(task).find((line) => words.some((word) => foldText(line).includes(word)));
}
