import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { DeletionError } from '@/account/AccountManager';
import { createAccountManager } from '@/account/createAccountManager';
import { ImportError, TransferAbortedError } from '@/account/transfer/DataTransfer';
import type { AppServices } from '@/services/AppServices';
import type { Connectivity } from '@/services/connectivity/Connectivity';
import type { ReportError } from '@/services/errorLog/ErrorLog';

import { AccountContext } from './AccountContext';
import { ServicesContext } from './ServicesContext';
import { TapHistoryProvider } from './TapHistoryContext';
import { ThemeProvider } from './ThemeContext';
import { TimeProvider } from './TimeContext';
import { createToastStore, ToastContext } from './ToastContext';

/** Reports each failure under the first element of its key, which must be a constant. */
function createQueryClient(reportError: ReportError): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error, { queryKey }) => reportError(error, String(queryKey[0])) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { options }) {
        if (error instanceof ImportError || error instanceof TransferAbortedError) return;
        const failure = error instanceof DeletionError ? error.cause : error;
        reportError(failure, String(options.mutationKey?.[0] ?? 'mutation'));
      },
    }),
    // React Query pauses mutations while offline by default; a user's action must succeed or fail at once.
    defaultOptions: { mutations: { networkMode: 'always' } },
  });
}

/** React Query's defaults listen to browser events, which a phone lacks. */
function useQueryManagers(connectivity: Connectivity): void {
  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.reportError));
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
              <ThemeProvider>
                <TapHistoryProvider>{children}</TapHistoryProvider>
              </ThemeProvider>
            </TimeProvider>
          </ToastContext>
        </AccountContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
