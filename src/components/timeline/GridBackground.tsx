import type { ReactElement } from 'react';

import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { getMinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';

import { FreeGap, GAP_BUTTON_DURATION_MINUTES } from './FreeGap';
import { GridCells } from './GridCells';
import { HourLines } from './HourLines';
import { useMountedRange } from './useMountedRange';

interface GridBackgroundProps {
  axis: TimeAxis;
  gaps: readonly Interval[];
  nowMinute: number | null;
  onAdd: (minute: number) => void;
}

/** The linear grid, with a button at the start of each of `gaps`. */
export function GridBackground({ axis, gaps, nowMinute, onAdd }: GridBackgroundProps): ReactElement {
  const mountedRange = useMountedRange();
  return (
    <>
      <HourLines endMinute={axis.endMinute} nowMinute={nowMinute} range={mountedRange} />
      <GridCells endMinute={axis.endMinute} onPress={onAdd} />
      {gaps
        .filter((gap) => getDurationMinutes(gap) >= GAP_BUTTON_DURATION_MINUTES)
        .map((gap) => getMinuteRange(axis, gap))
        .map((range) => (
          <FreeGap key={range.startMinute} range={range} onPress={() => onAdd(range.startMinute)} />
        ))}
    </>
  );
}
