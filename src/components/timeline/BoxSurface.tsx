import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import { radii, type ToneName } from '@/theme';

import { BOX_ROW_HEIGHT } from './BoxContent';
import { useSheetColor } from './useTimelineMetrics';

/** A striped band, in points from the top of the box. */
export interface Stripe {
  top: number;
  height: number;
}

interface BoxSurfaceProps {
  tone: ToneName;
  height: number;
  variant?: 'filled' | 'current' | 'missed' | 'proposed' | 'dropTarget';
  stripes?: readonly Stripe[];
}

const STRIPE_PERIOD = 9;

export function getBoxRadius(height: number): number {
  return height < BOX_ROW_HEIGHT ? radii.sm - 4 : radii.md;
}

/** The background of any box. It fills its parent. */
export function BoxSurface({
  tone,
  height,
  variant = 'filled',
  stripes = [],
}: BoxSurfaceProps): ReactElement {
  const colors = useColors();
  const sheetColor = useSheetColor();
  const patternId = useId();
  const { base, tint } = colors[tone];
  const borderRadius = getBoxRadius(height);
  const { backgroundColor, outline } = {
    filled: { backgroundColor: tint, outline: null },
    current: { backgroundColor: tint, outline: styles.solidOutline },
    missed: { backgroundColor: colors.divider, outline: null },
    proposed: { backgroundColor: sheetColor, outline: styles.dashedOutline },
    dropTarget: { backgroundColor: 'transparent', outline: styles.dashedOutline },
  }[variant];
  return (
    <View style={[StyleSheet.absoluteFill, styles.surface, { borderRadius, backgroundColor }]}>
      {stripes.length > 0 && (
        <Svg testID="overlap-stripes" width="100%" height={height}>
          <Defs>
            <Pattern
              id={patternId}
              width={STRIPE_PERIOD}
              height={STRIPE_PERIOD}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(45)"
            >
              <Rect width={STRIPE_PERIOD / 3} height={STRIPE_PERIOD} fill={base} opacity={0.16} />
            </Pattern>
          </Defs>
          {stripes.map((stripe) => (
            <Rect
              key={stripe.top}
              y={stripe.top}
              width="100%"
              height={stripe.height}
              fill={`url(#${patternId})`}
            />
          ))}
        </Svg>
      )}
      {outline && <View style={[StyleSheet.absoluteFill, outline, { borderRadius, borderColor: base }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', pointerEvents: 'none' },
  solidOutline: { borderWidth: 2 },
  dashedOutline: { borderWidth: 1.5, borderStyle: 'dashed' },
});
