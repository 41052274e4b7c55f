import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';

interface NotificationsOffBannerProps {
  message?: string;
  actionLabel?: string;
}

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner({
  message = 'Notifications are off',
  actionLabel = 'Open settings',
}: NotificationsOffBannerProps): ReactElement | null {
  const { openSystemSettings } = useServices();
  const { status } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      tone="danger"
      message={message}
      action={{ label: actionLabel, onPress: () => void openSystemSettings() }}
    />
  );
}
