import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { DraftBanner } from '@/components/drafts/DraftBanner';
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
import { useWeekRowGutter } from '@/hooks/layout/useWeekRowGutter';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { deleteRoutine } from '@/repositories/routines';

import { ScheduleGroup } from './ScheduleGroup';
import { StepList } from './StepList';
import { useLeaveGuard } from './useLeaveGuard';
import { useRoutineEditor } from './useRoutineEditor';

export function RoutineEditorScreen({ route }: RootScreenProps<'RoutineEditor'>): ReactElement {
  const { routineId, starterId } = route.params ?? {};
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const gutter = useWeekRowGutter();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const routine = useRecords((records) => (routineId ? records.getRecord('routine', routineId) : undefined));
  const editor = useRoutineEditor(routineId, starterId);
  const { form, baseValues, reloadRoutine } = editor;
  const { errors, isSubmitSuccessful } = form.formState;
  const { leaveScreen, confirmationSheet } = useLeaveGuard(editor.hasDraft, editor.clearDraft);

  function closeAfterSave(): void {
    editor.clearDraft();
    leaveScreen();
  }

  // The draft stays, so that it returns with the routine after Undo.
  function removeRoutine(id: string, name: string): void {
    showUndoToast(`Deleted “${name}”`, deleteRoutine(context, id));
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title={routineId ? 'Edit routine' : 'New routine'} />
      <ScreenScrollView ref={scrollRef} contentContainerStyle={{ paddingHorizontal: gutter }}>
        {editor.isDraftRestored && <DraftBanner onDiscard={editor.discardDraft} />}
        <Card>
          <Controller
            control={form.control}
            name="name"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Name"
                placeholder={baseValues.name || 'What do you call it?'}
                returnKeyType="done"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onBlur={editor.restoreEmptiedName}
              />
            )}
          />
        </Card>
        {routine && (
          <OtherVersions type="routine" id={routine.id} field="name" onTextChange={reloadRoutine} />
        )}
        <StepList key={editor.resetCount} onRemove={editor.removeStep} form={form} scrollRef={scrollRef} />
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
          onPress={() => editor.submitForm(closeAfterSave)}
        />
      </ScreenFooter>
      {confirmationSheet}
    </Screen>
  );
}
