import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Typography } from '@/components/ui';
import { getLabelKey } from '@/domain/tasks/labels';
import { spacing } from '@/theme';

const MAX_OFFERED_LABEL_COUNT = 20;

interface LabelChipsProps {
  labels: readonly string[];
  /** Only the labels that contain it are offered. */
  query: string;
  selectedLabel?: string;
  onSelect: (label: string) => void;
}

export function LabelChips({ labels, query, selectedLabel, onSelect }: LabelChipsProps): ReactElement | null {
  const offeredLabels = labels
    .filter((label) => getLabelKey(label).includes(getLabelKey(query)))
    .slice(0, MAX_OFFERED_LABEL_COUNT);
  if (offeredLabels.length === 0) return null;
  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        Your labels
      </Typography>
      <View style={styles.labels}>
        {offeredLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={getLabelKey(label) === getLabelKey(selectedLabel)}
            onPress={() => onSelect(label)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
