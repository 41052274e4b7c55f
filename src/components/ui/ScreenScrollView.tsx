import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { TabBarFade } from './TabBarFade';

/** Leaves room for a ScreenFooter and a toast between the focused input and the keyboard. */
const KEYBOARD_OFFSET = 76 + TOAST_CLEARANCE;

/** Scrolling content with the gutter, kept clear of the keyboard, the tab bar and the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (isInTab ? tabBarInset : bottom) + TOAST_CLEARANCE;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        {...scrollProps}
        contentContainerStyle={[styles.content, contentContainerStyle, { paddingBottom }]}
      />
      {isInTab && <TabBarFade />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
