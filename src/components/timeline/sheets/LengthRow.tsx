import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui';
import { MAX_TIMEBOX_MINUTES, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { GRID_MINUTES } from '@/domain/scheduling/grid';

import { StepperRow } from './StepperRow';

interface LengthRowProps {
  durationMinutes: number;
  icon?: IconName;
  onChange: (durationMinutes: number) => void;
}

export function LengthRow({ durationMinutes, icon, onChange }: LengthRowProps): ReactElement {
  return (
    <StepperRow
      title="Length"
      icon={icon}
      label="timebox length"
      value={durationMinutes}
      min={MIN_TIMEBOX_MINUTES}
      max={MAX_TIMEBOX_MINUTES}
      step={GRID_MINUTES}
      formatValue={formatDuration}
      onChange={onChange}
    />
  );
}
