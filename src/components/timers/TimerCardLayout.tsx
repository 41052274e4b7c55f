import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, PressableArea, Typography } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing, type ToneName } from '@/theme';

export const CARD_RING_SIZE = 58;

interface TimerCardLayoutProps {
  leading: ReactNode;
  status: string;
  title: string;
  detail?: string;
  tone: ToneName;
  onPress?: () => void;
  /** One trailing action. */
  children?: ReactNode;
}

export function TimerCardLayout({
  leading,
  status,
  title,
  detail,
  tone,
  onPress,
  children,
}: TimerCardLayoutProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="captionStrong" tone={tone} {...textProps}>
          {status}
        </Typography>
        <Typography variant="heading" {...textProps}>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" tone="secondary" {...textProps}>
            {detail}
          </Typography>
        )}
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <PressableArea
          accessibilityLabel={`${title}, ${status}`}
          accessibilityHint={detail}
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
