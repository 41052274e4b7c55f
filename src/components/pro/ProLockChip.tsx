import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';

export function ProLockChip(): ReactElement {
  return <Chip icon="lock-closed" label="Pro" />;
}
