import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useNowValue } from '@/context/TimeContext';
import { EMPTY_SNAPSHOT } from '@/domain/widgets/widgetNotices';
import { dropPastEntries, getCurrentEntry, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { useWidgetSnapshot } from '@/hooks/device/useWidgetSnapshot';
import type { AppServices } from '@/services/AppServices';

/** A failure loses no data and the next change repeats the update, so the user is not interrupted. */
function publishSnapshot({ widgets, reportError }: AppServices, snapshot: WidgetSnapshot): void {
  widgets.updateSnapshot(snapshot).catch((error: unknown) => reportError(error, 'updateWidgetSnapshot'));
}

/**
 * Publishes when the data changes, and when another entry becomes current while the app is open. It needs the
 * history, with which the days after today load.
 */
export function useWidgetsEffect(): void {
  const services = useServices();
  const snapshot = useWidgetSnapshot(useEntitlement());
  const currentEntryStart = useNowValue((now) => getCurrentEntry(snapshot, now).start);

  useEffect(() => {
    publishSnapshot(services, dropPastEntries(snapshot, currentEntryStart));
  }, [services, snapshot, currentEntryStart]);
}

export function useClearWidgetsEffect(): void {
  const services = useServices();
  useEffect(() => publishSnapshot(services, EMPTY_SNAPSHOT), [services]);
}
