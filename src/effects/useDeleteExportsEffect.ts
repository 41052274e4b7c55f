import { useContext, useEffect } from 'react';

import { WorkspaceContext } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

/** An export cannot be deleted right after sharing, when the receiving app may still be reading it. */
export function useDeleteExportsEffect(): void {
  const { files, reportError } = useServices();
  const workspace = useContext(WorkspaceContext);
  useEffect(() => {
    // The next launch or account change tries again.
    files.deleteSharedFiles().catch((error: unknown) => reportError(error, 'deleteSharedFiles'));
  }, [files, reportError, workspace]);
}
