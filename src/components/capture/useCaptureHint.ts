import { useState } from 'react';
import { z } from 'zod';

import { useToday } from '@/context/TimeContext';
import { describeDuplicates, type AddedTask } from '@/domain/capture/captureMessages';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';

const SHORTHAND_HINT = 'Try Friday 3pm, every Mon, 20m or #home';
/** The shorthand hint stays until the user has used shorthand or added this many times without it. */
const MAX_HINT_COUNT = 5;
const hintCountValue: LocalValue<number> = { key: 'captureHintCount', schema: z.int(), defaultValue: 0 };

interface CaptureHint {
  hint: string | null;
  updateHint: (addedTasks: readonly AddedTask[], hasUsedShorthand: boolean) => void;
  clearDuplicateHint: () => void;
}

export function useCaptureHint(): CaptureHint {
  const today = useToday();
  const [hintCount, setHintCount] = useLocalValue(hintCountValue);
  const [duplicateHint, setDuplicateHint] = useState<string | null>(null);
  const isShorthandHintVisible = hintCount < MAX_HINT_COUNT;

  function updateHint(addedTasks: readonly AddedTask[], hasUsedShorthand: boolean): void {
    setDuplicateHint(describeDuplicates(addedTasks, today));
    if (isShorthandHintVisible) setHintCount(hasUsedShorthand ? MAX_HINT_COUNT : hintCount + 1);
  }

  return {
    hint: duplicateHint ?? (isShorthandHintVisible ? SHORTHAND_HINT : null),
    updateHint,
    clearDuplicateHint: () => setDuplicateHint(null),
  };
}
