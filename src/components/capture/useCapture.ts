import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { useToday } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate } from '@/contracts/records';
import { describeAddedTasks, describeDuplicates } from '@/domain/capture/captureMessages';
import { listTimeConflicts, type TimeConflict } from '@/domain/capture/draftSchedule';
import { parseCapture, type Capture } from '@/domain/capture/parseCapture';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useWriteContext } from '@/hooks/useWriteContext';
import { createTasks, getDraftTiming } from '@/repositories/taskCapture';
import { appendCaptureText } from '@/repositories/taskDraft';
import type { LocalValue } from '@/storage/LocalValueStore';

import { useCaptureText } from './useCaptureText';

const SHORTHAND_HINT = 'Try ending with 20m, tomorrow, 3pm or !';
/** The hint stays until the user has used shorthand or added this many times without it. */
const MAX_HINT_COUNT = 5;
const hintCountValue: LocalValue<number> = { key: 'captureHintCount', schema: z.int(), defaultValue: 0 };
const literalIdsValue: LocalValue<string[]> = {
  key: 'captureLiteralIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

interface CaptureOptions {
  listDate: LocalDate | null;
  listBusyIntervals: () => BusyInterval[];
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
  keepAsText: (id: string) => void;
  submitText: () => void;
  addWithOverlap: () => void;
  addWithoutConflictingTimes: () => void;
}

export function useCapture({ listDate, listBusyIntervals, onAdded }: CaptureOptions): CaptureState {
  const context = useWriteContext();
  const today = useToday();
  const showUndoToast = useShowUndoToast();
  const { text, getText, setText, applyInputChange, clearSubmittedText } = useCaptureText();
  const [literalIds, setLiteralIds] = useLocalValue(literalIdsValue);
  const [hintCount, setHintCount] = useLocalValue(hintCountValue);
  const [duplicateHint, setDuplicateHint] = useState<string | null>(null);
  const [conflicts, setConflicts] = useState<TimeConflict[]>([]);
  const capture = useMemo(() => parseCapture(text, { today, literalIds }), [text, today, literalIds]);

  function resetLiteralIds(): void {
    if (literalIds.length > 0) setLiteralIds([]);
  }

  function addTasks(extraLiteralIds: readonly string[] = []): void {
    const { drafts, draftParts } = parseCapture(getText(), {
      today,
      literalIds: [...literalIds, ...extraLiteralIds],
    });
    setConflicts([]);
    if (drafts.length === 0) return;
    const { addedTasks, undo } = createTasks(context, drafts, listDate);
    clearSubmittedText();
    resetLiteralIds();
    setDuplicateHint(describeDuplicates(addedTasks, today));
    if (hintCount < MAX_HINT_COUNT)
      setHintCount(draftParts.flat().length > 0 ? MAX_HINT_COUNT : hintCount + 1);

    const message = describeAddedTasks(addedTasks, listDate, today);
    if (message) showUndoToast(message, undo);
    else AccessibilityInfo.announceForAccessibility(`Added ${formatTaskNames(addedTasks)}`);
    if (addedTasks.some((task) => task.date === listDate)) onAdded();
  }

  function submitText(): void {
    const latestCapture = parseCapture(getText(), { today, literalIds });
    const timeConflicts = listTimeConflicts(
      latestCapture,
      listBusyIntervals(),
      listDate ?? today,
      getDraftTiming(context),
    );
    if (timeConflicts.length > 0) setConflicts(timeConflicts);
    else addTasks();
  }

  function changeText(inputText: string): void {
    setDuplicateHint(null);
    if (applyInputChange(inputText) === 'return') submitText();
    else if (inputText === '') resetLiteralIds();
  }

  function clearText(): void {
    setText('');
    resetLiteralIds();
    showUndoToast('Cleared the text', () => appendCaptureText(context.localValues, text));
  }

  return {
    text,
    capture,
    hint: duplicateHint ?? (hintCount < MAX_HINT_COUNT ? SHORTHAND_HINT : null),
    conflicts,
    changeText,
    clearText,
    keepAsText: (id) => setLiteralIds([...literalIds, id]),
    submitText,
    addWithOverlap: () => addTasks(),
    addWithoutConflictingTimes: () => addTasks(conflicts.map(({ partId }) => partId)),
  };
}
