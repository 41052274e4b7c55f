import { z } from 'zod';

import { countLines } from '@/domain/text/splitLines';
import type { LocalValue, LocalValueStore } from '@/storage/values/LocalValueStore';

/** The unsent text, which every capture input shares. */
export const captureTextValue: LocalValue<string> = {
  key: 'captureText',
  schema: z.string(),
  defaultValue: '',
};

/** Adds `text` on a new line, so that outside text never replaces what the user typed. Returns the count of lines above it. */
export function appendCaptureText(localValues: LocalValueStore, text: string): number {
  const currentText = localValues.getValue(captureTextValue).trimEnd();
  const isAlreadyAppended = `\n${currentText}`.endsWith(`\n${text.trimEnd()}`);
  if (isAlreadyAppended) return countLines(currentText) - countLines(text.trimEnd());
  localValues.setValue(captureTextValue, currentText === '' ? text : `${currentText}\n${text}`);
  return countLines(currentText);
}
