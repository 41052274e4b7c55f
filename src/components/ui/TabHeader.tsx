import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Puts the subtitle after the title, in a lower header. */
  isInline?: boolean;
  /** Makes the title a button that opens a day picker. */
  onPressTitle?: () => void;
  /** Actions, shown before the Settings button. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  isInline,
  onPressTitle,
  children,
}: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const subtitleText = subtitle !== undefined && (
    <Typography variant="caption" tone="secondary" style={isInline && styles.inlineSubtitle} {...TEXT_PROPS}>
      {subtitle}
    </Typography>
  );
  const text = (
    <>
      {!isInline && subtitleText}
      <View style={styles.titleRow}>
        <Typography
          variant="display"
          role="heading"
          adjustsFontSizeToFit
          style={styles.title}
          numberOfLines={1}
          maxFontSizeMultiplier={isNarrow ? 1 : COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </Typography>
        {isInline && subtitleText}
        {onPressTitle && <Icon name="chevron-down" size={isInline ? 14 : 18} tone="secondary" />}
      </View>
    </>
  );
  return (
    <View style={[styles.header, isInline && styles.inlineHeader]}>
      {onPressTitle ? (
        <PressableArea
          accessibilityLabel="Choose a day"
          accessibilityHint={subtitle}
          onPress={onPressTitle}
          style={styles.text}
        >
          {text}
        </PressableArea>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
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
  inlineHeader: { gap: spacing.xs + 2, paddingBottom: spacing.xs },
  inlineSubtitle: { flexShrink: 100, paddingLeft: spacing.xs },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
