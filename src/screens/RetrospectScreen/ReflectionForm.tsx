import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { SAVE_FAILED_MESSAGE } from '@/components/sync/storageMessages';
import { Banner, Button, Card, ScreenFooter, ScreenScrollView, TextField } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { MAX_REFLECTION_LENGTH } from '@/contracts/limits';
import type { LocalDate } from '@/contracts/records';
import { formatCount } from '@/domain/text/formatCount';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import {
  closeDay,
  discardReflectionDraft,
  getReflection,
  isDayClosed,
  listDraftDates,
  pruneReflectionDraft,
  reflectionDraftsValue,
  saveReflectionDraft,
  type Reflection,
} from '@/repositories/reflections';
import { spacing } from '@/theme';

import { OtherDraftBanner } from './OtherDraftBanner';

const PROMPTS: { name: keyof Reflection; label: string; placeholder: string }[] = [
  { name: 'retroWell', label: 'What went well?', placeholder: 'Small wins count' },
  { name: 'retroImprove', label: 'What could go better?', placeholder: 'One thing to try next time' },
  { name: 'retroNote', label: 'A note for yourself', placeholder: 'Anything else on your mind' },
];

const answerSchema = z
  .string()
  .max(MAX_REFLECTION_LENGTH, `Keep this within ${formatCount(MAX_REFLECTION_LENGTH, 'character')}.`);
const reflectionSchema = z.object({
  retroWell: answerSchema,
  retroImprove: answerSchema,
  retroNote: answerSchema,
});

interface ReflectionFormProps {
  date: LocalDate;
  header: ReactNode;
  footer: ReactNode;
  onSaved: () => void;
}

export function ReflectionForm({ date, header, footer, onSaved }: ReflectionFormProps): ReactElement {
  const context = useWriteContext();
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const form = useForm<Reflection>({
    resolver: zodResolver(reflectionSchema),
    mode: 'onChange',
    defaultValues: getReflection(context, date),
  });
  const saveMutation = useMutation({ mutationFn: () => closeDay(context, date), onSuccess: onSaved });
  const submitForm = form.handleSubmit(() => saveMutation.mutate());

  const showUndoToast = useShowUndoToast();
  const [drafts] = useLocalValue(reflectionDraftsValue);
  const hasDraft = listDraftDates(drafts).includes(date);

  useLayoutEffect(() => pruneReflectionDraft(context, date), [context, date]);

  // The fields follow a discard, and the edits of other phones to an answer without a draft.
  const plan = useDayRecords([date], (records) => records.getRecord('dayPlan', date));
  useLayoutEffect(() => {
    const reflection = getReflection(context, date);
    for (const { name } of PROMPTS) {
      if (form.getValues(name) !== reflection[name])
        form.setValue(name, reflection[name], { shouldValidate: true });
    }
  }, [context, date, form, plan, drafts]);

  function changeAnswer(name: keyof Reflection, answer: string): void {
    saveReflectionDraft(context, date, { [name]: answer }, { [name]: form.getValues(name) });
    form.setValue(name, answer, { shouldValidate: true });
  }

  return (
    <>
      <ScreenScrollView>
        {header}
        <OtherDraftBanner date={date} />
        <Card style={styles.prompts}>
          {PROMPTS.map(({ name, label, placeholder }) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <>
                  <TextField
                    ref={field.ref}
                    label={label}
                    placeholder={placeholder}
                    multiline
                    value={field.value}
                    error={fieldState.error?.message}
                    style={styles.answer}
                    onChangeText={(answer) => changeAnswer(name, answer)}
                  />
                  <OtherVersions
                    type="dayPlan"
                    id={date}
                    field={name}
                    editorText={field.value}
                    onTextChange={(answer) => changeAnswer(name, answer)}
                  />
                </>
              )}
            />
          ))}
          {hasDraft && (
            <DraftBanner
              onDiscard={() => showUndoToast('Draft discarded', discardReflectionDraft(context, date))}
            />
          )}
        </Card>
        {footer}
      </ScreenScrollView>
      <ScreenFooter>
        {saveMutation.isError && <Banner icon="alert-circle" tone="danger" message={SAVE_FAILED_MESSAGE} />}
        <Button
          label={isClosed && !saveMutation.isPending ? 'Save reflection' : 'Save and end the day'}
          isLoading={saveMutation.isPending}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  prompts: { gap: spacing.lg },
  answer: { minHeight: 72 },
});
