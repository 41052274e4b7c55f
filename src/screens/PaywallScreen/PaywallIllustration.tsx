import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import { spacing, type ToneName } from '@/theme';

const BOXES: readonly { tone: ToneName; x: number; y: number; width: number; rotation: number }[] = [
  { tone: 'routine', x: 30, y: 13, width: 132, rotation: -5 },
  { tone: 'event', x: 72, y: 79, width: 136, rotation: -2 },
  { tone: 'accent', x: 48, y: 42, width: 160, rotation: 2 },
];
const BOX_HEIGHT = 36;
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10z';

/** Three timeboxes that fall into position. */
export function PaywallIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={248} height={116} viewBox="0 0 248 116">
        {BOXES.map(({ tone, x, y, width, rotation }) => {
          const isSolid = tone === 'accent';
          const { base, tint, onBase } = colors[tone];
          const detailColor = isSolid ? onBase : base;
          return (
            <G key={tone} transform={`translate(${x} ${y}) rotate(${rotation})`}>
              <Rect width={width} height={BOX_HEIGHT} rx={13} fill={isSolid ? base : tint} />
              <Rect x={9} y={9} width={18} height={18} rx={9} fill={detailColor} />
              <Path
                d="M14 18.2l3 3 5-6"
                fill="none"
                stroke={isSolid ? base : tint}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Rect x={35} y={11} width={width * 0.5} height={6} rx={3} fill={detailColor} opacity={0.8} />
              <Rect x={35} y={21} width={width * 0.3} height={4} rx={2} fill={detailColor} opacity={0.4} />
            </G>
          );
        })}
        <Path d={SPARKLE_PATH} transform="translate(206 18) scale(1.3)" fill={colors.priority.base} />
        <Path d={SPARKLE_PATH} transform="translate(230 42) scale(0.7)" fill={colors.progress} />
        <Path d={SPARKLE_PATH} transform="translate(34 94) scale(0.9)" fill={colors.progress} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { alignSelf: 'center', marginBottom: -spacing.md } });
