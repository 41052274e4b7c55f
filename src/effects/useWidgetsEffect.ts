import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useNow } from '@/context/TimeContext';
import { EMPTY_SNAPSHOT } from '@/domain/widgets/widgetNotices';
import { dropPastEntries, getCurrentEntry, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useWidgetSnapshot } from '@/hooks/device/useWidgetSnapshot';
import type { Widgets } from '@/services/widgets/Widgets';

/** A failure loses no data and the next change repeats the update, so the user is not interrupted. */
function publishSnapshot(widgets: Widgets, snapshot: WidgetSnapshot): void {
  widgets.updateSnapshot(snapshot).catch((error: unknown) => console.warn('updateSnapshot failed', error));
}

/** Publishes when the data changes, and when another entry becomes current while the app is open. */
export function useWidgetsEffect(): void {
  const { widgets } = useServices();
  const snapshot = useWidgetSnapshot(useEntitlement());
  const currentEntryStart = getCurrentEntry(snapshot, useNow()).start;
  // The days after today load with the history.
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    if (isHistoryLoaded) publishSnapshot(widgets, dropPastEntries(snapshot, currentEntryStart));
  }, [widgets, snapshot, currentEntryStart, isHistoryLoaded]);
}

export function useClearWidgetsEffect(): void {
  const { widgets } = useServices();
  useEffect(() => publishSnapshot(widgets, EMPTY_SNAPSHOT), [widgets]);
}
