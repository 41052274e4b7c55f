import { useState, type ReactElement } from 'react';

import { DurationChips, ListRow, Sheet, Stepper } from '@/components/ui';
import { MAX_ESTIMATE_MINUTES, MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getEstimateMinutes } from '@/domain/tasks/taskLength';

import { useTaskActions } from '../useTaskActions';
import { PropertyRow } from './PropertyRow';

const PRESETS_MINUTES = [10, 15, 30, 45, 60, 90, 120, 180];
const STEP_MINUTES = 5;

export function LengthRow({ task }: { task: Task }): ReactElement {
  const actions = useTaskActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setEstimate(minutes: number): void {
    if (minutes !== task.estimateMin) actions.setEstimate(task, minutes);
  }

  return (
    <>
      <PropertyRow
        icon="hourglass-outline"
        title="Length"
        value={task.estimateMin ? formatDuration(task.estimateMin) : 'Not set'}
        isUnset={!task.estimateMin}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title="Length" onClose={() => setIsPickerOpen(false)}>
          <DurationChips
            presetsMinutes={PRESETS_MINUTES}
            valueMinutes={task.estimateMin ?? 0}
            onSelect={(minutes) => {
              setIsPickerOpen(false);
              setEstimate(minutes);
            }}
          />
          <ListRow
            title="Exactly"
            trailing={
              <Stepper
                label="length"
                value={getEstimateMinutes(task)}
                min={MIN_ESTIMATE_MINUTES}
                max={MAX_ESTIMATE_MINUTES}
                step={STEP_MINUTES}
                formatValue={formatDuration}
                onChange={setEstimate}
              />
            }
          />
        </Sheet>
      )}
    </>
  );
}
