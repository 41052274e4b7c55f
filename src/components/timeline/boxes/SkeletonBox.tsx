import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { memoDeep } from '../memoDeep';
import type { FlowFrame, Frame } from '../slotFrame';
import { getBoxRadius } from './useSurfaceStyle';

/** Stands for a box outside the mounted range, so that a fling that outruns React shows no blank area. */
export const SkeletonBox = memoDeep(function SkeletonBox({
  frame,
}: {
  frame: Frame | FlowFrame;
}): ReactElement {
  const backgroundColor = useColors().divider;
  return (
    <View
      testID="skeleton-box"
      style={[frame, { backgroundColor, borderRadius: getBoxRadius(frame.height) }]}
    />
  );
});
