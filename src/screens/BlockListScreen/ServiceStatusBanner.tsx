import type { ReactElement } from 'react';

import { BlockingInactiveBanner } from '@/components/blocker/BlockingInactiveBanner';
import { Banner } from '@/components/ui';
import { useBlockerServiceStatus, useOpenAccessibilitySettings } from '@/hooks/device/useBlocking';

export function ServiceStatusBanner(): ReactElement {
  const serviceStatus = useBlockerServiceStatus();
  const openSettings = useOpenAccessibilitySettings();
  if (serviceStatus === undefined) {
    return <Banner icon="shield-outline" message="Checking Accessibility…" />;
  }
  if (serviceStatus !== 'running') return <BlockingInactiveBanner status={serviceStatus} />;
  return (
    <Banner
      icon="shield-checkmark"
      message="Accessibility is on, so blocking is ready"
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}
