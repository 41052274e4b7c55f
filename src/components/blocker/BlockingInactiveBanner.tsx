import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { BlockerServiceStatus } from '@/services/blocker/Blocker';

import { DisclosureSheet } from './DisclosureSheet';
import { RestartServiceSheet } from './RestartServiceSheet';

type InactiveStatus = Exclude<BlockerServiceStatus, 'running'>;

const BANNER_TEXT = {
  disabled: { message: 'Blocking is off — turn on in Accessibility settings', label: 'Turn on' },
  stopped: { message: 'Blocking is on but not running, so apps aren’t blocked', label: 'Fix' },
};

export function BlockingInactiveBanner({ status }: { status: InactiveStatus }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { message, label } = BANNER_TEXT[status];
  const HelpSheet = status === 'disabled' ? DisclosureSheet : RestartServiceSheet;
  return (
    <>
      <Banner
        icon="shield-outline"
        tone="danger"
        message={message}
        action={{ label, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <HelpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
