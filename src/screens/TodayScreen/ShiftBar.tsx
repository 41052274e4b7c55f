import type { ReactElement } from 'react';

import { ProposalBar } from '@/components/timeline/ProposalBar';
import { useShowUndoToast } from '@/context/ToastContext';
import { describeShift } from '@/domain/scheduling/describeShift';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';
import { useReloadCalendar, type CalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { applyDayShift } from '@/repositories/timeboxEdits';

interface ShiftBarProps {
  plan: ShiftPlan;
  calendarStatus: CalendarStatus;
  onClose: () => void;
}

export function ShiftBar({ plan, calendarStatus, onClose }: ShiftBarProps): ReactElement {
  const context = useWriteContext();
  const formatTime = useFormatTime();
  const showUndoToast = useShowUndoToast();
  const reloadCalendar = useReloadCalendar();

  if (calendarStatus !== 'ready') {
    return (
      <ProposalBar
        title={calendarStatus === 'failed' ? 'Your calendar couldn’t be read' : 'Reading your calendar…'}
        notes={['Shift waits for it, so that nothing lands on an event.']}
        acceptLabel="Retry"
        rejectLabel="Not now"
        canAccept={calendarStatus === 'failed'}
        onAccept={reloadCalendar}
        onReject={onClose}
      />
    );
  }
  return (
    <ProposalBar
      {...describeShift(plan, formatTime)}
      acceptLabel="Shift"
      rejectLabel="Not now"
      canAccept={plan.moves.length > 0}
      onAccept={() => {
        showUndoToast('Shifted the rest of your day', applyDayShift(context, plan));
        onClose();
      }}
      onReject={onClose}
    />
  );
}
