import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAccountManager, useAccountState } from '@/context/AccountContext';
import { AppProviders } from '@/context/AppProviders';
import { useServices } from '@/context/ServicesContext';
import { useIsDarkScheme } from '@/context/ThemeContext';
import { useAccountDeletionEffect } from '@/effects/useAccountDeletionEffect';
import { usePreloadPermissions } from '@/hooks/device/usePermission';
import { SignedOutNavigation, WorkspaceNavigation } from '@/navigation/AppNavigation';
import { RecoveryScreen } from '@/screens/RecoveryScreen/RecoveryScreen';
import type { AppServices } from '@/services/AppServices';
import { fontAssets } from '@/theme/fontAssets';

function AppContent(): ReactElement | null {
  const { reportError } = useServices();
  const accountManager = useAccountManager();
  const account = useAccountState();
  const isDarkScheme = useIsDarkScheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = account.status === 'loading' || (!areFontsLoaded && fontError === null);

  usePreloadPermissions();
  useAccountDeletionEffect();
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  useEffect(() => {
    if (fontError) reportError(fontError, 'loadFonts');
  }, [fontError, reportError]);

  if (isLoading) return null;
  return (
    <ErrorBoundary
      onError={(error) => reportError(error, 'render')}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen reason="crashed" onRetry={() => resetErrorBoundary()} />
      )}
    >
      <StatusBar style={isDarkScheme ? 'light' : 'dark'} />
      {account.status === 'loadFailed' && (
        <RecoveryScreen reason={account.reason} onRetry={() => void accountManager.launch()} />
      )}
      {account.status === 'signedOut' && <SignedOutNavigation />}
      {account.status === 'ready' && <WorkspaceNavigation workspace={account.workspace} />}
    </ErrorBoundary>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppProviders services={services}>
            <AppContent />
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
