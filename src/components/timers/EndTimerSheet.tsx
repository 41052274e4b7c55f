import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { endTimer } from '@/domain/timers/transitions';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimer } from '@/repositories/timers';

interface EndTimerSheetProps {
  noun: 'session' | 'routine';
  message: string;
  onClose: () => void;
}

export function EndTimerSheet({ noun, message, onClose }: EndTimerSheetProps): ReactElement {
  const context = useWriteContext();
  return (
    <ConfirmSheet
      title={`End this ${noun}?`}
      message={message}
      confirmLabel={`End ${noun}`}
      cancelLabel="Keep going"
      onConfirm={() => updateTimer(context, endTimer)}
      onCancel={onClose}
    />
  );
}
