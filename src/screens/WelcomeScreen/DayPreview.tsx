import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, IconBadge, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { radii, spacing, type ToneName } from '@/theme';

const STEPS: { title: string; caption: string; icon: IconName; tone: ToneName }[] = [
  { title: 'Brainstorm', caption: 'Get it all out of your head', icon: 'bulb', tone: 'routine' },
  { title: 'Prioritize', caption: 'Star the three that matter', icon: 'star', tone: 'priority' },
  { title: 'Timebox', caption: 'Give each one a time', icon: 'timer', tone: 'accent' },
  { title: 'Retrospect', caption: 'Close the day kindly', icon: 'moon', tone: 'event' },
];

/** The four planning steps, drawn as boxes on a day. */
export function DayPreview(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Enlarged captions would leave room for only two of the steps.
  const isCompact = useIsShortForText() && fontScale > 1;
  return (
    <Card isFloating style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.rail, isCompact && styles.compactRail]} />
      {STEPS.map(({ title, caption, icon, tone }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.railDot, { backgroundColor: colors[tone].base }]} />
          <View style={[styles.box, isCompact && styles.compactBox, { backgroundColor: colors[tone].tint }]}>
            <IconBadge name={icon} tone={tone} variant="solid" size={isCompact ? 24 : 32} />
            <View style={styles.text}>
              <Typography variant="calloutStrong">{title}</Typography>
              {!isCompact && (
                <Typography variant="caption" tone="secondary">
                  {caption}
                </Typography>
              )}
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const RAIL_DOT_SIZE = 10;

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.sm, borderRadius: radii.xl },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.md },
  rail: {
    position: 'absolute',
    top: 44,
    bottom: 44,
    left: spacing.lg + RAIL_DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.divider,
  },
  compactRail: { top: 28, bottom: 28 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  railDot: { width: RAIL_DOT_SIZE, height: RAIL_DOT_SIZE, borderRadius: radii.pill },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compactBox: { paddingVertical: spacing.xs },
  text: { flex: 1 },
}));
