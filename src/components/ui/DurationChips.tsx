import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme';

import { Chip } from './Chip';

interface DurationChipsProps {
  presetsMin: readonly number[];
  valueMin: number;
  isCentered?: boolean;
  onSelect: (minutes: number) => void;
}

export function DurationChips({
  presetsMin,
  valueMin,
  isCentered,
  onSelect,
}: DurationChipsProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.chips, isNarrow && styles.narrowChips, isCentered && styles.centeredChips]}>
      {presetsMin.map((presetMin) => (
        <Chip
          key={presetMin}
          label={formatDuration(presetMin)}
          accessibilityLabel={formatCount(presetMin, 'minute')}
          isSelected={presetMin === valueMin}
          isCompact={isNarrow}
          onPress={() => onSelect(presetMin)}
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
