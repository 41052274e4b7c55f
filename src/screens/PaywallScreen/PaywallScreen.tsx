import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Paywall" />
    </Screen>
  );
}
