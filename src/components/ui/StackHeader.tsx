import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
  minimize: { icon: 'chevron-down', accessibilityLabel: 'Minimise' },
} as const;

interface StackHeaderProps {
  title: string;
  backButton?: keyof typeof BACK_BUTTONS;
  /** One trailing action. */
  children?: ReactNode;
}

export function StackHeader({ title, backButton = 'back', children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...BACK_BUTTONS[backButton]} onPress={() => navigation.goBack()} />
      <Typography
        variant="heading"
        role="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
