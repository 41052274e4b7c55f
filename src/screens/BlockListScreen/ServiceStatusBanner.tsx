import type { ReactElement } from 'react';

import { BlockingInactiveBanner } from '@/components/blocker/BlockingInactiveBanner';
import { Banner } from '@/components/ui';
import {
  useBlockerServiceStatus,
  useIsBlockingEnabled,
  useOpenAccessibilitySettings,
} from '@/hooks/device/useBlocking';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';

export function ServiceStatusBanner(): ReactElement {
  const serviceStatus = useBlockerServiceStatus();
  const openSettings = useOpenAccessibilitySettings();
  const isBlockingEnabled = useIsBlockingEnabled();
  const [rules] = useLocalValue(blockRulesValue);
  const [, setIsSwitchOn] = useLocalValue(blockingSwitchValue);
  if (serviceStatus === undefined) {
    return <Banner icon="shield-outline" message="Checking Accessibility…" />;
  }
  if (serviceStatus !== 'running') return <BlockingInactiveBanner status={serviceStatus} />;
  if (rules.length > 0 && !isBlockingEnabled) {
    return (
      <Banner
        icon="shield-outline"
        tone="event"
        message="Blocking is switched off for your sessions"
        action={{ label: 'Switch on', onPress: () => setIsSwitchOn(true) }}
      />
    );
  }
  return (
    <Banner
      icon="shield-checkmark"
      message={
        rules.length === 0
          ? 'Accessibility is on. Choose the apps to block'
          : 'Each session you start blocks these apps'
      }
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}
