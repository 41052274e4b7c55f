import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconBadge, Typography } from '@/components/ui';
import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import type { DayContent } from '@/domain/widgets/widgetSnapshot';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';
import { getHabitTone } from '@/theme/habitColors';

const VISIBLE_HABIT_COUNT = 4;
/** The preview is a picture of fixed proportions, so its text does not scale. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1 };

/** A picture of the medium widget, whose native views cannot be mounted in the app. */
export function WidgetPreview({ content }: { content: DayContent }): ReactElement {
  const styles = useStyles();
  const { gradient } = useColors();
  const isDarkScheme = useIsDarkScheme();
  const { dateLabel, headline, habitSummary, habitHint, habits } = content;
  const { appearance } = headline;
  return (
    <LinearGradient
      accessible
      accessibilityLabel={`Widget preview. ${headline.label}. ${headline.title}. ${habitSummary}`}
      colors={[gradient[0], gradient[2]]}
      style={styles.widget}
    >
      <View style={styles.column}>
        <View style={styles.dateRow}>
          <Typography
            {...TEXT_PROPS}
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            style={styles.rowText}
          >
            {dateLabel}
          </Typography>
          <IconBadge name="add" variant="solid" size={34} />
        </View>
        <View>
          <View style={styles.iconRow}>
            {appearance && (
              <IconBadge name={appearance.icon} tone={appearance.color} variant="solid" size={20} />
            )}
            <Typography
              {...TEXT_PROPS}
              variant="captionStrong"
              tone={appearance?.color ?? 'accent'}
              numberOfLines={2}
              style={styles.rowText}
            >
              {headline.label}
            </Typography>
          </View>
          <Typography {...TEXT_PROPS} variant="heading" numberOfLines={2}>
            {headline.title}
          </Typography>
        </View>
      </View>
      <View style={styles.card}>
        <Typography {...TEXT_PROPS} variant="micro" tone="secondary" numberOfLines={1}>
          {habitSummary}
        </Typography>
        {habits.length === 0 && (
          <Typography {...TEXT_PROPS} variant="captionStrong" tone="accent">
            {habitHint}
          </Typography>
        )}
        {habits.slice(0, VISIBLE_HABIT_COUNT).map(({ name, color, isChecked }, index) => (
          <View key={index} style={styles.iconRow}>
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              color={getHabitTone(color, isDarkScheme).base}
            />
            <Typography {...TEXT_PROPS} variant="captionStrong" numberOfLines={1} style={styles.rowText}>
              {name}
            </Typography>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const useStyles = createUseStyles((colors) => ({
  widget: { flexDirection: 'row', minHeight: 160, padding: spacing.sm, borderRadius: radii.lg },
  column: { width: '50%', justifyContent: 'space-between', padding: spacing.sm },
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  card: {
    width: '50%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  rowText: { flex: 1 },
}));
