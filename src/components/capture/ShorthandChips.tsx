import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type IconName } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { ShorthandKind, ShorthandPart } from '@/domain/capture/shorthand';
import { formatDuration, formatRelativeDate } from '@/domain/dates/formatting';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { spacing } from '@/theme';

const SHORTHAND_ICONS: Record<ShorthandKind, IconName> = {
  duration: 'hourglass-outline',
  day: 'calendar-outline',
  time: 'time-outline',
  star: 'star',
};

interface ShorthandChipsProps {
  parts: readonly ShorthandPart[];
  onMarkLiteral: (partId: string) => void;
}

export function ShorthandChips({ parts, onMarkLiteral }: ShorthandChipsProps): ReactElement {
  const today = useToday();
  const formatTime = useFormatTime();

  function formatPart({ fields: { startTime, date, estimateMin, isStarred } }: ShorthandPart): string {
    return [
      startTime && formatTime(startTime),
      date && formatRelativeDate(date, today),
      estimateMin && formatDuration(estimateMin),
      isStarred && 'Priority',
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {parts.map((part) => (
        <Chip
          key={part.id}
          icon={SHORTHAND_ICONS[part.kind]}
          trailingIcon="close"
          tone={part.kind === 'star' ? 'priority' : 'accent'}
          label={formatPart(part)}
          accessibilityLabel={`${formatPart(part)}. Keep as text`}
          onPress={() => onMarkLiteral(part.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs + 2, paddingHorizontal: spacing.md },
});
