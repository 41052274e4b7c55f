import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, Sheet, TextField, Typography } from '@/components/ui';
import { habitDetailsSchema, type HabitDetails } from '@/contracts/records/habit';

import { HabitColorPicker } from './HabitColorPicker';

interface HabitSheetProps {
  title: string;
  submitLabel: string;
  defaultValues: HabitDetails;
  /** The caller closes the sheet. */
  onSubmit: (details: HabitDetails) => void;
  onClose: () => void;
}

export function HabitSheet({
  title,
  submitLabel,
  defaultValues,
  onSubmit,
  onClose,
}: HabitSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(habitDetailsSchema),
    defaultValues,
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = (): void => void handleSubmit((details) => onSubmit(details))();

  const footer = isConfirmingDiscard ? (
    <>
      <Typography variant="bodyStrong" role="alert" isCentered>
        Discard your changes?
      </Typography>
      <Button label="Discard" tone="priority" onPress={onClose} />
      <Button label="Keep editing" variant="text" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  ) : (
    <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
  );

  return (
    <Sheet
      title={title}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={footer}
    >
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
