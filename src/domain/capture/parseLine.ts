import type { LocalDate, LocalTime } from '@/contracts/records';

import { createPhraseFinder } from './grammar/findPhrases';
import { listCandidates, type Candidate } from './listCandidates';
import { removeSpans } from './removeSpans';
import { anchorRecurrence, getDayPartTime, hasTimePassed, resolveTime } from './resolveSchedule';
import type { CaptureOptions, ShorthandFields, ShorthandKind, ShorthandPart } from './shorthand';

const FULL_WIDTH_ASCII = /[！-～]/g;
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

/** A line has one part of each kind: the last sure one, unless one leads the line as in "Tomorrow: …". */
function selectCandidates(
  line: string,
  candidates: readonly Candidate[],
): Partial<Record<ShorthandKind, Candidate>> {
  const selection: Partial<Record<ShorthandKind, Candidate>> = {};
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

/** The id includes the word before the phrase, so that a choice for "USA Today" is not one for "Pay rent Today". */
function getPartId(line: string, lineNumber: number, { start, end }: Candidate): string {
  return `${lineNumber}:${line.slice(line.lastIndexOf(' ', start - 2) + 1, end)}`;
}

/** The id of the part from which an alternative, or the time of "tomorrow morning", is derived. */
export function getPhraseId(partId: string): string {
  return partId.replace(/:(?:alternative|time)$/, '');
}

/** One parser reads the lines of a text in order, because a time in an agenda follows the one above it. */
export function createLineParser(options: CaptureOptions): LineParser {
  const findPhrases = createPhraseFinder(options);
  const literalIds = new Set(options.literalIds);
  const acceptedIds = new Set(options.acceptedIds);
  const startTimes = new Map<number, LocalTime | undefined>();

  return ({ text, lineNumber, isDone = false, headingDate }) => {
    const line = text.replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'));
    const phrases = findPhrases(line);
    if (phrases.length === 0) return { title: text, fields: {}, parts: [] };

    const { day, recurrence, time, deadline, duration, label, star } = selectCandidates(
      line,
      listCandidates(line, phrases),
    );
    const fields: ShorthandFields = {};
    const parts: ShorthandPart[] = [];
    const spans: Candidate[] = [];

    /** Adds a part for the first of `readings`, and a suggestion for the second. Returns true if it is applied. */
    function addPart(
      id: string,
      kind: ShorthandKind,
      readings: (ShorthandFields | null | undefined)[],
      isSure: boolean,
    ): boolean {
      const [firstReading, alternative] = readings;
      if (!firstReading || literalIds.has(id)) return false;
      if (!isSure && !acceptedIds.has(id)) {
        parts.push({ id, kind, fields: firstReading, isSuggestion: true });
        return false;
      }
      const alternativeId = `${id}:alternative`;
      const reading = alternative && acceptedIds.has(alternativeId) ? alternative : firstReading;
      parts.push({ id, kind, fields: reading });
      if (alternative && reading === firstReading)
        parts.push({ id: alternativeId, kind, fields: alternative, isSuggestion: true });
      Object.assign(fields, reading);
      return true;
    }

    function addCandidate(
      candidate: Candidate | undefined,
      readings = [candidate?.fields, candidate?.alternative],
      isSure = candidate?.isSure,
    ): boolean {
      if (
        !candidate ||
        !addPart(getPartId(line, lineNumber, candidate), candidate.kind, readings, isSure === true)
      )
        return false;
      spans.push(candidate);
      return true;
    }

    const hasDay = addCandidate(day);
    const repeat = recurrence?.fields?.recurrence;
    const hasRecurrence = addCandidate(recurrence, [
      repeat && { recurrence: fields.date ? anchorRecurrence(repeat, fields.date) : repeat },
    ]);
    const dayPartSource = hasDay && day?.dayPart ? day : hasRecurrence ? recurrence : undefined;
    const dayPart = dayPartSource?.dayPart;

    if (time?.fields) {
      // A time whose day is still open would land on the wrong one.
      const openDay = day ?? (recurrence?.clarity === 'suggested' ? recurrence : undefined);
      const isDayOpen =
        openDay !== undefined &&
        !hasDay &&
        !hasRecurrence &&
        !literalIds.has(getPartId(line, lineNumber, openDay));
      const date = fields.date ?? headingDate ?? undefined;
      const previousTime = startTimes.get(lineNumber - 1);
      const readings = resolveTime(
        time,
        { line, date, dayPart, recurrence: fields.recurrence, isDone, previousTime },
        options,
      );
      addCandidate(time, readings, time.isSure && !isDayOpen && fields.date !== null);
    } else if (dayPartSource && dayPart) {
      const startTime = getDayPartTime(dayPart, options);
      const isOver = fields.date === options.today && hasTimePassed(startTime, options);
      if (!isOver)
        addPart(
          `${getPartId(line, lineNumber, dayPartSource)}:time`,
          'time',
          [{ startTime }],
          dayPart !== 'night',
        );
    }
    for (const candidate of [duration, deadline, label, star]) addCandidate(candidate);

    const title = removeSpans(
      text,
      spans.sort((first, second) => first.start - second.start),
    );
    if (spans.length > 0 && !TITLE_CHARACTER.test(title)) return { title: text, fields: {}, parts: [] };
    startTimes.set(lineNumber, fields.startTime);
    return { title, fields, parts };
  };
}
