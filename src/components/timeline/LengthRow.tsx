import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui';
import { MAX_TIMEBOX_MIN, MIN_TIMEBOX_MIN } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { GRID_MIN } from '@/domain/scheduling/grid';

import { StepperRow } from './StepperRow';

interface LengthRowProps {
  durationMin: number;
  icon?: IconName;
  onChange: (durationMin: number) => void;
}

export function LengthRow({ durationMin, icon, onChange }: LengthRowProps): ReactElement {
  return (
    <StepperRow
      title="Length"
      icon={icon}
      label="timebox length"
      value={durationMin}
      min={MIN_TIMEBOX_MIN}
      max={MAX_TIMEBOX_MIN}
      step={GRID_MIN}
      formatValue={formatDuration}
      onChange={onChange}
    />
  );
}
