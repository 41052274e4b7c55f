import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { spacing } from '@/theme';

import { ToastStrip } from './ToastStrip';

/** The primary action of a stacked screen, which stays above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <ToastStrip />
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
