import { splitLines } from '@/domain/text/splitLines';

import { findLineLimitError, findTextLimitError, type CaptureLimitError } from './captureLimits';
import { removeChatHeaders } from './chatHeaders';
import { createDrafts } from './createDrafts';
import { fitAgenda } from './fitAgenda';
import { groupLines } from './groupLines';
import { isDayName, type HeadingRole } from './headingRoles';
import { parseListLines } from './listMarkers';
import { createLineParser } from './parseLine';
import type { CaptureOptions, ShorthandFields, ShorthandPart } from './shorthand';

export interface ParsedTaskDraft extends ShorthandFields {
  title: string;
  notes?: string;
  isDone?: boolean;
  /** The titles of the steps, in order. */
  steps?: string[];
  doneStepIndexes?: number[];
}

/** A line with items under it. Its drafts are those from `startIndex` up to, but not including, `endIndex`. */
export interface CaptureHeading {
  id: string;
  text: string;
  role: HeadingRole;
  /** The roles that the preview offers. */
  roles: HeadingRole[];
  startIndex: number;
  endIndex: number;
}

export interface Capture {
  drafts: ParsedTaskDraft[];
  /** The shorthand of each draft, at the draft's index. */
  draftParts: ShorthandPart[][];
  headings: CaptureHeading[];
  /** True when the text is more than one title with its shorthand, and so gets a preview. */
  isList: boolean;
  /** When set, there are no drafts. */
  limitError?: CaptureLimitError;
}

/** Turns typed or pasted text into one draft for each task. It is pure, and linear in the length of `text`. */
export function parseCapture(text: string, options: CaptureOptions): Capture {
  const textLimitError = findTextLimitError(text);
  const lines = textLimitError ? [] : splitLines(text);
  const limitError = textLimitError ?? findLineLimitError(lines);
  if (limitError) return { drafts: [], draftParts: [], headings: [], isList: false, limitError };

  const parseLine = createLineParser(options);
  const listLines = parseListLines(removeChatHeaders(lines, options.today));
  const items = groupLines(listLines, (heading) => isDayName(heading, parseLine));
  const { drafts, draftParts, headings } = createDrafts(items, parseLine, options);
  const isList = drafts.length > 1 || headings.length > 0 || drafts[0]?.notes !== undefined;
  return { drafts: fitAgenda(drafts), draftParts, headings, isList };
}
