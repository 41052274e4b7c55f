import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SignIn" />
    </Screen>
  );
}
