import type { ReactElement } from 'react';

import { ProposalBar } from '@/components/timeline/ProposalBar';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Instant } from '@/contracts/records';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { applyDayShift } from '@/repositories/timeboxEdits';

function listShiftNotes({ moves, removals }: ShiftPlan, formatTime: (instant: Instant) => string): string[] {
  const notes: string[] = [];
  if (moves.length > 0) {
    notes.push(`The last one ends at ${formatTime(Math.max(...moves.map(({ end }) => end)))}`);
  }
  if (removals.length > 0) {
    notes.push(`No room for ${formatTaskNames(removals)}: back to your unplaced tasks`);
  }
  return notes.length > 0 ? notes : ['Missed and interrupted timeboxes move. Fixed times stay put.'];
}

export function ShiftBar({ plan, onClose }: { plan: ShiftPlan; onClose: () => void }): ReactElement {
  const { moves, removals } = plan;
  const context = useWriteContext();
  const formatTime = useFormatTime();
  const showUndoToast = useShowUndoToast();
  const hasChanges = moves.length + removals.length > 0;
  const movedTitle = moves.length === 1 ? '1 timebox moves' : `${moves.length} timeboxes move`;

  return (
    <ProposalBar
      title={moves.length > 0 ? movedTitle : 'Nothing to move'}
      notes={listShiftNotes(plan, formatTime)}
      acceptLabel="Shift"
      rejectLabel="Not now"
      canAccept={hasChanges}
      onAccept={() => {
        showUndoToast('Shifted the rest of your day', applyDayShift(context, plan));
        onClose();
      }}
      onReject={onClose}
    />
  );
}
