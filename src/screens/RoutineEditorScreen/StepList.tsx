import { useRef, useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Button, Card, Typography } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { MAX_ROUTINE_STEP_COUNT } from '@/contracts/limits';
import { moveItem } from '@/utils/moveItem';
import { DEFAULT_STEP_MINUTES, type RoutineForm, type RoutineStep } from '@/domain/routines/routineForm';
import { formatStepTotals } from '@/domain/routines/routineLabels';
import { spacing } from '@/theme';

import { StepOptionsSheet } from './StepOptionsSheet';
import { StepRow } from './StepRow';

interface StepListProps {
  form: UseFormReturn<RoutineForm>;
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  onRemove: (step: RoutineStep, index: number) => void;
}

export function StepList({ form, scrollRef, onRemove }: StepListProps): ReactElement {
  const { createId } = useServices();
  // One field holds the whole array: the grid keeps removed rows mounted, which a field array would re-register.
  const { field, formState } = useController({ control: form.control, name: 'steps' });
  const [addedStepId, setAddedStepId] = useState<string | null>(null);
  const addedInputRef = useRef<TextInput>(null);
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const steps = field.value;
  const openIndex = steps.findIndex(({ id }) => id === openStepId);
  const openStep = steps[openIndex];

  function updateSteps(update: (currentSteps: RoutineStep[]) => RoutineStep[]): void {
    field.onChange(update(form.getValues('steps')));
  }

  function updateStep(id: string, fields: Partial<RoutineStep>): void {
    updateSteps((current) => current.map((step) => (step.id === id ? { ...step, ...fields } : step)));
  }

  function addStep(): void {
    const step = { id: createId(), title: '', minutes: DEFAULT_STEP_MINUTES };
    updateSteps((current) => [...current, step]);
    setAddedStepId(step.id);
  }

  // The grid mounts a row off screen, where `autoFocus` would scroll to it. The card grows once it is in position.
  function focusAddedStep(): void {
    if (!addedInputRef.current) return;
    addedInputRef.current.focus();
    setAddedStepId(null);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography variant="captionStrong" tone="secondary" role="heading">
          Steps
        </Typography>
        <Typography variant="captionStrong" tone="secondary">
          {formatStepTotals(steps)}
        </Typography>
      </View>
      <Card onLayout={focusAddedStep} style={styles.card}>
        <Sortable.Grid
          data={steps}
          keyExtractor={(step) => step.id}
          rowGap={spacing.sm}
          customHandle
          itemEntering={null}
          overDrag="vertical"
          activeItemScale={1.03}
          dragActivationDelay={0}
          // A drag from the handle starts at once, so early movement must not cancel it.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          scrollableRef={scrollRef}
          onDragEnd={({ fromIndex, toIndex }) =>
            updateSteps((current) => moveItem(current, fromIndex, toIndex))
          }
          renderItem={({ item: step, index }) => (
            <StepRow
              step={step}
              index={index}
              error={formState.errors.steps?.[index]?.title?.message}
              inputRef={step.id === addedStepId ? addedInputRef : undefined}
              onChangeTitle={(title) => updateStep(step.id, { title })}
              onOpenOptions={() => {
                Keyboard.dismiss();
                setOpenStepId(step.id);
              }}
            />
          )}
        />
        {steps.length < MAX_ROUTINE_STEP_COUNT ? (
          <Button
            label="Add a step"
            icon="add"
            variant="text"
            tone="routine"
            size="small"
            onPress={addStep}
            style={styles.addButton}
          />
        ) : (
          <Typography variant="caption" tone="secondary" isCentered>
            A routine holds up to {MAX_ROUTINE_STEP_COUNT} steps.
          </Typography>
        )}
      </Card>
      {openStep && (
        <StepOptionsSheet
          step={openStep}
          index={openIndex}
          stepCount={steps.length}
          onChangeMinutes={(minutes) => updateStep(openStep.id, { minutes })}
          onMove={(toIndex) => updateSteps((current) => moveItem(current, openIndex, toIndex))}
          onRemove={() => {
            setOpenStepId(null);
            onRemove(openStep, openIndex);
          }}
          onClose={() => setOpenStepId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  card: { gap: spacing.sm, paddingLeft: 0, paddingRight: spacing.md, paddingBottom: spacing.sm },
  addButton: { marginLeft: spacing.md },
});
