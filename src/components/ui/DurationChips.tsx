import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { spacing } from '@/theme';

import { Chip } from './Chip';

interface DurationChipsProps {
  presetsMinutes: readonly number[];
  valueMinutes: number;
  isCentered?: boolean;
  onSelect: (minutes: number) => void;
}

export function DurationChips({
  presetsMinutes,
  valueMinutes,
  isCentered,
  onSelect,
}: DurationChipsProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.chips, isNarrow && styles.narrowChips, isCentered && styles.centeredChips]}>
      {presetsMinutes.map((presetMinutes) => (
        <Chip
          key={presetMinutes}
          label={formatDuration(presetMinutes)}
          accessibilityLabel={formatCount(presetMinutes, 'minute')}
          isSelected={presetMinutes === valueMinutes}
          isCompact={isNarrow}
          onPress={() => onSelect(presetMinutes)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  narrowChips: { columnGap: spacing.xs },
  centeredChips: { justifyContent: 'center' },
});
