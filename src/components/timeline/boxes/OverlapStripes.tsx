import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';

import { memoDeep } from '../memoDeep';
import { getBoxRadius } from './useSurfaceStyle';

/** A striped band, in points from the top of the box. */
export interface Stripe {
  top: number;
  width: number;
  height: number;
}

interface OverlapStripesProps {
  stripes: readonly Stripe[];
  tone: ToneName;
  boxHeight: number;
}

/** The horizontal distance between two diagonal lines. */
const LINE_SPACING = 13;
const LINE_WIDTH = 3;

/** Each line overshoots the band, so that its ends are clipped. */
function getStripePath({ width, height }: Stripe): string {
  const span = height + 2 * LINE_WIDTH;
  const lineCount = Math.ceil((width + span) / LINE_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M${index * LINE_SPACING} ${-LINE_WIDTH}l${-span} ${span}`,
  ).join('');
}

/** Marks the parts of a box that overlap another one. It fills its parent. */
export const OverlapStripes = memoDeep(function OverlapStripes({
  stripes,
  tone,
  boxHeight,
}: OverlapStripesProps): ReactElement {
  const { base } = useColors()[tone];
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: getBoxRadius(boxHeight) }]}>
      {stripes.map((stripe) => (
        <Svg
          key={stripe.top}
          testID="overlap-stripes"
          width={stripe.width}
          height={stripe.height}
          style={[styles.stripe, { top: stripe.top }]}
        >
          <Path d={getStripePath(stripe)} stroke={base} strokeWidth={LINE_WIDTH} strokeOpacity={0.16} />
        </Svg>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  stripe: { position: 'absolute' },
});
