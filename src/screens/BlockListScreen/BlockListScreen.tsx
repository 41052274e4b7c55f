import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function BlockListScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="BlockList" />
    </Screen>
  );
}
