import { useLayoutEffect, useRef } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { findTextLimitError } from '@/domain/capture/captureLimits';
import { describeLimitError } from '@/domain/capture/captureMessages';
import {
  isKeystrokeAfterMissedClear,
  isPasteInsertion,
  isReturnKeystroke,
} from '@/domain/capture/inputEdits';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { captureIdValue } from '@/repositories/captureIds';
import { captureTextValue } from '@/repositories/captureText';

/** After this long the input has applied the clear, so text that repeats the last task is the user's own. */
const MISSED_CLEAR_TIMEOUT_MS = 1000;

interface CaptureText {
  text: string;
  /** Reads the text as of the last event, because a handler's closure can be stale. */
  getText: () => string;
  setText: (text: string) => void;
  /** Stores what the input reports, unless the change is a Return keystroke or exceeds the text limit. */
  applyInputChange: (inputText: string) => 'changed' | 'return' | 'refused';
  clearSubmittedText: () => void;
  /** True if any of the text was pasted or shared. */
  hasPastedText: () => boolean;
}

/** The stored draft, kept consistent with a native input whose state can be newer than JavaScript's. */
export function useCaptureText(): CaptureText {
  const { localValues } = useWorkspace();
  const [text, setText] = useLocalValue(captureTextValue);
  const { clock, createId } = useServices();
  const showToast = useShowToast();
  const submittedTextRef = useRef('');
  const lastEventAtRef = useRef(0);
  const pasteRef = useRef({ previousText: '', hasPaste: false });

  // It compares stored texts, because a share does not pass through the input.
  useLayoutEffect(() => {
    const { previousText, hasPaste } = pasteRef.current;
    pasteRef.current = {
      previousText: text,
      hasPaste: text !== '' && (hasPaste || isPasteInsertion(previousText, text)),
    };
  }, [text]);

  // A layout effect, so that the id is in the same save as the first text.
  useLayoutEffect(() => {
    const captureId = localValues.getValue(captureIdValue);
    localValues.setValue(captureIdValue, text === '' ? null : (captureId ?? createId()));
  }, [localValues, createId, text]);

  function getText(): string {
    return localValues.getValue(captureTextValue);
  }

  function applyInputChange(inputText: string): 'changed' | 'return' | 'refused' {
    const limitError = findTextLimitError(inputText);
    if (limitError) {
      showToast({ message: describeLimitError(limitError) });
      return 'refused';
    }
    const isRecent = clock.getNow() - lastEventAtRef.current < MISSED_CLEAR_TIMEOUT_MS;
    lastEventAtRef.current = clock.getNow();
    if (!isRecent || !isKeystrokeAfterMissedClear(submittedTextRef.current, getText(), inputText)) {
      submittedTextRef.current = '';
    }
    const nextText = inputText.slice(submittedTextRef.current.length);
    if (isReturnKeystroke(getText(), nextText)) return 'return';
    setText(nextText);
    return 'changed';
  }

  function clearSubmittedText(): void {
    lastEventAtRef.current = clock.getNow();
    submittedTextRef.current += getText();
    setText('');
    localValues.setValue(captureIdValue, null);
  }

  return {
    text,
    getText,
    setText,
    applyInputChange,
    clearSubmittedText,
    hasPastedText: () => pasteRef.current.hasPaste,
  };
}
