import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

export const TAB_BAR_HEIGHT = 68;

/** The gap under the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + spacing.md;
}
