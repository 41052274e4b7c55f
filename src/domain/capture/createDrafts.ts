import { MAX_NOTES_LENGTH, MAX_TASK_STEP_COUNT, MAX_TITLE_LENGTH } from '@/contracts/limits';
import type { LocalDate } from '@/contracts/records';
import { MAX_LABEL_LENGTH } from '@/contracts/records/task';
import { truncateText } from '@/domain/text/truncateText';

import { listDescendants, type ListItem } from './groupLines';
import { listHeadingRoles, rankHeadingRoles, resolveHeadingDay } from './headingRoles';
import type { Capture, CaptureHeading, ParsedTaskDraft } from './parseCapture';
import type { LineParser } from './parseLine';
import type { CaptureOptions } from './shorthand';

const FINAL_COLON = /(\S) ?[:：]$/;

type Drafts = Pick<Capture, 'drafts' | 'draftParts' | 'headings'>;

/** What the headings above an item give it. */
interface HeadingValues {
  date?: LocalDate | null;
  /** The outermost first. */
  labels: readonly string[];
}

function getItemText({ heading, text, children }: ListItem): string {
  return heading ?? (children.length > 0 ? text.replace(FINAL_COLON, '$1') : text);
}

/** The lines that a title of `title` cannot hold: all of a long `text`, and the item's notes. */
function listNoteLines(item: ListItem, text: string, title: string): string[] {
  return [...(title.length > MAX_TITLE_LENGTH ? [text] : []), ...(item.notes ? [item.notes] : [])];
}

function listStepNoteLines(steps: readonly ListItem[]): string[] {
  return steps.flatMap((step) => listNoteLines(step, getItemText(step), getItemText(step)));
}

function canHoldSteps(item: ListItem): boolean {
  const steps = item.children.length > MAX_TASK_STEP_COUNT ? item.children : listDescendants(item);
  return (
    steps.length <= MAX_TASK_STEP_COUNT &&
    listStepNoteLines([item, ...steps]).join('\n').length <= MAX_NOTES_LENGTH
  );
}

/** Turns an outline into drafts. */
export function createDrafts(
  rootItems: readonly ListItem[],
  parseLine: LineParser,
  { today, headingRoles: chosenRoles = {} }: CaptureOptions,
): Drafts {
  const capture: Drafts = { drafts: [], draftParts: [], headings: [] };

  function addDraft(item: ListItem, values: HeadingValues, steps: readonly ListItem[] = []): void {
    // A line that stands alone is no heading, and keeps its ":" or "#".
    const text =
      rootItems.length === 1 && item === rootItems[0] && item.children.length === 0
        ? item.text
        : getItemText(item);
    const { lineNumber, isDone } = item;
    const { title, fields, parts } = parseLine({ text, lineNumber, isDone, headingDate: values.date });
    const draft: ParsedTaskDraft = { ...fields, title: truncateText(title, MAX_TITLE_LENGTH) };
    if (draft.date === undefined && values.date !== undefined) draft.date = values.date;
    const label = draft.label ?? values.labels.findLast(({ length }) => length <= MAX_LABEL_LENGTH);
    if (label) draft.label = label;
    if (isDone) draft.isDone = true;
    if (steps.length > 0)
      draft.steps = steps.map((step) => truncateText(getItemText(step), MAX_TITLE_LENGTH));
    const doneStepIndexes = steps.flatMap((step, index) => (step.isDone ? index : []));
    if (doneStepIndexes.length > 0) draft.doneStepIndexes = doneStepIndexes;

    // A task has one label, so its notes name the other headings above it.
    const notes = [
      ...listNoteLines(item, text, title),
      ...listStepNoteLines(steps),
      ...values.labels.filter((other) => other !== label),
    ];
    if (notes.length > 0) draft.notes = truncateText(notes.join('\n'), MAX_NOTES_LENGTH);
    capture.drafts.push(draft);
    capture.draftParts.push(parts);
  }

  function isScheduled({ text, lineNumber }: ListItem): boolean {
    const { date, startTime, recurrence } = parseLine({ text, lineNumber }).fields;
    return Boolean(date ?? startTime ?? recurrence);
  }

  function addSection(item: ListItem, values: HeadingValues): void {
    const text = getItemText(item);
    const day = resolveHeadingDay(text, parseLine, today);
    const context = { text, day, canHoldSteps: canHoldSteps(item) };
    // Only a task can keep the heading's own notes and check.
    const roles = listHeadingRoles(context).filter(
      (role) => role === 'steps' || role === 'task' || !(item.notes || item.isDone),
    );
    const id = `${item.lineNumber}:${text}`;
    const rankedRoles = rankHeadingRoles(item, context, () => item.children.some(isScheduled));
    const role =
      [chosenRoles[id], ...rankedRoles].find((candidate) => candidate && roles.includes(candidate)) ?? 'task';
    const heading: CaptureHeading = { id, text, role, roles, startIndex: capture.drafts.length, endIndex: 0 };
    capture.headings.push(heading);

    if (role === 'steps') {
      addDraft(item, values, listDescendants(item));
    } else if (role === 'task') {
      addDraft(item, values);
      addItems(item.children, values);
    } else if (role === 'day' && day) {
      addItems(item.children, {
        date: day.date,
        labels: day.remainder ? [...values.labels, day.remainder] : values.labels,
      });
    } else {
      addItems(item.children, { ...values, labels: [...values.labels, text] });
    }
    heading.endIndex = capture.drafts.length;
  }

  function addItems(items: readonly ListItem[], values: HeadingValues): void {
    for (const item of items) {
      if (item.children.length > 0) addSection(item, values);
      else addDraft(item, values);
    }
  }

  addItems(rootItems, { labels: [] });
  return capture;
}
