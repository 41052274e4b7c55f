import { useWindowDimensions } from 'react-native';

const MIN_SCALED_HEIGHT = 600;

/** True when the window, at the current `fontScale`, has no height to spare for drawings and hints. */
export function useIsShortForText(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
