import type { ReactElement } from 'react';

import { Timeline, type TimelineProposal, type TimelineProps } from '@/components/timeline/Timeline';
import type { Task } from '@/contracts/records';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';

import { ShiftBar } from './ShiftBar';
import { useDayShift } from './useDayShift';

interface ShiftPreviewProps extends Omit<TimelineProps, 'proposal' | 'dock'> {
  unplacedTasks: readonly Task[];
  onClose: () => void;
}

function getShiftProposal({ moves, removals }: ShiftPlan): TimelineProposal {
  return {
    timeboxes: moves.map(({ entry: { id, title, task, isPriority }, start, end }) => ({
      kind: 'proposal',
      id,
      title,
      task,
      isPriority,
      start,
      end,
    })),
    replacedIds: [...moves.map(({ entry }) => entry.id), ...removals.map(({ id }) => id)],
  };
}

/** The timeline with the moves of a shift outlined, above the bar that accepts them. */
export function ShiftPreview({ unplacedTasks, onClose, ...timelineProps }: ShiftPreviewProps): ReactElement {
  const { schedule } = timelineProps;
  const plan = useDayShift(schedule, unplacedTasks);
  return (
    <Timeline
      {...timelineProps}
      proposal={getShiftProposal(plan)}
      dock={<ShiftBar plan={plan} calendarStatus={schedule.calendarStatus} onClose={onClose} />}
    />
  );
}
