import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Welcome" />
    </Screen>
  );
}
