import { blockRulesValue } from '@/repositories/blockList';
import type { ReportError } from '@/services/errorLog/ErrorLog';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/records/saveInSlices';

import {
  throwIfAborted,
  TransferAbortedError,
  type ExportContent,
  type ImportResult,
  type ProgressOptions,
} from './DataTransfer';
import {
  addStepToSummary,
  createEmptySummary,
  listNewBlockRules,
  planImport,
  type ImportStep,
} from './planImport';

function countEffects(steps: readonly ImportStep[]): number {
  return steps.reduce((count, { effect }) => (effect === null ? count : count + 1), 0);
}

/** Stops at an abort or a failed save. Importing the same content again does the remainder. */
export async function applyImport(
  namespace: Namespace,
  content: ExportContent,
  { onProgress, signal, shouldRestore }: ProgressOptions & { shouldRestore?: boolean },
  reportError: ReportError,
): Promise<ImportResult> {
  const { records, replica, localValues } = namespace;
  const steps = await planImport(namespace, content, { signal, shouldRestore });
  const newBlockRules = listNewBlockRules(namespace, content);
  if (newBlockRules.length > 0) {
    localValues.setValue(blockRulesValue, [...localValues.getValue(blockRulesValue), ...newBlockRules]);
  }

  const summary = { ...createEmptySummary(), addedBlockRuleCount: newBlockRules.length };
  let appliedStepCount = 0;
  let lastSlice: readonly ImportStep[] = [];
  try {
    await saveInSlices(records, steps, (slice) => {
      throwIfAborted(signal);
      replica.mergeUnsyncedRecords(slice.map(({ record }) => record));
      records.write(slice.flatMap(({ restoreChange }) => restoreChange ?? []));
      for (const step of slice) addStepToSummary(summary, step);
      appliedStepCount += slice.length;
      lastSlice = slice;
      onProgress?.(appliedStepCount / steps.length);
    });
    // Stores the block list of a file that has no new record.
    await records.flush();
    return { ...summary, status: 'complete', unsavedCount: 0, remainingCount: 0 };
  } catch (error) {
    const remainingCount = countEffects(steps.slice(appliedStepCount));
    if (error instanceof TransferAbortedError) {
      return { ...summary, status: 'aborted', unsavedCount: 0, remainingCount };
    }
    reportError(error, 'importData');
    return { ...summary, status: 'saveFailed', unsavedCount: countEffects(lastSlice), remainingCount };
  }
}
