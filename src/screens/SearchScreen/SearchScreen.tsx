import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Search" />
    </Screen>
  );
}
