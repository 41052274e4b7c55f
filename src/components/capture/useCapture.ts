import { useLayoutEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToday } from '@/context/TimeContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate } from '@/contracts/records';
import { describeAddedTasks } from '@/domain/capture/captureMessages';
import { listTimeConflicts, listTimedDates, type TimeConflict } from '@/domain/capture/draftSchedule';
import type { HeadingRole } from '@/domain/capture/headingRoles';
import { offsetLineId } from '@/domain/capture/inputEdits';
import { parseCapture, type Capture } from '@/domain/capture/parseCapture';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { captureIdValue, isCapturedTimebox, listCaptureTaskIds } from '@/repositories/captureIds';
import { createTasks, getDraftTiming } from '@/repositories/taskCapture';
import { appendCaptureText } from '@/repositories/captureText';

import { usePasteChoices } from './paste/usePasteChoices';
import { useCaptureHint } from './useCaptureHint';
import { useCaptureOptions } from './useCaptureOptions';
import { useCaptureText } from './useCaptureText';
import { useListBusyIntervals } from './useListBusyIntervals';

interface UseCaptureOptions {
  /** The list in view. Null is Later. */
  viewedDate: LocalDate | null;
  /** Called when the list of `viewedDate` has received a task. */
  onAdded: () => void;
}

interface CaptureState {
  text: string;
  capture: Capture;
  /** The list that receives the tasks with no day. */
  listDate: LocalDate | null;
  hint: string | null;
  /** Not empty while the user is asked about an overlap. */
  conflicts: TimeConflict[];
  changeText: (text: string) => void;
  clearText: () => void;
  togglePart: (id: string) => void;
  chooseList: (listDate: LocalDate | null) => void;
  chooseHeadingRole: (headingId: string, role: HeadingRole) => void;
  submitText: () => void;
  dismissConflicts: () => void;
  addTasksWithOverlap: () => void;
  addTasksWithoutConflictingTimes: () => void;
}

export function useCapture({ viewedDate, onAdded }: UseCaptureOptions): CaptureState {
  const context = useWriteContext();
  const today = useToday();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const { text, getText, setText, applyInputChange, clearSubmittedText, hasPastedText } = useCaptureText();
  const [pasteChoices, setPasteChoices] = usePasteChoices();
  const chosenDate = pasteChoices?.listDate;
  // A choice made before midnight can name a day that is over.
  const listDate =
    chosenDate === undefined || (chosenDate !== null && chosenDate < today) ? viewedDate : chosenDate;
  const { options, togglePart, pruneChoices, restoreChoices } = useCaptureOptions(
    listDate,
    pasteChoices?.headingRoles,
  );
  const { hint, updateHint, clearDuplicateHint } = useCaptureHint();
  const [conflicts, setConflicts] = useState<TimeConflict[]>([]);
  const capture = useMemo(() => parseCapture(text, options), [text, options]);
  const listBusyIntervals = useListBusyIntervals(listTimedDates(capture.drafts, listDate ?? today));

  useLayoutEffect(() => {
    if (!capture.isList && pasteChoices) setPasteChoices(null);
  }, [capture.isList, pasteChoices, setPasteChoices]);

  /** With its `captureId`, the text still finds the tasks that an interrupted submit added. */
  function restoreText(removedText: string, captureId: string | null): void {
    const lineCount = appendCaptureText(context.localValues, removedText);
    if (captureId) context.localValues.setValue(captureIdValue, captureId);
    restoreChoices(lineCount);
    const roleEntries = Object.entries(pasteChoices?.headingRoles ?? {});
    const headingRoles = Object.fromEntries(
      roleEntries.map(([id, role]) => [offsetLineId(id, lineCount), role]),
    );
    setPasteChoices(pasteChoices && { ...pasteChoices, headingRoles });
  }

  function addTasks(extraLiteralIds: readonly string[] = []): void {
    const submittedText = getText();
    const { drafts, draftParts, isList } = parseCapture(submittedText, {
      ...options,
      literalIds: [...(options.literalIds ?? []), ...extraLiteralIds],
    });
    setConflicts([]);
    if (drafts.length === 0) return;
    const { addedTasks, undo } = createTasks(context, drafts, listDate, listCaptureTaskIds(context, drafts));
    const interruptedCaptureId =
      addedTasks.length < drafts.length ? context.localValues.getValue(captureIdValue) : null;
    const isPaste = isList || hasPastedText();
    clearSubmittedText();
    pruneChoices('');
    if (addedTasks.length === 0) return showToast({ message: `Already added ${formatTaskNames(drafts)}` });
    updateHint(
      addedTasks,
      draftParts.flat().some((part) => !part.isSuggestion),
    );

    const message = describeAddedTasks(addedTasks, { drafts, isPaste }, viewedDate, today);
    if (message) {
      showUndoToast(message, () => {
        undo();
        restoreText(submittedText, interruptedCaptureId);
      });
    } else {
      AccessibilityInfo.announceForAccessibility(`Added ${formatTaskNames(addedTasks)}`);
    }
    if (addedTasks.some((task) => task.date === viewedDate)) onAdded();
  }

  function submitText(): void {
    const latestCapture = parseCapture(getText(), options);
    const timeConflicts = listTimeConflicts(
      latestCapture,
      listBusyIntervals().filter(({ id }) => !isCapturedTimebox(context, id)),
      listDate ?? today,
      getDraftTiming(context),
    );
    if (timeConflicts.length > 0) setConflicts(timeConflicts);
    else addTasks();
  }

  function changeText(inputText: string): void {
    clearDuplicateHint();
    if (applyInputChange(inputText) === 'return') submitText();
    else pruneChoices(getText());
  }

  function clearText(): void {
    const captureId = context.localValues.getValue(captureIdValue);
    setText('');
    pruneChoices('');
    showUndoToast('Cleared the text', () => restoreText(text, captureId));
  }

  return {
    text,
    capture,
    listDate,
    hint,
    conflicts,
    changeText,
    clearText,
    togglePart: (id) => togglePart(id, capture),
    chooseList: (date) => setPasteChoices({ ...pasteChoices, listDate: date }),
    chooseHeadingRole: (id, role) =>
      setPasteChoices({ ...pasteChoices, headingRoles: { ...pasteChoices?.headingRoles, [id]: role } }),
    submitText,
    dismissConflicts: () => setConflicts([]),
    addTasksWithOverlap: () => addTasks(),
    addTasksWithoutConflictingTimes: () => addTasks(conflicts.map(({ partId }) => partId)),
  };
}
