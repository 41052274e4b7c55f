import { MAX_TASK_STEP_COUNT, MAX_TITLE_LENGTH } from '@/contracts/limits';
import { parseListLines } from '@/domain/capture/listMarkers';
import { formatCount } from '@/domain/text/formatCount';
import { splitLines, toSingleLine } from '@/domain/text/splitLines';

export const STEP_LIMIT_MESSAGE = `A task holds up to ${MAX_TASK_STEP_COUNT} steps. Remove one to add another.`;
export const STEP_LENGTH_MESSAGE = `A step holds ${formatCount(MAX_TITLE_LENGTH, 'character')}.`;

interface StepInput {
  titles: string[];
  /** The lines from the first one that exceeds a limit. */
  remainingText: string;
  /** Set with `remainingText`. */
  error?: string;
}

/** One title for each line of `text`, without its list marker, for a task that has `stepCount` steps. */
export function parseStepInput(text: string, stepCount: number): StepInput {
  const lines = parseListLines(splitLines(text))
    .map((line) => toSingleLine(line.text))
    .filter(Boolean);
  const refusedIndex = lines.findIndex(
    (line, index) => stepCount + index >= MAX_TASK_STEP_COUNT || line.length > MAX_TITLE_LENGTH,
  );
  if (refusedIndex === -1) return { titles: lines, remainingText: '' };
  return {
    titles: lines.slice(0, refusedIndex),
    remainingText: lines.slice(refusedIndex).join('\n'),
    error: stepCount + refusedIndex >= MAX_TASK_STEP_COUNT ? STEP_LIMIT_MESSAGE : STEP_LENGTH_MESSAGE,
  };
}
