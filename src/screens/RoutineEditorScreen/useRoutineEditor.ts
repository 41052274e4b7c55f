import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDraftForm, type DraftForm } from '@/components/drafts/useDraftForm';
import { useShowUndoToast } from '@/context/ToastContext';
import { routineFormSchema, type RoutineForm, type RoutineStep } from '@/domain/routines/routineForm';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { restoreRoutineStep, saveRoutine } from '@/repositories/routineEdits';
import { moveItem } from '@/utils/moveItem';

import { getInitialValues } from './getInitialValues';

interface RoutineEditor extends DraftForm<RoutineForm> {
  submitForm: (onSaved: () => void) => void;
  restoreEmptiedName: () => void;
  removeStep: (step: RoutineStep, index: number) => void;
  /** Shows the stored routine in the fields that the user has not edited. */
  reloadRoutine: () => void;
}

export function useRoutineEditor(
  routineId: string | undefined,
  starterId: string | undefined,
): RoutineEditor {
  const context = useWriteContext();
  const navigation = useNavigation();
  const showUndoToast = useShowUndoToast();
  const savedRoutineIdRef = useRef<string>(null);

  function readValues(): RoutineForm {
    const routine = routineId === undefined ? undefined : context.records.getRecord('routine', routineId);
    return getInitialValues(routine, starterId, context.createId);
  }

  const [initialValues] = useState(readValues);
  const draftForm = useDraftForm<RoutineForm>({
    target: { type: 'routine', id: routineId ?? null },
    initialValues,
    resolver: zodResolver(routineFormSchema),
  });
  const { form, baseValues } = draftForm;

  function restoreEmptiedName(): void {
    if (form.getValues('name').trim() === '') form.setValue('name', baseValues.name);
  }

  function restoreEmptiedTitle(step: RoutineStep): RoutineStep {
    const baseStep = baseValues.steps.find(({ id }) => id === step.id);
    return baseStep && step.title.trim() === '' ? { ...step, title: baseStep.title } : step;
  }

  function setSteps(steps: RoutineStep[]): void {
    form.setValue('steps', steps, { shouldValidate: form.formState.isSubmitted });
  }

  function submitForm(onSaved: () => void): void {
    restoreEmptiedName();
    form.setValue('steps', form.getValues('steps').map(restoreEmptiedTitle));
    void form.handleSubmit((values) => {
      savedRoutineIdRef.current = saveRoutine(context, routineId, baseValues, values);
      onSaved();
    })();
  }

  function removeStep(step: RoutineStep, index: number): void {
    setSteps(form.getValues('steps').filter(({ id }) => id !== step.id));
    const removedStep = restoreEmptiedTitle(step);
    if (removedStep.title.trim() === '') return;
    const restoreStep = (): void => {
      // The toast outlives the editor.
      const savedRoutineId = savedRoutineIdRef.current;
      if (savedRoutineId) return restoreRoutineStep(context, savedRoutineId, removedStep, index);
      const otherSteps = form.getValues('steps').filter(({ id }) => id !== step.id);
      setSteps(moveItem([removedStep, ...otherSteps], 0, index));
    };
    const isAvailable = (): boolean => navigation.isFocused() || Boolean(savedRoutineIdRef.current);
    showUndoToast('Step removed', Object.assign(restoreStep, { isAvailable }));
  }

  return {
    ...draftForm,
    submitForm,
    restoreEmptiedName,
    removeStep,
    reloadRoutine: () => draftForm.rebaseForm(readValues()),
  };
}
