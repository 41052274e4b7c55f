import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, DurationChips, ListRow, Sheet, Stepper } from '@/components/ui';
import { MAX_ROUTINE_STEP_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import type { RoutineStep } from '@/domain/routines/routineForm';
import { spacing } from '@/theme';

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
  const moveButtonProps = { variant: 'tinted', size: 'small', style: styles.moveButton } as const;
  return (
    <Sheet
      title={step.title.trim() || 'New step'}
      subtitle={`Step ${index + 1} of ${stepCount}`}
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
      {stepCount > 1 && (
        <>
          <View style={styles.moveButtons}>
            <Button
              {...moveButtonProps}
              label="Move up"
              icon="arrow-up"
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <Button
              {...moveButtonProps}
              label="Move down"
              icon="arrow-down"
              isDisabled={index === stepCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </View>
          <Button
            label="Remove step"
            icon="trash-outline"
            variant="text"
            tone="danger"
            size="small"
            onPress={onRemove}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', gap: spacing.sm },
  moveButton: { flexGrow: 1, flexShrink: 1 },
});
