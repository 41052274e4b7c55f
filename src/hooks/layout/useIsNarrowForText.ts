import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 300;

/** True when large text leaves a line less room than the smallest phone has at a `fontScale` of 1. */
export function useIsNarrowForText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
