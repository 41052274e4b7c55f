import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type IconName } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { describePart } from '@/domain/capture/describePart';
import type { ShorthandKind, ShorthandPart } from '@/domain/capture/shorthand';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { spacing } from '@/theme';

const SHORTHAND_ICONS: Record<ShorthandKind, IconName> = {
  day: 'calendar-outline',
  recurrence: 'repeat',
  time: 'time-outline',
  duration: 'hourglass-outline',
  deadline: 'flag-outline',
  label: 'pricetag-outline',
  star: 'star',
};

interface ShorthandChipsProps {
  parts: readonly ShorthandPart[];
  /** Removes an applied part, or applies a suggestion. */
  onTogglePart: (partId: string) => void;
}

export function ShorthandChips({ parts, onTogglePart }: ShorthandChipsProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const today = useToday();
  const formatTime = useFormatTime();

  function renderChip(part: ShorthandPart): ReactElement {
    const label = describePart(part, today, formatTime);
    return part.isSuggestion ? (
      <Chip
        key={part.id}
        icon="add"
        isDashed
        isCompact={isNarrow}
        label={`${label}?`}
        accessibilityLabel={`${label}. Apply suggestion`}
        onPress={() => onTogglePart(part.id)}
      />
    ) : (
      <Chip
        key={part.id}
        icon={SHORTHAND_ICONS[part.kind]}
        trailingIcon="close"
        isCompact={isNarrow}
        tone={part.kind === 'star' ? 'priority' : 'accent'}
        label={label}
        accessibilityLabel={`${label}. Keep as text`}
        onPress={() => onTogglePart(part.id)}
      />
    );
  }

  return <View style={styles.chips}>{parts.map(renderChip)}</View>;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2, paddingHorizontal: spacing.md },
});
