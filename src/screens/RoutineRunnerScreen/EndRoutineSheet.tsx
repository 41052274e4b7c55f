import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { endTimer } from '@/domain/timers/transitions';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimer } from '@/repositories/timers';

export function EndRoutineSheet({ onClose }: { onClose: () => void }): ReactElement {
  const context = useWriteContext();
  return (
    <ConfirmSheet
      title="End this routine?"
      message="The steps you’ve done so far are logged."
      confirmLabel="End routine"
      cancelLabel="Keep going"
      onConfirm={() => updateTimer(context, endTimer)}
      onCancel={onClose}
    />
  );
}
