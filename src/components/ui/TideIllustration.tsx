import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

/** An icon that rises like the sun over the tide. */
export function TideIllustration({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: ToneName;
}): ReactElement {
  const colors = useColors();
  const { base, tint } = colors[tone];
  const clipId = useId();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={168} height={120} viewBox="0 0 168 120">
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={20} y={4} width={128} height={112} rx={40} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={168} height={120} fill={tint} />
          <Circle cx={84} cy={52} r={38} fill={base} opacity={0.12} />
          <Path d="M0 86q21-12 42 0t42 0 42 0 42 0v40H0z" fill={base} opacity={0.22} />
          <Path d="M-21 99q21-12 42 0t42 0 42 0 42 0 42 0v30H-21z" fill={base} opacity={0.38} />
        </G>
        <Circle cx={8} cy={40} r={4} fill={colors.priority.base} opacity={0.5} />
        <Circle cx={160} cy={22} r={5} fill={colors.progress} opacity={0.5} />
        <Circle cx={158} cy={84} r={3} fill={colors.routine.base} opacity={0.5} />
      </Svg>
      <View style={styles.badge}>
        <IconBadge name={icon} tone={tone} variant="solid" size={52} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  badge: { position: 'absolute', top: 26, left: 58 },
});
