import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { spacing } from '@/theme';

import { TabBarFade } from './TabBarFade';

/** Leaves room for a ScreenFooter between the focused input and the keyboard. */
const KEYBOARD_OFFSET = 96;

/** Scrolling content with the gutter, kept clear of the keyboard, the tab bar and the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = isInTab ? tabBarInset : bottom + spacing.gutter;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        {...scrollProps}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      />
      {isInTab && <TabBarFade />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
