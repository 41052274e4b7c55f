import type { LocalDate, LocalTime } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';

import { createPhraseFinder } from './grammar/findPhrases';
import { listCandidates, type Candidate } from './listCandidates';
import { PartCollector, type PartChoices } from './PartCollector';
import { removeSpans } from './removeSpans';
import {
  anchorRecurrence,
  getDayPartTime,
  hasTimePassed,
  isPastMidnight,
  resolveTime,
  type TimeContext,
} from './resolveSchedule';
import type { CaptureOptions, ShorthandFields, ShorthandKind, ShorthandPart } from './shorthand';

const FULL_WIDTH_ASCII = /[！-～]/g;
const TODAY_PHRASE = /^(?:for )?(?:later )?(?:today|this (?:morning|afternoon|evening))/i;
const TITLE_CHARACTER = /[^ .,;:!?()|·–—-]/;

interface LineInput {
  /** Its words are separated by single spaces. */
  text: string;
  lineNumber: number;
  isDone?: boolean;
  /** The day that the line's heading names. A time on the line is on that day, even if it has passed today. */
  headingDate?: LocalDate | null;
}

interface ParsedLine {
  title: string;
  /** The fields of the applied parts. */
  fields: ShorthandFields;
  parts: ShorthandPart[];
}

export type LineParser = (line: LineInput) => ParsedLine;

type Selection = Partial<Record<ShorthandKind, Candidate>>;

/** A line has one part of each kind: the last sure one, unless one leads the line as in "Tomorrow: …". */
function selectCandidates(line: string, candidates: readonly Candidate[]): Selection {
  const selection: Selection = {};
  const getRank = ({ isSure, fields, start, end, kind }: Candidate): number =>
    !fields ? 0 : !isSure ? 1 : start === 0 && (kind === 'time' || line[end] === ':') ? 3 : 2;
  for (const candidate of candidates) {
    const selected = selection[candidate.kind];
    if (!selected || getRank(candidate) >= getRank(selected)) selection[candidate.kind] = candidate;
  }
  // A range has its own length.
  if (selection.time?.isSure && selection.time.fields?.estimateMin) delete selection.duration;
  return selection;
}

/** Past midnight, "today 3pm" and "this morning" mean the calendar date, which is the next planning day. */
function resolveCalendarToday(
  line: string,
  { day, time }: Selection,
  options: CaptureOptions,
): Candidate | undefined {
  if (!day || !isPastMidnight(options) || !TODAY_PHRASE.test(line.slice(day.start, day.end))) return day;
  const startTime = time?.fields?.startTime ?? (day.dayPart && getDayPartTime(day.dayPart, options));
  const isNextPlanningDay = day.dayPart !== 'night' && startTime && hasTimePassed(startTime, options);
  return isNextPlanningDay ? { ...day, fields: { date: addDaysToDate(options.today, 1) } } : day;
}

/** Adds the day, the repeat and the time, which depend on each other. */
function addSchedule(
  collector: PartCollector,
  { day, recurrence, time }: Selection,
  { line, date: headingDate, isDone, previousTime }: Omit<TimeContext, 'dayPart' | 'recurrence'>,
  options: CaptureOptions,
): void {
  const { fields } = collector;
  const hasDay = day !== undefined && collector.addCandidate(day);
  const repeat = recurrence?.fields?.recurrence;
  const anchoredRepeat = repeat && fields.date ? anchorRecurrence(repeat, fields.date) : repeat;
  const hasRecurrence =
    recurrence !== undefined &&
    collector.addCandidate(recurrence, [anchoredRepeat && { recurrence: anchoredRepeat }]);
  const dayPartSource = hasDay && day.dayPart ? day : hasRecurrence ? recurrence : undefined;
  const dayPart = dayPartSource?.dayPart;
  const date = fields.date ?? headingDate;
  const context = { line, date, dayPart, recurrence: fields.recurrence, isDone, previousTime };

  if (time?.fields) {
    // A time whose day is still open would land on the wrong one.
    const namedDay = day ?? (recurrence?.clarity === 'suggested' ? recurrence : undefined);
    const isDayOpen = namedDay !== undefined && !hasDay && !hasRecurrence && !collector.isLiteral(namedDay);
    collector.addCandidate(
      time,
      resolveTime(time, context, options),
      time.isSure && !isDayOpen && fields.date !== null,
    );
  } else if (dayPartSource && dayPart) {
    const startTime = getDayPartTime(dayPart, options);
    if (fields.date === options.today && hasTimePassed(startTime, options)) return;
    const impliedTime = { ...dayPartSource, fields: { startTime } };
    const [timeFields = {}] = resolveTime(impliedTime, context, options);
    collector.addImpliedTime(dayPartSource, timeFields, dayPart !== 'night');
  }
}

/** One parser reads the lines of a text in order, because a time in an agenda follows the one above it. */
export function createLineParser(options: CaptureOptions): LineParser {
  const findPhrases = createPhraseFinder(options);
  const choices: PartChoices = {
    literalIds: new Set(options.literalIds),
    acceptedIds: new Set(options.acceptedIds),
  };
  const startTimes = new Map<number, LocalTime | undefined>();

  return ({ text, lineNumber, isDone = false, headingDate }) => {
    const line = text.replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'));
    const phrases = findPhrases(line);
    if (phrases.length === 0) return { title: text, fields: {}, parts: [] };

    const selection = selectCandidates(line, listCandidates(line, phrases));
    if (!isDone) selection.day = resolveCalendarToday(line, selection, options);
    const collector = new PartCollector(line, lineNumber, choices);
    const previousTime = startTimes.get(lineNumber - 1);
    addSchedule(
      collector,
      selection,
      { line, date: headingDate ?? undefined, isDone, previousTime },
      options,
    );
    for (const candidate of [selection.duration, selection.deadline, selection.label, selection.star]) {
      if (candidate) collector.addCandidate(candidate);
    }

    const { fields, parts, appliedCandidates } = collector;
    const spans = appliedCandidates
      .flatMap((candidate) => (candidate.endDateSpan ? [candidate, candidate.endDateSpan] : [candidate]))
      .sort((first, second) => first.start - second.start);
    const title = removeSpans(text, spans);
    if (spans.length > 0 && !TITLE_CHARACTER.test(title)) return { title: text, fields: {}, parts: [] };
    startTimes.set(lineNumber, fields.startTime);
    return { title, fields, parts };
  };
}
