import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { radii, spacing } from '@/theme';

interface HighlightCardProps {
  icon: IconName;
  label: string;
  title?: string;
  titleVariant?: 'title' | 'display';
  message: string;
  children?: ReactNode;
}

export function HighlightCard({
  icon,
  label,
  title,
  titleVariant = 'title',
  message,
  children,
}: HighlightCardProps): ReactElement {
  const { gradient, text } = useColors().highlight;
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View aria-hidden style={styles.waves}>
        <Svg width="100%" height="100%" viewBox="0 0 360 64" preserveAspectRatio="none">
          <Path d="M0 44q60-18 120-4t120-14 120-18v56H0z" fill={text} opacity={0.05} />
          <Path d="M0 56q70 6 140-4t120-6 100-12v30H0z" fill={text} opacity={0.06} />
        </Svg>
      </View>
      <View style={styles.labelRow}>
        <Icon name={icon} size={16} color={text} />
        <Typography variant="captionStrong" color={text} style={styles.label}>
          {label}
        </Typography>
      </View>
      {title !== undefined && (
        <Typography variant={titleVariant} role="heading" color={text}>
          {title}
        </Typography>
      )}
      <Typography variant="callout" color={text} aria-live="polite">
        {message}
      </Typography>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.gutter, borderRadius: radii.lg, overflow: 'hidden' },
  waves: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 64, pointerEvents: 'none' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
