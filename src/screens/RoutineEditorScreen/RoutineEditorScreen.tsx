import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { OtherVersions } from '@/components/sync/OtherVersions';
import {
  Button,
  Card,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  TextField,
  Typography,
} from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { routineFormSchema, type RoutineForm } from '@/domain/routines/routineForm';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { createRoutine, deleteRoutine, updateRoutine } from '@/repositories/routines';

import { getInitialValues } from './getInitialValues';
import { ScheduleGroup } from './ScheduleGroup';
import { StepList } from './StepList';
import { useLeaveGuard } from './useLeaveGuard';

export function RoutineEditorScreen({ route }: RootScreenProps<'RoutineEditor'>): ReactElement {
  const { routineId, starterId } = route.params ?? {};
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const routine = useRecords((records) => (routineId ? records.getRecord('routine', routineId) : undefined));
  const [defaultValues] = useState(() => getInitialValues(routine, starterId, context.createId));
  const form = useForm<RoutineForm>({ defaultValues, resolver: zodResolver(routineFormSchema) });
  const { isDirty, dirtyFields, errors, isSubmitSuccessful } = form.formState;
  const { leaveScreen, confirmationSheet } = useLeaveGuard(isDirty);

  function saveRoutine(values: RoutineForm): void {
    // A routine that another device deleted meanwhile is saved as a new one, so the edits are not lost.
    if (!routine) {
      createRoutine(context, values);
    } else {
      // Only the edited fields are written, so another device's edits of the others survive.
      const editedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
      updateRoutine(context, routine.id, Object.fromEntries(editedEntries));
    }
    leaveScreen();
  }

  function reloadRoutine(): void {
    const storedRoutine = context.records.getRecord('routine', routineId ?? '');
    form.reset(getInitialValues(storedRoutine, starterId, context.createId), { keepDirtyValues: true });
  }

  function removeRoutine(id: string, name: string): void {
    showUndoToast(`Deleted “${name}”`, deleteRoutine(context, id));
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title={routineId ? 'Edit routine' : 'New routine'} />
      <ScreenScrollView ref={scrollRef}>
        <Card>
          <Controller
            control={form.control}
            name="name"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Name"
                placeholder="What do you call it?"
                returnKeyType="done"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
              />
            )}
          />
        </Card>
        {routine && (
          <OtherVersions type="routine" id={routine.id} field="name" onTextChange={reloadRoutine} />
        )}
        <StepList form={form} scrollRef={scrollRef} />
        {routine && (
          <OtherVersions type="routine" id={routine.id} field="steps" onTextChange={reloadRoutine} />
        )}
        <ScheduleGroup control={form.control} />
        {routine && (
          <Button
            label="Delete routine"
            icon="trash-outline"
            variant="text"
            tone="danger"
            onPress={() => removeRoutine(routine.id, routine.name)}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {Object.keys(errors).length > 0 && (
          <Typography variant="caption" tone="danger" isCentered>
            A few details above need a look first.
          </Typography>
        )}
        <Button
          label="Save routine"
          isDisabled={isSubmitSuccessful}
          onPress={() => void form.handleSubmit(saveRoutine)()}
        />
      </ScreenFooter>
      {confirmationSheet}
    </Screen>
  );
}
