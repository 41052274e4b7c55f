import { useCallback, useEffect, useRef, useState } from 'react';

import type { Task } from '@/contracts/records';
import { getChangedValues, type SeriesTemplate } from '@/domain/recurrence/seriesTemplate';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { combineUndos } from '@/repositories/combineUndos';
import { draftsValue, getDraftKey, getStepDraftTarget } from '@/repositories/drafts';
import { getTaskSeries } from '@/repositories/taskSeries';
import { applyToFollowing, getOccurrenceTemplate } from '@/repositories/taskSeriesEdits';
import type { Undo } from '@/storage/records/RecordStore';

export type EditScope = 'one' | 'following';

export interface EditScopeState {
  /** True once the user has changed a value that the task's series passes on. */
  isAsked: boolean;
  scope: EditScope;
  setScope: (scope: EditScope) => void;
  /** Passes on the stored task's latest values. Only a write that runs after the sheet has closed needs to call it. */
  applyScope: () => void;
}

/** The sheet always writes to its own task. With the scope `following`, each change also reaches the series. */
export function useEditScope(task: Task): EditScopeState {
  const context = useWriteContext();
  const taskId = task.id;
  const template = useHistoryRecords(
    useDeepSelector((records) =>
      getTaskSeries(records, task) ? getOccurrenceTemplate(context, task) : null,
    ),
  );
  const [initialTemplate, setInitialTemplate] = useState(template);
  if ((template === null) !== (initialTemplate === null)) setInitialTemplate(template);
  const [drafts] = useLocalValue(draftsValue);
  const [scope, setScope] = useState<EditScope>('one');
  const appliedRef = useRef<{ template: SeriesTemplate; undos: Undo[] } | null>(null);

  const applyScope = useCallback(() => {
    const applied = appliedRef.current;
    const storedTask = context.records.getRecord('task', taskId);
    if (!applied || !storedTask || !getTaskSeries(context.records, storedTask)) return;
    const storedTemplate = getOccurrenceTemplate(context, storedTask);
    const changedValues = getChangedValues(applied.template, storedTemplate);
    if (Object.keys(changedValues).length === 0) return;
    applied.template = storedTemplate;
    applied.undos.push(applyToFollowing(context, storedTask, changedValues));
  }, [context, taskId]);

  useEffect(applyScope, [applyScope, template, scope]);

  function changeScope(nextScope: EditScope): void {
    if (nextScope === scope) return;
    combineUndos(appliedRef.current?.undos ?? [])();
    appliedRef.current =
      nextScope === 'following' && initialTemplate ? { template: initialTemplate, undos: [] } : null;
    setScope(nextScope);
  }

  // Closing the sheet adds the step that is being typed, which is too late to ask.
  const isTypingStep = getDraftKey(getStepDraftTarget(taskId)) in drafts;
  const isAsked =
    template !== null &&
    initialTemplate !== null &&
    (scope === 'following' ||
      isTypingStep ||
      Object.keys(getChangedValues(initialTemplate, template)).length > 0);
  return { isAsked, scope, setScope: changeScope, applyScope };
}
