import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { Workspace } from '@/account/AccountManager';
import { SheetHost } from '@/components/ui';
import { WorkspaceContext } from '@/context/AccountContext';
import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import { SignedOutEffects, WorkspaceEffects } from '@/effects/AppEffects';
import { ToastDismissalEffect } from '@/effects/ToastDismissalEffect';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function useNavigationTheme(): ReactNavigation.Theme {
  const { background } = useColors();
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

export function SignedOutNavigation(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <SheetHost>
        <SignedOutNavigator />
      </SheetHost>
      <SignedOutEffects />
    </NavigationContainer>
  );
}

/** Stays mounted when `workspace` is replaced, so that a guest who signs in returns to the same screen. */
export function WorkspaceNavigation({ workspace }: { workspace: Workspace }): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer theme={useNavigationTheme()} linking={linking} onReady={() => setIsReady(true)}>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
        {isReady && <WorkspaceEffects />}
        {isReady && <ToastDismissalEffect />}
      </NavigationContainer>
    </WorkspaceContext>
  );
}
