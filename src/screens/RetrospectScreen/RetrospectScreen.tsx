import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function RetrospectScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Retrospect" />
    </Screen>
  );
}
