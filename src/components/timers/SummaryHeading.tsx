import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconBadge, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { COMPACT_FONT_SCALE_LIMIT, MOTION_DURATION_MS, radii, spacing, type ToneName } from '@/theme';

// Reanimated skips entering animations under Reduce Motion.
const BADGE_ANIMATION = ZoomIn.duration(2 * MOTION_DURATION_MS);

interface SummaryHeadingProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  message: string;
}

export function SummaryHeading({ icon, tone, title, message }: SummaryHeadingProps): ReactElement {
  const { tint } = useColors()[tone];
  const isShort = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  // With large text in a short window, the badge would push the controls below it under the Undo toast.
  const hasBadge = !isShort || fontScale <= COMPACT_FONT_SCALE_LIMIT;
  const size = isShort ? 52 : 96;
  return (
    <View style={[styles.heading, { gap: isShort ? spacing.sm : spacing.lg }]}>
      {hasBadge && (
        <Animated.View
          entering={BADGE_ANIMATION}
          style={[styles.halo, { padding: size / 6, backgroundColor: tint }]}
        >
          <IconBadge name={icon} tone={tone} variant="solid" size={size} />
        </Animated.View>
      )}
      <View style={styles.text}>
        <Typography variant={isShort ? 'title' : 'display'} role="heading" isCentered numberOfLines={3}>
          {title}
        </Typography>
        <Typography tone="secondary" isCentered>
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: spacing.xs },
  halo: { borderRadius: radii.pill },
  text: { alignSelf: 'stretch', gap: 2 },
});
