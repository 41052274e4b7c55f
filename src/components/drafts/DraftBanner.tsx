import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

/** Marks the input of an editor as a draft. */
export function DraftBanner({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Banner
      icon="create-outline"
      tone="accent"
      message="Draft, not saved yet"
      action={{ label: 'Discard', onPress: onDiscard }}
    />
  );
}
