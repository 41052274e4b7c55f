import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { compareByLabel, type LabelGroup } from '@/domain/tasks/labels';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

interface LabelFilterProps {
  groups: readonly LabelGroup[];
  /** Null shows every group. */
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

export function LabelFilter({ groups, selectedKey, onSelect }: LabelFilterProps): ReactElement {
  function renderChip(key: string | null, name: string, taskCount: number): ReactElement {
    return (
      <Chip
        key={key}
        label={`${name} · ${taskCount}`}
        accessibilityLabel={`${name}, ${formatCount(taskCount, 'task')}`}
        isSelected={key === selectedKey}
        onPress={() => onSelect(key === selectedKey ? null : key)}
      />
    );
  }

  const totalCount = groups.reduce((count, { tasks }) => count + tasks.length, 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {renderChip(null, 'All', totalCount)}
      {[...groups]
        .sort(compareByLabel)
        .map(({ key, label, tasks }) => renderChip(key, label ?? 'No label', tasks.length))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
