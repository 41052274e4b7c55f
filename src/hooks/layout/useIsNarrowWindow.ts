import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
