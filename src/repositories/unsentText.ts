import { z } from 'zod';

import type { LocalValue, LocalValueStore } from '@/storage/values/LocalValueStore';

import { captureTextValue } from './captureText';
import { draftsValue, type Draft } from './drafts';
import { reflectionDraftsValue } from './reflections';
import { timerValue } from './timers';

/** Stored, so that closing the sheet loses no text. */
export const timeboxTitleDraftValue: LocalValue<string> = {
  key: 'timeboxTitleDraft',
  schema: z.string(),
  defaultValue: '',
};

interface UnsentText {
  /** The key of the local value. */
  key: string;
  label: string;
  /** Empty if there is no text. */
  getText: (localValues: LocalValueStore) => string;
  clearText: (localValues: LocalValueStore) => void;
}

function defineUnsentText<Value>(
  localValue: LocalValue<Value>,
  label: string,
  listTexts: (value: Value) => unknown[],
): UnsentText {
  return {
    key: localValue.key,
    label,
    getText: (localValues) =>
      listTexts(localValues.getValue(localValue))
        .filter((text) => typeof text === 'string' && text.trim() !== '')
        .join(' · '),
    clearText: (localValues) => localValues.setValue(localValue, localValue.defaultValue),
  };
}

/** The edited texts, or else the name of what is being edited. */
function listDraftTexts({ values, baseValues }: Draft): unknown[] {
  const editedTexts = Object.keys(values)
    .filter((name) => typeof values[name] === 'string' && values[name] !== baseValues[name])
    .map((name) => values[name]);
  return editedTexts.length > 0 ? editedTexts : [values.title ?? values.name];
}

/** The local values that hold text which the user has typed and no record holds yet. */
export const UNSENT_TEXTS: readonly UnsentText[] = [
  defineUnsentText(captureTextValue, 'Task you were typing', (text) => [text]),
  defineUnsentText(timeboxTitleDraftValue, 'Timebox you were typing', (text) => [text]),
  defineUnsentText(reflectionDraftsValue, 'Reflection you were typing', (drafts) =>
    Object.values(drafts).flatMap((draft) => Object.values(draft)),
  ),
  defineUnsentText(draftsValue, 'Unfinished edit', (drafts) => Object.values(drafts).flatMap(listDraftTexts)),
  defineUnsentText(timerValue, 'Running timer', (timer) =>
    timer?.endedAt === null ? [timer.kind === 'focus' ? timer.title || 'Focus' : timer.phases[0]?.title] : [],
  ),
];

export function listUnsentTextKeys(localValues: LocalValueStore): string[] {
  return UNSENT_TEXTS.filter(({ getText }) => getText(localValues) !== '').map(({ key }) => key);
}
