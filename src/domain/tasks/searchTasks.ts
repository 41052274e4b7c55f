import type { Task } from '@/contracts/records';

import { foldText, listFoldedWords } from '../text/foldText';
import { compareByCreation } from './order';

/** Tasks are immutable, so each version is folded once. */
const foldedTexts = new WeakMap<Task, string>();

function getFoldedText(task: Task): string {
  let foldedText = foldedTexts.get(task);
  if (foldedText === undefined) {
    foldedText = foldText(`${task.title} ${task.notes ?? ''}`);
    foldedTexts.set(task, foldedText);
  }
  return foldedText;
}

/** Lists the tasks whose title and notes contain every word of `query`: open ones first, then the newest. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const words = listFoldedWords(query);
  if (words.length === 0) return [];
  return tasks
    .filter((task) => words.every((word) => getFoldedText(task).includes(word)))
    .sort(
      (first, second) =>
        Number(second.status === 'open') - Number(first.status === 'open') ||
        compareByCreation(second, first),
    );
}

/** The first line of the notes that contains a word of `query`. */
export function findMatchingNotesLine(task: Task, query: string): string | undefined {
  const words = listFoldedWords(query);
  return task.notes?.split('\n').find((line) => words.some((word) => foldText(line).includes(word)));
}
