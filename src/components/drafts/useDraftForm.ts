import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useWorkspace } from '@/context/AccountContext';
import { useShowUndoToast } from '@/context/ToastContext';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { draftsValue, getDraftKey, removeDraft, saveDraft, type DraftTarget } from '@/repositories/drafts';

interface DraftFormOptions<Values extends FieldValues> {
  target: DraftTarget;
  /** The stored record's values, or the defaults of a new record. Read when the form mounts. */
  initialValues: Values;
  resolver: Resolver<Values>;
}

interface FormContent<Values> {
  baseValues: Values;
  values: Values;
}

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The values that the edit started from. */
  baseValues: Values;
  hasDraft: boolean;
  /** True while the form holds a draft from an earlier mount. */
  isDraftRestored: boolean;
  /** Resets the form, with Undo. */
  discardDraft: () => void;
  /** For a form that closes after a save or a confirmed discard. */
  clearDraft: () => void;
}

export function pickEditedValues<Values extends FieldValues>(
  baseValues: Values,
  values: Values,
): Partial<Values> {
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(editedEntries) as Partial<Values>;
}

/** Applies the edits of `draft` to `storedValues`, whose other fields can be newer than the draft. */
function rebaseDraft<Values extends FieldValues>(
  draft: FormContent<Values>,
  storedValues: Values,
): FormContent<Values> {
  return {
    baseValues: { ...storedValues, ...pickEditedValues(draft.values, draft.baseValues) },
    values: { ...storedValues, ...pickEditedValues(draft.baseValues, draft.values) },
  };
}

/** A form with a Save button, which stores every change as a draft and reopens with it. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { localValues } = useWorkspace();
  const showUndoToast = useShowUndoToast();
  const [{ target, initialValues }] = useState(options);
  const draft = useLocalValue(draftsValue)[0][getDraftKey(target)] as FormContent<Values> | undefined;
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draft && target.id !== null ? rebaseDraft(draft, initialValues) : draft,
  );
  const baseValues = restoredDraft?.baseValues ?? initialValues;
  const form = useForm<Values>({
    defaultValues: (restoredDraft?.values ?? initialValues) as DefaultValues<Values>,
    resolver: options.resolver,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // A reset has no `name`.
          if (name === undefined) return;
          if (Object.keys(pickEditedValues(baseValues, values)).length === 0)
            removeDraft(localValues, target);
          // The form mutates `values`.
          else saveDraft(localValues, target, { baseValues, values: { ...values } });
        },
      }),
    [form, localValues, target, baseValues],
  );

  function loadDraft(content: FormContent<Values> | undefined): void {
    setRestoredDraft(content);
    form.reset(content?.values ?? initialValues);
    if (content) saveDraft(localValues, target, content);
    else removeDraft(localValues, target);
  }

  function discardDraft(): void {
    loadDraft(undefined);
    showUndoToast('Draft discarded', () => loadDraft(draft));
  }

  return {
    form,
    baseValues,
    hasDraft: draft !== undefined,
    isDraftRestored: draft !== undefined && restoredDraft !== undefined,
    discardDraft,
    clearDraft: () => removeDraft(localValues, target),
  };
}
