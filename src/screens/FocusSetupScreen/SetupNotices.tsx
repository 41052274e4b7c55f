import type { ReactElement } from 'react';

import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { Banner } from '@/components/ui';
import { getSessionTitle } from '@/domain/timers/formatting';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useRemoteSession } from '@/hooks/timers/useRemoteSession';

export function SetupNotices({ hasAlerts }: { hasAlerts: boolean }): ReactElement {
  const remoteSession = useRemoteSession();
  const { status } = useNotificationPermission();
  return (
    <>
      {remoteSession && (
        <Banner
          icon="phone-portrait-outline"
          message={`“${getSessionTitle(remoteSession)}” is in progress on another device.`}
        />
      )}
      {hasAlerts && status === 'denied' && (
        <NotificationsOffBanner message="Notifications are off, so you won’t hear when time is up" />
      )}
    </>
  );
}
