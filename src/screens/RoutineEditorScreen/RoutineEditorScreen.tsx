import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function RoutineEditorScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="RoutineEditor" />
    </Screen>
  );
}
