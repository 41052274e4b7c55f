import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function ReflectionsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Reflections" />
    </Screen>
  );
}
