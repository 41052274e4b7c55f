import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function FocusSetupScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="FocusSetup" />
    </Screen>
  );
}
