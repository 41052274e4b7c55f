const MAX_KEYBOARD_WORD_LENGTH = 15;

function countLineFeeds(text: string): number {
  return text.split('\n').length - 1;
}

/** Some keyboards deliver Return to a multiline input as a line feed instead of a submit action. */
export function isReturnKeystroke(previousText: string, text: string): boolean {
  return text.length === previousText.length + 1 && countLineFeeds(text) === countLineFeeds(previousText) + 1;
}

/**
 * A native input ignores a clear that arrives after the next keystroke, and reports the submitted text again
 * with that keystroke appended. `typedText` is what the user has typed since the submit.
 */
export function isKeystrokeAfterMissedClear(submittedText: string, typedText: string, text: string): boolean {
  const unclearedText = submittedText + typedText;
  return submittedText !== '' && text.length === unclearedText.length + 1 && text.startsWith(unclearedText);
}

/** True for a paste or a share that adds lines, and false for a keystroke or a deletion. */
export function isMultilineInsertion(previousText: string, text: string): boolean {
  return text.length > previousText.length + 1 && countLineFeeds(text) > countLineFeeds(previousText);
}

/** True for a paste or a share, even of one line. A keyboard's completion or swipe inserts one short word. */
export function isPasteInsertion(previousText: string, text: string): boolean {
  const insertedLength = text.length - previousText.length;
  if (insertedLength <= 1) return false;
  let startIndex = 0;
  while (startIndex < previousText.length && text[startIndex] === previousText[startIndex]) startIndex += 1;
  const insertedText = text.slice(startIndex, startIndex + insertedLength).trim();
  return /\s/.test(insertedText) || insertedText.length > MAX_KEYBOARD_WORD_LENGTH;
}

/** The id of a part or a heading, which starts with its line number, once `lineCount` lines are inserted above it. */
export function offsetLineId(id: string, lineCount: number): string {
  return id.replace(/^\d+/, (lineNumber) => String(Number(lineNumber) + lineCount));
}
