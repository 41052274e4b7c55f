import type { ReactElement } from 'react';

import { BlockingOffBanner } from '@/components/blocker/BlockingOffBanner';
import { Banner } from '@/components/ui';
import { useIsBlockerServiceEnabled, useOpenAccessibilitySettings } from '@/hooks/device/useBlocking';

export function ServiceStatusBanner(): ReactElement {
  const isServiceEnabled = useIsBlockerServiceEnabled();
  const openSettings = useOpenAccessibilitySettings();
  if (isServiceEnabled === undefined) {
    return <Banner icon="shield-outline" message="Checking Accessibility…" />;
  }
  if (!isServiceEnabled) return <BlockingOffBanner />;
  return (
    <Banner
      icon="shield-checkmark"
      message="Accessibility is on, so blocking is ready"
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}
