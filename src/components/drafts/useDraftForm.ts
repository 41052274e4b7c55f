import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useWorkspace } from '@/context/AccountContext';
import { useShowLocalUndoToast } from '@/context/ToastContext';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { draftsValue, getDraftKey, removeDraft, saveDraft, type DraftTarget } from '@/repositories/drafts';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';
import { pickEditedValues } from '@/utils/pickEditedValues';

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

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The values that the edit started from. */
  baseValues: Values;
  hasDraft: boolean;
  /** True while the form holds a draft from an earlier mount. */
  isDraftRestored: boolean;
  /** A key for uncontrolled inputs, which changes when their values are replaced. */
  resetCount: number;
  /** Loads `storedValues` into the fields that the user has not edited. */
  rebaseForm: (storedValues: Values) => void;
  /** Resets the form, with Undo. */
  discardDraft: () => void;
  /** For a form that closes after a save or a confirmed discard. */
  clearDraft: () => void;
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

function storeContent(
  localValues: LocalValueStore,
  target: DraftTarget,
  { baseValues, values }: FormContent<FieldValues>,
): void {
  const isEdited = Object.keys(pickEditedValues(baseValues, values)).length > 0;
  // Copied, because the form mutates `values`.
  if (isEdited) saveDraft(localValues, target, { baseValues, values: { ...values } });
  else removeDraft(localValues, target);
}

/** A form with a Save button, which stores every change as a draft and reopens with it. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { localValues } = useWorkspace();
  const showUndoToast = useShowLocalUndoToast();
  const [target] = useState(options.target);
  const [initialValues, setInitialValues] = useState(options.initialValues);
  const draft = useLocalValue(draftsValue)[0][getDraftKey(target)] as FormContent<Values> | undefined;
  const [restoredDraft] = useState(() =>
    draft && target.id !== null ? rebaseDraft(draft, initialValues) : draft,
  );
  const [baseValues, setBaseValues] = useState(restoredDraft?.baseValues ?? initialValues);
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [resetCount, setResetCount] = useState(0);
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
          if (name !== undefined) storeContent(localValues, target, { baseValues, values });
        },
      }),
    [form, localValues, target, baseValues],
  );

  function loadContent(content: FormContent<Values>): void {
    setBaseValues(content.baseValues);
    setResetCount((count) => count + 1);
    form.reset(content.values);
    storeContent(localValues, target, content);
  }

  function rebaseForm(storedValues: Values): void {
    setInitialValues(storedValues);
    loadContent(rebaseDraft({ baseValues, values: form.getValues() }, storedValues));
  }

  function discardDraft(): void {
    const content = { baseValues, values: form.getValues() };
    setIsRestored(false);
    loadContent({ baseValues: initialValues, values: initialValues });
    showUndoToast('Draft discarded', () => {
      setIsRestored(true);
      loadContent(content);
    });
  }

  return {
    form,
    baseValues,
    hasDraft: draft !== undefined,
    isDraftRestored: draft !== undefined && isRestored,
    resetCount,
    rebaseForm,
    discardDraft,
    clearDraft: () => removeDraft(localValues, target),
  };
}
