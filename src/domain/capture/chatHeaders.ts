import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import type { SourceLine } from '@/domain/text/splitLines';

const DATE = String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?\.?`;
const TIME = String.raw`\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const BRACKETED_TIMESTAMP = String.raw`\[(?:${DATE},? ${TIME}|${TIME}, ${DATE})\]`;

/** WhatsApp's "[12/01, 09:15] Me: ", and Telegram's "Me, [12.01.27 09:15]" on a line of its own. */
const COPIED_HEADER = new RegExp(
  String.raw`^\s*(?:${BRACKETED_TIMESTAMP} [^:]{1,40}:(?: |$)|[^,]{1,40}, ${BRACKETED_TIMESTAMP}$)`,
  'i',
);
/** WhatsApp's "12/01/27, 09:15 - Me: ". A system message has no sender. */
const EXPORTED_HEADER = new RegExp(String.raw`^\s*${DATE},? ${TIME} - (?:([^:]{1,40}):(?: |$))?`, 'i');
const FULL_DATE = /(\d{1,4})[/.-](\d\d?)[/.-](\d{1,4})/;

/** True when the date in `header` is after `lastDate` in both day-first and month-first order. */
function isFutureHeader(header: string, lastDate: LocalDate): boolean {
  const [first, second, third] = FULL_DATE.exec(header)?.slice(1) ?? [];
  if (!first || !second || !third) return false;
  const [year, ...dayAndMonth] = first.length === 4 ? [first, second, third] : [third, first, second];
  const [month, day] = dayAndMonth.map((digits) => digits.padStart(2, '0')).sort();
  return `${year.padStart(4, '20')}-${month}-${day}` > lastDate;
}

/** A list of appointments has the form of an export, but its "senders" differ. */
function hasRepeatedSender(headers: readonly RegExpExecArray[]): boolean {
  const senders = headers.flatMap(([, sender]) => sender ?? []);
  return new Set(senders).size < senders.length;
}

/** Removes the message headers if `lines` as a whole are a chat, and otherwise returns them unchanged. */
export function removeChatHeaders(lines: readonly SourceLine[], today: LocalDate): readonly SourceLine[] {
  const pattern = [COPIED_HEADER, EXPORTED_HEADER].find((header) => header.test(lines[0]?.text ?? ''));
  if (!pattern || lines.length === 1) return lines;
  const headers = lines.map(({ text }) => pattern.exec(text)).filter((header) => header !== null);
  if (pattern === EXPORTED_HEADER && !hasRepeatedSender(headers)) return lines;
  // After midnight the planning date can be one day behind the calendar.
  const lastDate = addDaysToDate(today, 1);
  if (headers.some(([header]) => isFutureHeader(header, lastDate))) return lines;
  return lines.map((line) => ({ ...line, text: line.text.replace(pattern, '') }));
}
