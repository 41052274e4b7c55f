import { useState } from 'react';
import type { z } from 'zod';

import { useWorkspace } from '@/context/AccountContext';
import { useShowUndoToast } from '@/context/ToastContext';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { draftsValue, getDraftKey, removeDraft, saveDraft, type DraftTarget } from '@/repositories/drafts';

interface AutosavedTextOptions {
  target: DraftTarget;
  /** From a record hook, so that it changes in the same render as the input. */
  storedText: string;
  /** Its output is saved. Input that is too short for it restores the text from before the edit. */
  schema: z.ZodType<string, string>;
  /** `seenText` is the stored text that the input started from. */
  saveText: (text: string, seenText: string) => void;
}

export interface AutosavedText {
  /** For a TextField. */
  inputProps: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
  /** True while the input is too long to save. */
  hasDraft: boolean;
  discardDraft: () => void;
  /** True if the stored text is this editor's and differs from the text that it replaced. */
  isEdited: boolean;
  revertEdit: () => void;
}

interface Edit {
  /** The stored text before this editor's first write. */
  originalText: string;
  savedText: string;
  /** Null after a blur. `text` differs from `savedText` by the schema's normalization, such as a trim. */
  input: { text: string; textAtFocus: string } | null;
}

/** Saves each keystroke to the record, so that no unmount, delete or process death loses text. */
export function useAutosavedText({
  target,
  storedText,
  schema,
  saveText,
}: AutosavedTextOptions): AutosavedText {
  const { localValues } = useWorkspace();
  const showUndoToast = useShowUndoToast();
  const draft = useLocalValue(draftsValue)[0][getDraftKey(target)];
  const [lastEdit, setLastEdit] = useState<Edit | null>(null);
  // Another device's write ends the edit, so the input shows its text.
  const edit = lastEdit?.savedText === storedText ? lastEdit : null;
  const originalText = edit?.originalText ?? storedText;
  const value = draft ? String(draft.values.text) : (edit?.input?.text ?? storedText);

  function changeText(text: string): void {
    const { data, error } = schema.safeParse(text);
    const seenText = draft ? String(draft.baseValues.text) : storedText;
    if (error?.issues[0]?.code === 'too_big') {
      return saveDraft(localValues, target, { baseValues: { text: seenText }, values: { text } });
    }
    const textAtFocus = edit?.input?.textAtFocus ?? storedText;
    const savedText = data ?? textAtFocus;
    setLastEdit({ originalText, savedText, input: { text, textAtFocus } });
    saveText(savedText, seenText);
    removeDraft(localValues, target);
  }

  function discardDraft(): void {
    if (!draft) return;
    removeDraft(localValues, target);
    showUndoToast('Draft discarded', () => saveDraft(localValues, target, draft));
  }

  return {
    inputProps: {
      value,
      error: draft && schema.safeParse(value).error?.issues[0]?.message,
      onChangeText: changeText,
      onBlur: () => setLastEdit((current) => current && { ...current, input: null }),
    },
    hasDraft: draft !== undefined,
    discardDraft,
    isEdited: originalText !== storedText,
    revertEdit: () => saveText(originalText, storedText),
  };
}
