import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';

import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Renders nothing until the permission is refused, because starting a timer asks for it. */
export function TimerAlertsOffBanner(): ReactElement | null {
  const { status } = useNotificationPermission();
  if (status !== 'denied') return null;
  return <NotificationsOffBanner message="You won’t hear when time is up" actionLabel="Allow" />;
}
