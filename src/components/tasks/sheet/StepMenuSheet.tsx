import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { spacing } from '@/theme';

interface StepMenuSheetProps {
  title: string;
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** It stays open after a move, so that the move can be repeated. */
export function StepMenuSheet({
  title,
  index,
  stepCount,
  onMove,
  onRemove,
  onClose,
}: StepMenuSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={`Step ${index + 1} of ${stepCount}`} onClose={onClose}>
      {stepCount > 1 && (
        <View style={styles.moveButtons}>
          <Button
            label="Move up"
            icon="arrow-up"
            variant="tinted"
            size="small"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
            style={styles.moveButton}
          />
          <Button
            label="Move down"
            icon="arrow-down"
            variant="tinted"
            size="small"
            isDisabled={index === stepCount - 1}
            onPress={() => onMove(index + 1)}
            style={styles.moveButton}
          />
        </View>
      )}
      <Button
        label="Remove step"
        icon="trash-outline"
        variant="text"
        tone="danger"
        size="small"
        onPress={onRemove}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  moveButton: { flexGrow: 1 },
});
