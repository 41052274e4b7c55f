import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

const FRONT_WAVE = 'M0 3 Q12.5 -1 25 3 T50 3 T75 3 T100 3 V110 H0 Z';
const BACK_WAVE = 'M-14 0 Q2 4 18 0 T50 0 T82 0 T114 0 V110 H-14 Z';

interface TideFillProps {
  /** The water level, from 0 to 1. */
  fraction: number;
  size: number;
  color: string;
}

/** A decorative disc of water, centred in its parent. */
export function TideFill({ fraction, size, color }: TideFillProps): ReactElement {
  const clipId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={50} cy={50} r={50} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <G transform={`translate(0 ${100 * (1 - fraction)})`} fill={color} fillOpacity={0.08}>
            <Path d={BACK_WAVE} />
            <Path d={FRONT_WAVE} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute' } });
