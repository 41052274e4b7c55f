import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createAccountManager } from '@/account/createAccountManager';
import type { AppServices } from '@/services/AppServices';

import { AccountContext } from './AccountContext';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';
import { TimeProvider } from './TimeContext';
import { createToastStore, ToastContext } from './ToastContext';
import { useQueryManagers } from './useQueryManagers';

/** React Query pauses mutations while offline by default; a user's action must succeed or fail at once. */
function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
}

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [accountManager] = useState(() => createAccountManager(services, queryClient));
  const [toastStore] = useState(createToastStore);

  useQueryManagers(services.connectivity);
  useEffect(() => {
    void accountManager.launch();
    return () => {
      accountManager.dispose();
      queryClient.clear();
    };
  }, [accountManager, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AccountContext value={accountManager}>
          <ToastContext value={toastStore}>
            <TimeProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </TimeProvider>
          </ToastContext>
        </AccountContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
