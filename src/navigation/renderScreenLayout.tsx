import type { ReactElement } from 'react';

import { ScreenActivityProvider } from '@/context/ScreenActivityContext';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenActivityProvider>{children}</ScreenActivityProvider>;
}
