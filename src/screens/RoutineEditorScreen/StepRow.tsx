import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import Sortable from 'react-native-sortables';

import { Chip, Icon, TextField } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import type { RoutineStep } from '@/domain/routines/routineForm';
import { formatCount } from '@/domain/text/formatCount';
import { toSingleLine } from '@/domain/text/splitLines';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MIN_TOUCH_SIZE, radii, spacing, textStyles } from '@/theme';

/** The height of a TextField without its error. */
const HANDLE_HEIGHT = 51;

interface StepRowProps {
  step: RoutineStep;
  index: number;
  error: string | undefined;
  inputRef: Ref<TextInput> | undefined;
  onChangeTitle: (title: string) => void;
  onOpenOptions: () => void;
}

export function StepRow({
  step,
  index,
  error,
  inputRef,
  onChangeTitle,
  onOpenOptions,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const label = `Step ${index + 1}`;
  const optionsChip = (
    <View style={styles.options}>
      <Chip
        label={formatDuration(step.minutes)}
        trailingIcon="chevron-down"
        tone="routine"
        accessibilityLabel={`${label} options, ${formatCount(step.minutes, 'minute')}`}
        onPress={onOpenOptions}
      />
    </View>
  );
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
          ref={inputRef}
          label={label}
          isLabelHidden
          placeholder={label}
          defaultValue={step.title}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          error={error}
          trailing={optionsChip}
          // The input wraps, so it accepts pasted line breaks, which a title does not have.
          onChangeText={(text) => onChangeTitle(toSingleLine(text))}
          style={styles.input}
        />
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  handle: { width: MIN_TOUCH_SIZE, height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  input: { lineHeight: textStyles.body.lineHeight, paddingRight: spacing.xs, textAlignVertical: 'center' },
  options: { paddingRight: spacing.xs + 2 },
}));
