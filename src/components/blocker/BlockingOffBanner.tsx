import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui';

import { DisclosureSheet } from './DisclosureSheet';

export function BlockingOffBanner(): ReactElement {
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  return (
    <>
      <Banner
        icon="shield-outline"
        tone="danger"
        message="Blocking is off — turn on in Accessibility settings"
        action={{ label: 'Turn on', onPress: () => setIsDisclosureOpen(true) }}
      />
      {isDisclosureOpen && <DisclosureSheet onClose={() => setIsDisclosureOpen(false)} />}
    </>
  );
}
