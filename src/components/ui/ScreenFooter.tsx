import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useToastBottomInset } from '@/hooks/layout/useToastBottomInset';
import { spacing } from '@/theme';

/** The primary action of a stacked screen, which stays above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastBottomInset(height, height - bottom);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
      >
        {children}
      </View>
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
