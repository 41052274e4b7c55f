import { useContext, useEffect } from 'react';

import { WorkspaceContext } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

import { useBlockerEffect, useClearBlockerEffect } from './useBlockerEffect';
import { useDataDeletedEffect } from './useDataDeletedEffect';
import { useIncomingShareEffect } from './useIncomingShareEffect';
import { useInsightsEffect } from './useInsightsEffect';
import { useNotificationResponseEffect } from './useNotificationResponseEffect';
import { useClearNotificationsEffect, useNotificationsEffect } from './useNotificationsEffect';
import { useOccurrencesEffect } from './useOccurrencesEffect';
import { useRecordCleanupEffect } from './useRecordCleanupEffect';
import { useStorageFailureEffect } from './useStorageFailureEffect';
import { useTimerEffect } from './useTimerEffect';
import { useClearWidgetsEffect, useWidgetsEffect } from './useWidgetsEffect';

/** An export cannot be deleted right after sharing, when the receiving app may still be reading it. */
function useDeleteExportsEffect(): void {
  const { files, reportError } = useServices();
  const workspace = useContext(WorkspaceContext);
  useEffect(() => {
    // The next launch or account change tries again.
    files.deleteSharedFiles().catch((error: unknown) => reportError(error, 'deleteSharedFiles'));
  }, [files, reportError, workspace]);
}

/** Keeps the device equal to the stored state. It is mounted once navigation is ready. */
export function WorkspaceEffects(): null {
  useStorageFailureEffect();
  useOccurrencesEffect();
  useTimerEffect();
  useNotificationsEffect();
  useNotificationResponseEffect();
  useBlockerEffect();
  useWidgetsEffect();
  useInsightsEffect();
  useIncomingShareEffect();
  useDeleteExportsEffect();
  useDataDeletedEffect();
  useRecordCleanupEffect();
  return null;
}

/** Removes what the last account left outside the app. */
export function SignedOutEffects(): null {
  useClearNotificationsEffect();
  useClearBlockerEffect();
  useClearWidgetsEffect();
  useDeleteExportsEffect();
  return null;
}
