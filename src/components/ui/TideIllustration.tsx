import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TIDE_DRAWINGS, type Drawing, type DrawingName, type Paint } from './tideDrawings';

const BACK_WAVE_PATH = 'M0 90q25-12 50 0t50 0 50 0 50 0v42H0z';
const FRONT_WAVE_PATH = 'M-25 102q25-10 50 0t50 0 50 0 50 0 50 0v30H-25z';

/** An empty list has its own `drawing`. An error or a status has an `icon`, which rises like the sun. */
export type TideIllustrationProps = { drawing: DrawingName } | { icon: IconName; tone?: ToneName };

export function TideIllustration(props: TideIllustrationProps): ReactElement {
  const colors = useColors();
  const clipId = useId();
  const { tone, shapes }: Drawing =
    'drawing' in props ? TIDE_DRAWINGS[props.drawing] : { tone: props.tone ?? 'accent', shapes: [] };
  const { base, tint } = colors[tone];
  const paintColors: Record<Paint, string> = { base, soft: base, cutout: tint, sun: colors.sun };
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={182} height={120} viewBox="0 0 200 132">
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={12} width={176} height={132} rx={44} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={200} height={132} fill={tint} />
          <Path d={BACK_WAVE_PATH} fill={base} opacity={0.2} />
          {shapes.map(([paint, path, strokeWidth]) => (
            <Path
              key={path}
              d={path}
              fill={strokeWidth ? 'none' : paintColors[paint]}
              stroke={paintColors[paint]}
              strokeWidth={strokeWidth ?? 0}
              strokeLinecap="round"
              strokeLinejoin="round"
              opacity={paint === 'soft' ? 0.4 : 1}
            />
          ))}
          {/* The opaque layer hides the submerged part of the shapes. */}
          <Path d={FRONT_WAVE_PATH} fill={tint} />
          <Path d={FRONT_WAVE_PATH} fill={base} opacity={0.5} />
        </G>
      </Svg>
      {'icon' in props && (
        <View style={styles.badge}>
          <IconBadge name={props.icon} tone={tone} variant="solid" size={52} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  badge: { position: 'absolute', top: 20, left: 65 },
});
