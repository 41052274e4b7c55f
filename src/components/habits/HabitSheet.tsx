import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { useDraftForm } from '@/components/drafts/useDraftForm';
import { Button, ColorPicker, Sheet, TextField, Typography } from '@/components/ui';
import type { HabitDetails } from '@/contracts/records/habit';
import { createHabitFormSchema } from '@/domain/habits/habitForm';
import { useRecords } from '@/hooks/store/useRecords';
import { listHabits } from '@/repositories/habits';
import { pickEditedValues } from '@/utils/pickEditedValues';

import { HabitBadge } from './HabitBadge';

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
  const { form, baseValues, hasDraft, isDraftRestored, discardDraft, clearDraft } = useDraftForm({
    target: { type: 'habit', id: habitId ?? null },
    initialValues: defaultValues,
    resolver: zodResolver(createHabitFormSchema(habits, habitId)),
  });
  const { control, formState } = form;
  const color = useWatch({ control, name: 'color' });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function restoreEmptiedName(): void {
    if (habitId !== undefined && form.getValues('name').trim() === '') form.setValue('name', baseValues.name);
  }

  function submitDetails(details: HabitDetails): void {
    onSubmit(details, pickEditedValues(baseValues, details));
    clearDraft();
  }

  function submitForm(): void {
    restoreEmptiedName();
    void form.handleSubmit(submitDetails)();
  }

  function discardAndClose(): void {
    clearDraft();
    onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Typography variant="bodyStrong" role="alert" isCentered>
        Discard your changes?
      </Typography>
      <Button label="Discard" tone="danger" onPress={discardAndClose} />
      <Button label="Keep editing" variant="text" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  ) : (
    <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
  );

  return (
    <Sheet title={title} onClose={hasDraft ? () => setIsConfirmingDiscard(true) : onClose} footer={footer}>
      {isDraftRestored && <DraftBanner onDiscard={discardDraft} />}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            leading={<HabitBadge habit={{ name: field.value, color }} size={32} />}
            placeholder={habitId === undefined ? 'Something small, every day' : baseValues.name}
            autoFocus={defaultValues.name === ''}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={restoreEmptiedName}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
