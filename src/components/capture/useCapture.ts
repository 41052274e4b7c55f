import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToday } from '@/context/TimeContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate } from '@/contracts/records';
import { describeAddedTasks } from '@/domain/capture/captureMessages';
import { listTimeConflicts, listTimedDates, type TimeConflict } from '@/domain/capture/draftSchedule';
import { parseCapture, type Capture } from '@/domain/capture/parseCapture';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isCapturedTimebox, listCaptureTaskIds } from '@/repositories/captureIds';
import { createTasks, getDraftTiming } from '@/repositories/taskCapture';
import { appendCaptureText } from '@/repositories/captureText';

import { useCaptureHint } from './useCaptureHint';
import { useCaptureOptions } from './useCaptureOptions';
import { useCaptureText } from './useCaptureText';
import { useListBusyIntervals } from './useListBusyIntervals';

interface UseCaptureOptions {
  listDate: LocalDate | null;
  /** Called when the list of `listDate` has received a task. */
  onAdded: () => void;
}

interface CaptureState {
  text: string;
  capture: Capture;
  hint: string | null;
  /** Not empty while the user is asked about an overlap. */
  conflicts: TimeConflict[];
  changeText: (text: string) => void;
  clearText: () => void;
  togglePart: (id: string) => void;
  submitText: () => void;
  dismissConflicts: () => void;
  addTasksWithOverlap: () => void;
  addTasksWithoutConflictingTimes: () => void;
}

export function useCapture({ listDate, onAdded }: UseCaptureOptions): CaptureState {
  const context = useWriteContext();
  const today = useToday();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const { text, getText, setText, applyInputChange, clearSubmittedText } = useCaptureText();
  const { options, togglePart, pruneChoices } = useCaptureOptions(listDate);
  const { hint, updateHint, clearDuplicateHint } = useCaptureHint();
  const [conflicts, setConflicts] = useState<TimeConflict[]>([]);
  const capture = useMemo(() => parseCapture(text, options), [text, options]);
  const listBusyIntervals = useListBusyIntervals(listTimedDates(capture.drafts, listDate ?? today));

  function addTasks(extraLiteralIds: readonly string[] = []): void {
    const { drafts, draftParts } = parseCapture(getText(), {
      ...options,
      literalIds: [...(options.literalIds ?? []), ...extraLiteralIds],
    });
    setConflicts([]);
    if (drafts.length === 0) return;
    const { addedTasks, undo } = createTasks(context, drafts, listDate, listCaptureTaskIds(context, drafts));
    clearSubmittedText();
    pruneChoices('');
    if (addedTasks.length === 0) return showToast({ message: `Already added ${formatTaskNames(drafts)}` });
    updateHint(
      addedTasks,
      draftParts.flat().some((part) => !part.isSuggestion),
    );

    const message = describeAddedTasks(addedTasks, listDate, today);
    if (message) showUndoToast(message, undo);
    else AccessibilityInfo.announceForAccessibility(`Added ${formatTaskNames(addedTasks)}`);
    if (addedTasks.some((task) => task.date === listDate)) onAdded();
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
    setText('');
    pruneChoices('');
    showUndoToast('Cleared the text', () => appendCaptureText(context.localValues, text));
  }

  return {
    text,
    capture,
    hint,
    conflicts,
    changeText,
    clearText,
    togglePart: (id) => togglePart(id, capture),
    submitText,
    dismissConflicts: () => setConflicts([]),
    addTasksWithOverlap: () => addTasks(),
    addTasksWithoutConflictingTimes: () => addTasks(conflicts.map(({ partId }) => partId)),
  };
}
