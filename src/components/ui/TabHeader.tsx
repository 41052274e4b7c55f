import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Actions, shown before the Settings button. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Typography variant="caption" tone="secondary" {...textProps}>
          {subtitle}
        </Typography>
        <Typography variant="display" role="heading" adjustsFontSizeToFit {...textProps}>
          {title}
        </Typography>
      </View>
      {children}
      <IconButton
        icon="settings-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
});
