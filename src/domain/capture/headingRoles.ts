import { MAX_LABEL_LENGTH } from '@/contracts/records/task';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate, DAYS_PER_WEEK } from '@/domain/dates/calendarDates';

import type { ListItem } from './groupLines';
import type { LineParser } from './parseLine';

/** What a heading becomes: its items' day, their label, a task whose steps they are, or a task beside them. */
export const HEADING_ROLES = ['day', 'label', 'steps', 'task'] as const;
export type HeadingRole = (typeof HEADING_ROLES)[number];

/** The line parser never leaves a title empty, so a heading is parsed behind this word. */
const PLACEHOLDER_TITLE = 'Task';
/** Spares most lines of a paste a second parse. */
const POSSIBLE_DAY =
  /^(?=.{3,30}$)(?:(?:this |next )?(?:to(?:day|morrow)|mon|tue|wed|thu|fri|sat|sun|week)|\d\d?(?:\w\w)? [a-z]+$|[a-z]{3,9} \d\d?(?:\w\w)?$|[\d/-]+$)/i;
/** In a task, "for tomorrow" and "tomorrow's" name no day. In a heading they do. */
const FOR_BEFORE_DAY = /\bfor (?=tomorrow\b|[a-z]{2,6}day\b)/i;
const POSSESSIVE_DAY = /^(tomorrow|[a-z]{2,6}day)['’]s (.+)/i;
/** A heading with one of these names its week or date itself. */
const EXPLICIT_WEEK = /\d|\b(?:next|week|days|(?:up)?coming|of)\b/i;
const LATER_NAME = /^later$/i;
const ACTION_VERBS = new Set(
  `apply arrange ask book bring build buy call cancel check clean collect cook do draft email finish fix get make
  order organise organize pack pay phone pick plan prepare print read remind renew reply return review ring send
  sort submit take tell text tidy update visit wash write`.split(/\s+/),
);
const LIST_NAME = /\b(?:to[ -]?dos?|tasks|list|agenda|schedule|priorities|action items)\b/i;
const MAX_LABEL_WORD_COUNT = 2;

export interface HeadingDay {
  /** Null is Later. */
  date: LocalDate | null;
  /** The heading's other words, as in "Errands tomorrow". */
  remainder: string;
}

/** The day that `text` names, unless it also has a clock time or other shorthand. */
function findHeadingDay(text: string, parseLine: LineParser): HeadingDay | undefined {
  if (LATER_NAME.test(text)) return { date: null, remainder: '' };
  const dayText = text.replace(FOR_BEFORE_DAY, '').replace(POSSESSIVE_DAY, '$2 $1');
  // "Fri" and "15/01" are certain only after "on".
  for (const prefix of [PLACEHOLDER_TITLE, `${PLACEHOLDER_TITLE} on`]) {
    const { title, fields } = parseLine({ text: `${prefix} ${dayText}`, lineNumber: -1 });
    const { date, startTime, ...otherFields } = fields;
    if (date === undefined || Object.keys(otherFields).length > 0) continue;
    // The items of "Tomorrow morning" cannot share one start time, so all its words remain.
    if (startTime) return /\d/.test(text) ? undefined : { date, remainder: text };
    const remainder = title
      .slice((title.startsWith(`${prefix} `) ? prefix : PLACEHOLDER_TITLE).length)
      .trim();
    return { date, remainder };
  }
  return undefined;
}

/** Above a list, the name of today's weekday means today. In a line it means the next such day. */
export function resolveHeadingDay(
  text: string,
  parseLine: LineParser,
  today: LocalDate,
): HeadingDay | undefined {
  const day = findHeadingDay(text, parseLine);
  const isTodaysWeekday = day?.date === addDaysToDate(today, DAYS_PER_WEEK) && !EXPLICIT_WEEK.test(text);
  return isTodaysWeekday ? { ...day, date: today } : day;
}

export function isDayName(text: string, parseLine: LineParser): boolean {
  return POSSIBLE_DAY.test(text) && findHeadingDay(text, parseLine)?.remainder === '';
}

function startsWithVerb(text: string): boolean {
  return ACTION_VERBS.has(text.toLowerCase().split(' ', 1)[0]!);
}

interface HeadingContext {
  text: string;
  day: HeadingDay | undefined;
  canHoldSteps: boolean;
}

export function listHeadingRoles({ text, day, canHoldSteps }: HeadingContext): HeadingRole[] {
  const isPossible = {
    day: day !== undefined,
    label: text.length <= MAX_LABEL_LENGTH,
    steps: canHoldSteps,
    task: true,
  };
  return HEADING_ROLES.filter((role) => isPossible[role]);
}

/** The roles of `item`, the most likely first. `hasScheduledChild` is a function, because it parses each child. */
export function rankHeadingRoles(
  item: ListItem,
  { text, day }: HeadingContext,
  hasScheduledChild: () => boolean,
): HeadingRole[] {
  if (day?.remainder === '') return ['day'];
  if (item.heading === undefined) return ['steps', 'task'];
  const isListName = LIST_NAME.test(text);
  const isAction = !isListName && startsWithVerb(text);
  if (day && !isAction && day.remainder.length <= MAX_LABEL_LENGTH) return ['day'];
  // A step has no day, time or steps of its own.
  const hasSubheading = item.children.some((child) => child.heading !== undefined);
  if (hasSubheading) return ['label', 'task'];
  if (isAction) return ['steps', 'task'];
  if (isListName || hasScheduledChild()) return ['label', 'task'];
  const isTopic = item.markdownLevel !== undefined || text.split(' ').length <= MAX_LABEL_WORD_COUNT;
  return isTopic ? ['label', 'steps', 'task'] : ['steps', 'label', 'task'];
}
