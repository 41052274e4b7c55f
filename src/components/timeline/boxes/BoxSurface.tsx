import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import { radii, type ToneName } from '@/theme';

import { BOX_ROW_HEIGHT } from './BoxContent';
import { usePanelColor } from '../usePanelColor';

/** A striped band, in points from the top of the box. */
export interface Stripe {
  top: number;
  width: number;
  height: number;
}

/** What the schedule draws on a box. */
export interface BoxOverlays {
  stripes: readonly Stripe[];
  /** True while the current time is inside the box. */
  isCurrent: boolean;
}

interface BoxSurfaceProps {
  stripes?: readonly Stripe[];
  tone: ToneName;
  height: number;
  variant?: 'filled' | 'current' | 'missed' | 'event' | 'proposed' | 'dropTarget';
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
  const panelColor = usePanelColor();
  const missedColor = useIsDarkScheme() ? colors.surface : colors.surfaceSunken;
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
      {variant === 'event' && <View style={[styles.eventEdge, { backgroundColor: base }]} />}
      {outline && <View style={[StyleSheet.absoluteFill, outline, { borderRadius, borderColor: base }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', pointerEvents: 'none' },
  stripe: { position: 'absolute' },
  solidOutline: { borderWidth: 2 },
  eventOutline: { borderWidth: 1, opacity: 0.35 },
  eventEdge: { position: 'absolute', top: 0, bottom: 0, width: 4 },
  dashedOutline: { borderWidth: 1.5, borderStyle: 'dashed' },
});
