import { spacing } from '@/theme';

import { useIsNarrowWindow } from './useIsNarrowWindow';

/** The gutter of a screen with a card that holds a row of seven touch targets, which needs a narrow phone's width. */
export function useWeekRowGutter(): number {
  return useIsNarrowWindow() ? spacing.xs : spacing.gutter;
}
