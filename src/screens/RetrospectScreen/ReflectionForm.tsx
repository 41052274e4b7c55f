import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { REFLECTION_PROMPTS } from '@/components/reflections/reflectionPrompts';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { SAVE_FAILED_MESSAGE } from '@/components/sync/storageMessages';
import { Banner, Button, ListGroup, ScreenFooter, ScreenScrollView } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { MAX_REFLECTION_LENGTH } from '@/contracts/limits';
import type { LocalDate } from '@/contracts/records';
import { formatCount } from '@/domain/text/formatCount';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import {
  discardReflectionDraft,
  getReflection,
  listDraftDates,
  pruneReflectionDraft,
  reflectionDraftsValue,
  saveReflectionDraft,
  type Reflection,
} from '@/repositories/reflections';
import { spacing } from '@/theme';

import { OtherDraftBanner } from './OtherDraftBanner';
import { PromptField } from './PromptField';
import { UnfinishedGroup } from './UnfinishedGroup';
import { useCarryOver } from './useCarryOver';
import { useEndDay } from './useEndDay';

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
}

export function ReflectionForm({ date, header }: ReflectionFormProps): ReactElement {
  const context = useWriteContext();
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const carryOver = useCarryOver(date);
  const { label: submitLabel, status, endDay } = useEndDay(date, carryOver);
  const form = useForm<Reflection>({
    resolver: zodResolver(reflectionSchema),
    mode: 'onChange',
    defaultValues: getReflection(context, date),
  });

  const showUndoToast = useShowUndoToast();
  const [drafts] = useLocalValue(reflectionDraftsValue);
  const hasDraft = listDraftDates(drafts).includes(date);

  useLayoutEffect(() => pruneReflectionDraft(context, date), [context, date]);

  // The fields follow a discard, and the edits of other phones to an answer without a draft.
  const plan = useDayRecords([date], (records) => records.getRecord('dayPlan', date));
  useLayoutEffect(() => {
    const reflection = getReflection(context, date);
    for (const { name } of REFLECTION_PROMPTS) {
      if (form.getValues(name) !== reflection[name])
        form.setValue(name, reflection[name], { shouldValidate: true });
    }
  }, [context, date, form, plan, drafts]);

  function submitReflection(): void {
    if (status === 'success') return;
    // Brings the sunset into view.
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0 });
    endDay();
  }

  function changeAnswer(name: keyof Reflection, answer: string): void {
    saveReflectionDraft(context, date, { [name]: answer }, { [name]: form.getValues(name) });
    form.setValue(name, answer, { shouldValidate: true });
  }

  /** A chosen version is already stored, so it leaves no draft. Its Undo can return to one. */
  function applyVersion(name: keyof Reflection, answer: string): void {
    changeAnswer(name, answer);
    pruneReflectionDraft(context, date);
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        {header}
        <OtherDraftBanner date={date} />
        <UnfinishedGroup {...carryOver} />
        <ListGroup title="A few words, if you like">
          {REFLECTION_PROMPTS.map(({ name, ...promptProps }) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <View>
                  <PromptField
                    {...promptProps}
                    ref={field.ref}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChangeText={(answer) => changeAnswer(name, answer)}
                  />
                  <OtherVersions
                    type="dayPlan"
                    id={date}
                    field={name}
                    editorText={field.value}
                    cardStyle={styles.otherVersion}
                    onTextChange={(answer) => applyVersion(name, answer)}
                  />
                </View>
              )}
            />
          ))}
        </ListGroup>
        {hasDraft && (
          <DraftBanner
            onDiscard={() => showUndoToast('Draft discarded', discardReflectionDraft(context, date))}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {status === 'error' && <Banner icon="alert-circle" tone="danger" message={SAVE_FAILED_MESSAGE} />}
        <Button
          label={submitLabel}
          icon={status === 'success' ? 'checkmark' : undefined}
          isLoading={status === 'pending'}
          onPress={() => void form.handleSubmit(submitReflection)()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ otherVersion: { marginBottom: spacing.md } });
