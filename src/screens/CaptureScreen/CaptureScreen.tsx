import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function CaptureScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Capture" />
    </Screen>
  );
}
