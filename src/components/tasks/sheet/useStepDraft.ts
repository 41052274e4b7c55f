import { useEffect, useEffectEvent } from 'react';

import { useShowUndoToast } from '@/context/ToastContext';
import { parseStepInput } from '@/domain/tasks/taskSteps';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import {
  draftsValue,
  getDraftKey,
  getStepDraftTarget,
  removeDraft,
  saveDraft,
  type Draft,
} from '@/repositories/drafts';
import { addSteps, listTaskSteps } from '@/repositories/taskSteps';

interface StepDraft {
  text: string;
  setText: (text: string) => void;
  /** Adds a step for each line. Lines over a limit stay in `text`. */
  submitText: () => void;
}

/**
 * The text of "Add a step", which is stored on the device until it is submitted or the sheet closes.
 * `onStepsChange` follows a submit and its undo, both of which can run after the sheet has closed.
 */
export function useStepDraft(taskId: string, onStepsChange: () => void): StepDraft {
  const context = useWriteContext();
  const { localValues, records } = context;
  const showUndoToast = useShowUndoToast();
  const [drafts] = useLocalValue(draftsValue);
  const target = getStepDraftTarget(taskId);

  function getText(allDrafts: Record<string, Draft>): string {
    return String(allDrafts[getDraftKey(target)]?.values.text ?? '');
  }

  function setText(text: string): void {
    if (text === '') removeDraft(localValues, target);
    else saveDraft(localValues, target, { baseValues: {}, values: { text } });
  }

  function submitText(): void {
    if (!records.getRecord('task', taskId)) return;
    // The stored text, because a blur and a close can both submit before the next render.
    const text = getText(localValues.getValue(draftsValue));
    const { titles, remainingText } = parseStepInput(text, listTaskSteps(records, taskId).length);
    if (titles.length > 0) {
      const stepNames =
        titles.length === 1
          ? formatTaskNames(titles.map((title) => ({ title })))
          : formatCount(titles.length, 'step');
      // A long paste pushes the input and its error out of view.
      const limitNote = remainingText === '' ? '' : '. The rest is kept below.';
      const undo = addSteps(context, taskId, titles);
      onStepsChange();
      showUndoToast(`Added ${stepNames}${limitNote}`, () => {
        undo();
        onStepsChange();
      });
    }
    setText(remainingText);
  }

  // An unmounted input reports no blur.
  const submitOnUnmount = useEffectEvent(submitText);
  useEffect(() => () => submitOnUnmount(), []);

  return { text: getText(drafts), setText, submitText };
}
