import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, Sheet, TextField, Typography } from '@/components/ui';
import type { HabitDetails } from '@/contracts/records/habit';
import { createHabitFormSchema } from '@/domain/habits/habitForm';
import { useRecords } from '@/hooks/store/useRecords';
import { listHabits } from '@/repositories/habits';

import { HabitColorPicker } from './HabitColorPicker';

interface HabitSheetProps {
  title: string;
  submitLabel: string;
  /** Undefined for a new habit. */
  habitId?: string;
  defaultValues: HabitDetails;
  /** `editedDetails` has only the fields that the user changed. The caller closes the sheet. */
  onSubmit: (details: HabitDetails, editedDetails: Partial<HabitDetails>) => void;
  onClose: () => void;
}

export function HabitSheet({
  title,
  submitLabel,
  habitId,
  defaultValues,
  onSubmit,
  onClose,
}: HabitSheetProps): ReactElement {
  const habits = useRecords(listHabits);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createHabitFormSchema(habits, habitId)),
    defaultValues,
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitDetails(details: HabitDetails): void {
    const editedEntries = Object.entries(details).filter(([name]) => name in dirtyFields);
    onSubmit(details, Object.fromEntries(editedEntries));
  }
  const submitForm = (): void => void handleSubmit(submitDetails)();

  const footer = isConfirmingDiscard ? (
    <>
      <Typography variant="bodyStrong" role="alert" isCentered>
        Discard your changes?
      </Typography>
      <Button label="Discard" tone="danger" onPress={onClose} />
      <Button label="Keep editing" variant="text" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  ) : (
    <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
  );

  return (
    <Sheet title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose} footer={footer}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Something small, every day"
            autoFocus={defaultValues.name === ''}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <HabitColorPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
