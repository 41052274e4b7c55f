import { useMutation } from '@tanstack/react-query';

import { ImportError, type ImportErrorCode } from '@/account/AccountManager';
import { useAccountManager } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import { MAX_IMPORT_LENGTH } from '@/contracts/limits';
import { formatCount } from '@/domain/text/formatCount';

const IMPORT_ERROR_MESSAGES: Record<ImportErrorCode, string> = {
  notTideboxFile: 'That file isn’t a Tidebox export. Nothing was changed.',
  damaged: 'That export is damaged or incomplete. Nothing was changed.',
  newerVersion: 'That export is from a newer Tidebox. Update the app first. Nothing was changed.',
  tooLarge: 'That file is too large to import. Nothing was changed.',
  signInRequired: 'Sign in again to import into your account. Nothing was changed.',
  offline: 'Importing into an account needs a connection. Nothing was changed.',
};

interface DataTransfer {
  exportData: () => void;
  importData: () => void;
  isExporting: boolean;
  isImporting: boolean;
  importError: string | undefined;
}

function getImportErrorMessage(error: Error): string {
  return error instanceof ImportError
    ? IMPORT_ERROR_MESSAGES[error.code]
    : 'Couldn’t import that file. Please try again.';
}

export function useDataTransfer(): DataTransfer {
  const accountManager = useAccountManager();
  const { files } = useServices();
  const showToast = useShowToast();
  const today = useToday();

  const exportMutation = useMutation({
    mutationFn: async () =>
      files.shareJsonFile({ name: `tidebox-${today}.json`, text: await accountManager.exportData() }),
    onError: () => showToast({ message: 'Couldn’t create the export. Please try again.' }),
  });
  const importMutation = useMutation({
    mutationFn: async () => {
      const file = await files.pickFile();
      if (file === null) return;
      // Reading a picked video, for example, would exhaust the memory.
      if (file.sizeBytes > MAX_IMPORT_LENGTH)
        throw new ImportError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds ${MAX_IMPORT_LENGTH}`);
      const { importedRecordCount } = await accountManager.importData(await file.readText());
      showToast({
        message:
          importedRecordCount === 0
            ? 'Everything in that file is already here.'
            : `Imported ${formatCount(importedRecordCount, 'item')}.`,
      });
    },
  });

  return {
    exportData: () => exportMutation.mutate(),
    importData: () => importMutation.mutate(),
    isExporting: exportMutation.isPending,
    isImporting: importMutation.isPending,
    importError: importMutation.error ? getImportErrorMessage(importMutation.error) : undefined,
  };
}
