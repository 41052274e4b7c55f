import type { ReactElement } from 'react';

import { TimerAlertsOffBanner } from '@/components/reminders/TimerAlertsOffBanner';
import { Banner } from '@/components/ui';
import { getSessionTitle } from '@/domain/timers/formatting';
import { useRemoteSession } from '@/hooks/timers/useRemoteSession';

export function SetupNotices({ hasAlerts }: { hasAlerts: boolean }): ReactElement {
  const remoteSession = useRemoteSession();
  return (
    <>
      {remoteSession && (
        <Banner
          icon="phone-portrait-outline"
          message={`“${getSessionTitle(remoteSession)}” is in progress on another device.`}
        />
      )}
      {hasAlerts && <TimerAlertsOffBanner />}
    </>
  );
}
