import { useContext, useEffect, type ReactElement } from 'react';

import { WorkspaceContext } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';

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

// An effect that follows the tasks has a component of its own, so that a write renders only the effects it concerns.
function NotificationsEffect(): null {
  useNotificationsEffect();
  return null;
}

function WidgetsEffect(): null {
  useWidgetsEffect();
  return null;
}

function InsightsEffect(): null {
  useInsightsEffect();
  return null;
}

/** These need the whole history, so they are mounted only once it has loaded. */
function HistoryEffects(): ReactElement {
  useOccurrencesEffect();
  useTimerEffect();
  useRecordCleanupEffect();
  const isPro = useIsPro();
  return (
    <>
      <WidgetsEffect />
      {isPro && <InsightsEffect />}
    </>
  );
}

/** Keeps the device equal to the stored state. It is mounted once navigation is ready. */
export function WorkspaceEffects(): ReactElement {
  useStorageFailureEffect();
  useNotificationResponseEffect();
  useBlockerEffect();
  useIncomingShareEffect();
  useDeleteExportsEffect();
  useDataDeletedEffect();
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <>
      {isHistoryLoaded && <HistoryEffects />}
      <NotificationsEffect />
    </>
  );
}

/** Removes what the last account left outside the app. */
export function SignedOutEffects(): null {
  useClearNotificationsEffect();
  useClearBlockerEffect();
  useClearWidgetsEffect();
  useDeleteExportsEffect();
  return null;
}
