import { useRef } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { isKeystrokeAfterMissedClear, isReturnKeystroke } from '@/domain/capture/inputEdits';
import { useLocalValue } from '@/hooks/useLocalValue';
import { captureTextValue } from '@/repositories/taskDraft';

interface CaptureText {
  text: string;
  /** Reads the text as of the last event, which a handler's closure may not have seen yet. */
  getText: () => string;
  setText: (text: string) => void;
  /** Stores what the input reports, unless the change is a Return keystroke. */
  applyInputChange: (inputText: string) => 'changed' | 'return';
  clearSubmittedText: () => void;
}

/** The stored draft, kept consistent with a native input that can run ahead of JavaScript. */
export function useCaptureText(): CaptureText {
  const { localValues } = useWorkspace();
  const [text, setText] = useLocalValue(captureTextValue);
  const submittedTextRef = useRef('');

  function getText(): string {
    return localValues.getValue(captureTextValue);
  }

  function applyInputChange(inputText: string): 'changed' | 'return' {
    if (!isKeystrokeAfterMissedClear(submittedTextRef.current, getText(), inputText)) {
      submittedTextRef.current = '';
    }
    const nextText = inputText.slice(submittedTextRef.current.length);
    if (isReturnKeystroke(getText(), nextText)) return 'return';
    setText(nextText);
    return 'changed';
  }

  function clearSubmittedText(): void {
    submittedTextRef.current += getText();
    setText('');
  }

  return { text, getText, setText, applyInputChange, clearSubmittedText };
}
