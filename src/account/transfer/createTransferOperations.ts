import { FunctionError } from '@/services/functions/FunctionsClient';
import type { Namespace } from '@/storage/openNamespace';
import { createSyncApi } from '@/sync/createSyncApi';
import { forEachSlice } from '@/utils/forEachSlice';

import type { AccountRuntime } from '../createAccountRuntime';
import { confirmEpoch } from '../epochTransitions';
import { applyImport } from './applyImport';
import { ImportError, type DataTransfer, type SyncFailure } from './DataTransfer';
import { addStepToSummary, createEmptySummary, listNewBlockRules, planImport } from './planImport';
import { isExportable, writeExportFile } from './writeExportFile';

export function createTransferOperations(runtime: AccountRuntime): DataTransfer {
  const { controller, enqueue, getContext, getProfile, switchProfile } = runtime;
  const { clock, functions, reportError } = runtime.services;

  async function loadNamespace(): Promise<Namespace> {
    const { namespace } = getProfile();
    await namespace.loadHistory();
    return namespace;
  }

  /** Must not be enqueued: a pass that finds a new epoch enqueues the switch and waits for it. */
  async function trySync(): Promise<SyncFailure | null> {
    await controller.syncNow();
    const { phase } = controller.syncStatus.getState();
    if (phase === 'signInRequired') return phase;
    return phase === 'offline' || phase === 'retrying' ? 'offline' : null;
  }

  /** Under a stale epoch, imported records would count as deleted at the next sync. */
  async function confirmCurrentEpoch(): Promise<void> {
    const profile = getProfile();
    if (!profile.user) return;
    try {
      const api = createSyncApi(functions, profile.user.uid);
      const confirmedProfile = await confirmEpoch(getContext(), profile, api);
      if (confirmedProfile !== profile) await switchProfile(confirmedProfile);
    } catch (error) {
      if (!(error instanceof FunctionError)) throw error;
      reportError(error, 'confirmEpoch');
      throw new ImportError(error.code === 'unauthenticated' ? 'signInRequired' : 'offline', error.message);
    }
  }

  return {
    async syncBeforeExport() {
      const syncFailure = await trySync();
      const { replica, syncState } = await loadNamespace();
      let unreadableRecordCount = 0;
      await forEachSlice(replica.listStoredRecords(), (slice) => {
        unreadableRecordCount += slice.length - slice.filter(isExportable).length;
      });
      if (syncFailure === null && unreadableRecordCount === 0) return null;
      return { syncFailure, lastSyncedAt: syncState.getState().lastSyncedAt, unreadableRecordCount };
    },

    exportData: (appendText, options = {}) =>
      enqueue(async () => writeExportFile(await loadNamespace(), clock.getNow(), appendText, options)),

    async previewImport(content, options = {}) {
      const syncFailure = await trySync();
      if (syncFailure) throw new ImportError(syncFailure, `Sync before the preview failed: ${syncFailure}`);
      const namespace = await loadNamespace();
      const steps = await planImport(namespace, content, { ...options, shouldRestore: true });
      const summary = createEmptySummary();
      await forEachSlice(steps, (slice) => slice.forEach((step) => addStepToSummary(summary, step)));
      return { ...summary, addedBlockRuleCount: listNewBlockRules(namespace, content).length };
    },

    importData: (content, options = {}) =>
      enqueue(async () => {
        await confirmCurrentEpoch();
        return applyImport(await loadNamespace(), content, options, reportError);
      }),
  };
}
