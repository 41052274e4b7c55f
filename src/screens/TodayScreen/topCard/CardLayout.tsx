import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, type ToneName } from '@/theme';

import { useCardColors } from './useCardColors';

export const CARD_CIRCLE_SIZE = 48;
/** Appended to a hex colour: 18% opacity. */
const BADGE_ALPHA = '2E';

interface CardLayoutProps {
  tone: ToneName;
  icon: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  status: string;
  title: string;
  detail?: string;
  onPress?: () => void;
  /** A separate button. Without it, a card that has `onPress` ends in an arrow. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

export function CardLayout(props: CardLayoutProps): ReactElement {
  const { tone, icon, leading, status, title, detail, onPress, action } = props;
  const colors = useCardColors(tone);
  const isNarrow = useIsNarrowWindow();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  const buttonStyle = [styles.circle, { backgroundColor: colors.accent }];
  const badge = !isNarrow && (
    <View style={[styles.circle, { backgroundColor: colors.accent + BADGE_ALPHA }]}>
      <Icon name={icon} size={24} color={colors.accent} />
    </View>
  );
  const content = (
    <>
      {leading ?? badge}
      <View style={styles.text}>
        <Typography variant="captionStrong" color={colors.accent} {...textProps} numberOfLines={2}>
          {status}
        </Typography>
        <Typography variant="heading" color={colors.text} adjustsFontSizeToFit={!action} {...textProps}>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" color={colors.text} {...textProps}>
            {detail}
          </Typography>
        )}
      </View>
      {onPress && !action && (
        <View style={buttonStyle}>
          <Icon name="arrow-forward" size={24} color={colors.onAccent} />
        </View>
      )}
    </>
  );
  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      {onPress ? (
        <PressableArea
          accessibilityLabel={action ? `${title}, ${status}` : title}
          accessibilityHint={action ? detail : [status, detail].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </PressableArea>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action && (
        <PressableArea accessibilityLabel={action.label} onPress={action.onPress} style={buttonStyle}>
          <Icon name={action.icon} size={24} color={colors.onAccent} />
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.lg,
  },
  content: {
    flex: 1,
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  circle: {
    width: CARD_CIRCLE_SIZE,
    height: CARD_CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
