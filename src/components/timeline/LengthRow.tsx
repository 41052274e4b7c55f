import type { ReactElement } from 'react';

import { ListRow, Stepper, type IconName } from '@/components/ui';
import { MAX_TIMEBOX_MIN, MIN_TIMEBOX_MIN } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { GRID_MIN } from '@/domain/scheduling/grid';

interface LengthRowProps {
  durationMin: number;
  icon?: IconName;
  onChange: (durationMin: number) => void;
}

export function LengthRow({ durationMin, icon, onChange }: LengthRowProps): ReactElement {
  const stepper = (
    <Stepper
      label="timebox length"
      value={durationMin}
      min={MIN_TIMEBOX_MIN}
      max={MAX_TIMEBOX_MIN}
      step={GRID_MIN}
      formatValue={formatDuration}
      onChange={onChange}
    />
  );
  return <ListRow icon={icon} title="Length" trailing={stepper} />;
}
