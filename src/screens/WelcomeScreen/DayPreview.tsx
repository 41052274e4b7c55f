import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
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
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.rail} />
      {STEPS.map(({ title, caption, icon, tone }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.railDot, { backgroundColor: colors[tone].base }]} />
          <View style={[styles.box, { backgroundColor: colors[tone].tint }]}>
            <IconBadge name={icon} tone={tone} variant="solid" size={32} />
            <View style={styles.text}>
              <Typography variant="calloutStrong">{title}</Typography>
              <Typography variant="caption" tone="secondary">
                {caption}
              </Typography>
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
  rail: {
    position: 'absolute',
    top: 44,
    bottom: 44,
    left: spacing.lg + RAIL_DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.divider,
  },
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
  text: { flex: 1 },
}));
