import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function RoutineRunnerScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="RoutineRunner" />
    </Screen>
  );
}
