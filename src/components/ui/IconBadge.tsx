import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { radii, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  tone?: ToneName;
  variant?: 'solid' | 'tinted';
  size?: number;
}

export function IconBadge({
  name,
  tone = 'accent',
  variant = 'tinted',
  size = 36,
}: IconBadgeProps): ReactElement {
  const { base, tint, onBase } = useColors()[tone];
  const isSolid = variant === 'solid';
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: isSolid ? base : tint }]}>
      <Icon name={name} size={Math.round(size / 2)} color={isSolid ? onBase : base} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
