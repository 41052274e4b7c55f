import { useBlockerEffect } from './useBlockerEffect';
import { useDataDeletedEffect } from './useDataDeletedEffect';
import { useDeleteExportsEffect } from './useDeleteExportsEffect';
import { useIncomingShareEffect } from './useIncomingShareEffect';
import { useInsightsEffect } from './useInsightsEffect';
import { useNotificationsEffect } from './useNotificationsEffect';
import { useStorageFailureEffect } from './useStorageFailureEffect';
import { useTimerEffect } from './useTimerEffect';
import { useWidgetsEffect } from './useWidgetsEffect';

/** Keeps the device equal to the stored state. It is mounted once navigation is ready. */
export function WorkspaceEffects(): null {
  useStorageFailureEffect();
  useTimerEffect();
  useNotificationsEffect();
  useBlockerEffect();
  useWidgetsEffect();
  useInsightsEffect();
  useIncomingShareEffect();
  useDeleteExportsEffect();
  useDataDeletedEffect();
  return null;
}
