import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { spacing } from '@/theme';

interface StepMenuSheetProps {
  title: string;
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  /** Without it the step cannot be removed. */
  onRemove?: () => void;
  onClose: () => void;
  /** Further options, above the actions. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** The actions for a step of a task or a routine. It stays open after a move, so that the move can be repeated. */
export function StepMenuSheet({
  title,
  index,
  stepCount,
  onMove,
  onRemove,
  onClose,
  children,
  footer,
}: StepMenuSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={`Step ${index + 1} of ${stepCount}`} onClose={onClose} footer={footer}>
      {children}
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
      {onRemove && (
        <Button
          label="Remove step"
          icon="trash-outline"
          variant="text"
          tone="danger"
          size="small"
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  moveButton: { flexGrow: 1 },
});
