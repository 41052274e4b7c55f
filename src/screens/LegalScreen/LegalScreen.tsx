import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function LegalScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Legal" />
    </Screen>
  );
}
