import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BACK_WAVE = 'M0 30 C12 8 24 4 38 18 S62 34 76 16 S94 0 100 10 V61 H0 Z';
const FRONT_WAVE = 'M0 40 C14 58 28 56 44 40 S74 26 86 42 S97 54 100 55 V61 H0 Z';

interface WavesProps {
  height: number;
  frontColor: string;
  backColor: string;
  backOpacity?: number;
}

/** The water's surface, as wide as its parent. The caller fills the area below it with `frontColor`. */
export function Waves({ height, frontColor, backColor, backOpacity }: WavesProps): ReactElement {
  return (
    <View aria-hidden style={styles.waves}>
      <Svg width="100%" height={height} viewBox="0 0 100 60" preserveAspectRatio="none">
        <Path d={BACK_WAVE} fill={backColor} fillOpacity={backOpacity} />
        <Path d={FRONT_WAVE} fill={frontColor} />
      </Svg>
    </View>
  );
}

// The negative margin hides the seam that fractional pixels leave below the drawing.
const styles = StyleSheet.create({ waves: { marginBottom: -1 } });
