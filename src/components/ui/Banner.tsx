import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

/** Banners sit above the timeline and the task list, and must leave room for them. */
const FONT_SCALE_LIMIT = 1.5;

interface BannerProps {
  icon: IconName;
  message: string;
  /** Without it the banner is neutral, for the gradient. */
  tone?: ToneName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone, action }: BannerProps): ReactElement {
  const colors = useColors();
  const style = [styles.banner, { backgroundColor: tone ? colors[tone].tint : colors.surfaceTranslucent }];
  const content = (
    <>
      <Icon name={icon} size={18} tone={tone ?? 'secondary'} />
      <Typography
        variant={tone ? 'captionStrong' : 'caption'}
        tone={tone ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        style={styles.message}
      >
        {message}
      </Typography>
    </>
  );
  if (!action) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableArea accessibilityLabel={`${message}. ${action.label}`} onPress={action.onPress} style={style}>
      {content}
      <Typography variant="captionStrong" tone={tone ?? 'accent'} maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
        {action.label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
