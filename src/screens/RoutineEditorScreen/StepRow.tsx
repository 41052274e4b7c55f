import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Chip, Icon, TextField } from '@/components/ui';
import type { RoutineStep } from '@/domain/routines/routineForm';
import { formatMinutes } from '@/domain/timers/formatting';
import { createUseStyles } from '@/hooks/createUseStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface StepRowProps {
  step: RoutineStep;
  index: number;
  error: string | undefined;
  shouldFocus: boolean;
  onChangeTitle: (title: string) => void;
  onOpenOptions: () => void;
}

export function StepRow({
  step,
  index,
  error,
  shouldFocus,
  onChangeTitle,
  onOpenOptions,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const label = `Step ${index + 1}`;
  const length = formatMinutes(step.minutes);
  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`step-handle-${index}`} style={styles.handle}>
          <Icon name="reorder-two" size={22} tone="secondary" />
        </View>
      </Sortable.Handle>
      <View style={styles.title}>
        {/* Uncontrolled, because the grid passes new props one render late, which would move the cursor. */}
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          defaultValue={step.title}
          autoFocus={shouldFocus}
          returnKeyType="done"
          error={error}
          onChangeText={onChangeTitle}
        />
      </View>
      <View style={styles.options}>
        <Chip
          label={length}
          trailingIcon="chevron-down"
          tone="routine"
          accessibilityLabel={`${label} options, ${length}`}
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}

const ROW_HEIGHT = 51;

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  handle: { width: MIN_TOUCH_SIZE, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  options: { minWidth: 96, minHeight: ROW_HEIGHT, justifyContent: 'center', paddingLeft: spacing.sm },
}));
