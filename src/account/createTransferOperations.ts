import { isDeleted } from '@/contracts/syncRecord';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { saveInSlices } from '@/storage/records/saveInSlices';
import { createSyncApi } from '@/sync/createSyncApi';

import { ImportError, type AccountManager } from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { confirmEpoch } from './epochTransitions';
import { parseExportFile, serializeExportFile } from './exportFile';

type TransferOperations = Pick<AccountManager, 'exportData' | 'importData'>;

export function createTransferOperations(runtime: AccountRuntime): TransferOperations {
  const { enqueue, getContext, getProfile, switchProfile } = runtime;
  const { clock, functions, reportError } = runtime.services;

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

  async function importData(fileText: string): Promise<{ importedRecordCount: number }> {
    const records = parseExportFile(fileText);
    await confirmCurrentEpoch();
    const { namespace } = getProfile();
    await namespace.loadHistory();
    let importedRecordCount = 0;
    await saveInSlices(namespace.records, records, (slice) => {
      const changedRecords = namespace.replica.mergeUnsyncedRecords(slice);
      importedRecordCount += changedRecords.filter((record) => !isDeleted(record)).length;
    });
    return { importedRecordCount };
  }

  async function exportData(): Promise<string> {
    const { namespace } = getProfile();
    await namespace.loadHistory();
    return serializeExportFile(namespace.replica.listStoredRecords(), clock.getNow());
  }

  return {
    exportData: () => enqueue(exportData),
    importData: (fileText) => enqueue(() => importData(fileText)),
  };
}
