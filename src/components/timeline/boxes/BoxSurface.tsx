import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import { radii, type ToneName } from '@/theme';

import { BOX_ROW_HEIGHT } from './BoxContent';
import { usePanelColor } from '../usePanelColor';

/** A striped band, in points from the top of the box. */
export interface Stripe {
  top: number;
  height: number;
}

/** What the schedule draws on a box. */
export interface BoxOverlays {
  stripes: readonly Stripe[];
  /** Points from the top of the box to the current time, while that time is inside it. */
  elapsedHeight: number | null;
}

interface BoxSurfaceProps extends Partial<BoxOverlays> {
  tone: ToneName;
  height: number;
  variant?: 'filled' | 'current' | 'missed' | 'event' | 'proposed' | 'dropTarget';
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
  elapsedHeight = null,
}: BoxSurfaceProps): ReactElement {
  const colors = useColors();
  const panelColor = usePanelColor();
  const missedColor = useIsDarkScheme() ? colors.surface : colors.surfaceSunken;
  const patternId = useId();
  const { base, tint } = colors[tone];
  const borderRadius = getBoxRadius(height);
  const { backgroundColor, outline } = {
    filled: { backgroundColor: tint, outline: null },
    current: { backgroundColor: tint, outline: styles.solidOutline },
    missed: { backgroundColor: missedColor, outline: null },
    event: { backgroundColor: panelColor, outline: styles.eventOutline },
    proposed: { backgroundColor: panelColor, outline: styles.dashedOutline },
    dropTarget: { backgroundColor: 'transparent', outline: styles.dashedOutline },
  }[variant];
  return (
    <View style={[StyleSheet.absoluteFill, styles.surface, { borderRadius, backgroundColor }]}>
      {elapsedHeight !== null && (
        <View style={[styles.elapsed, { height: elapsedHeight, backgroundColor: base }]} />
      )}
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
      {variant === 'event' && <View style={[styles.eventEdge, { backgroundColor: base }]} />}
      {outline && <View style={[StyleSheet.absoluteFill, outline, { borderRadius, borderColor: base }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', pointerEvents: 'none' },
  elapsed: { position: 'absolute', left: 0, right: 0, opacity: 0.14 },
  solidOutline: { borderWidth: 2 },
  eventOutline: { borderWidth: 1, opacity: 0.35 },
  eventEdge: { position: 'absolute', top: 0, bottom: 0, width: 4 },
  dashedOutline: { borderWidth: 1.5, borderStyle: 'dashed' },
});
