import { useWindowDimensions, type TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE, textStyles } from '@/theme';

/** Aligns the first line of a step's input with its 44 pt neighbours. */
export function useStepInputStyle(): TextStyle {
  const { fontScale } = useWindowDimensions();
  const { lineHeight } = textStyles.body;
  const padding = Math.max(0, (MIN_TOUCH_SIZE - lineHeight * fontScale) / 2);
  return {
    lineHeight,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: padding,
    paddingBottom: padding,
    paddingHorizontal: 0,
  };
}
