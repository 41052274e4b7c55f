import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepMenuSheet } from '@/components/steps/StepMenuSheet';
import { Button, DurationChips, ListRow, Stepper } from '@/components/ui';
import { MAX_ROUTINE_STEP_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import type { RoutineStep } from '@/domain/routines/routineForm';

const PRESETS_MINUTES = [1, 2, 5, 10, 15, 20, 30, 45, 60, MAX_ROUTINE_STEP_MINUTES];

interface StepOptionsSheetProps {
  step: RoutineStep;
  index: number;
  stepCount: number;
  onChangeMinutes: (minutes: number) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepOptionsSheet({
  step,
  index,
  stepCount,
  onChangeMinutes,
  onMove,
  onRemove,
  onClose,
}: StepOptionsSheetProps): ReactElement {
  return (
    <StepMenuSheet
      title={step.title.trim() || 'New step'}
      index={index}
      stepCount={stepCount}
      onMove={onMove}
      onRemove={stepCount > 1 ? onRemove : undefined}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        <ListRow
          title="Length"
          trailing={
            <Stepper
              label="Length"
              value={step.minutes}
              min={1}
              max={MAX_ROUTINE_STEP_MINUTES}
              formatValue={formatDuration}
              onChange={onChangeMinutes}
            />
          }
        />
        <DurationChips
          presetsMinutes={PRESETS_MINUTES}
          valueMinutes={step.minutes}
          onSelect={onChangeMinutes}
        />
      </View>
    </StepMenuSheet>
  );
}
