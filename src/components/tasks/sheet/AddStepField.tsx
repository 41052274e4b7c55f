import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Icon, PressableArea, TextField, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { MAX_TASK_STEP_COUNT } from '@/contracts/limits';
import { parseStepInput, STEP_LIMIT_MESSAGE } from '@/domain/tasks/taskSteps';
import { MIN_TOUCH_SIZE, spacing, textStyles } from '@/theme';

import { useStepDraft } from './useStepDraft';
import { useStepInputStyle } from './useStepInputStyle';

interface AddStepFieldProps {
  taskId: string;
  stepCount: number;
  onStepsChange: () => void;
}

/** Return adds the step and keeps the keyboard up for the next one. */
export function AddStepField({ taskId, stepCount, onStepsChange }: AddStepFieldProps): ReactElement {
  const colors = useColors();
  const inputStyle = useStepInputStyle();
  const inputRef = useRef<TextInput>(null);
  const { text, setText, submitText } = useStepDraft(taskId, onStepsChange);

  // A pasted list, or a keyboard whose Return inserts a line break, submits at once.
  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText.split('\n').length > text.split('\n').length) submitText();
  }

  if (stepCount >= MAX_TASK_STEP_COUNT && text === '') {
    return (
      <Typography variant="caption" tone="secondary" style={styles.limitMessage}>
        {STEP_LIMIT_MESSAGE}
      </Typography>
    );
  }
  return (
    <View style={styles.row}>
      <PressableArea
        accessibilityLabel="Add step"
        onPress={() => (text === '' ? inputRef.current?.focus() : submitText())}
        style={styles.addButton}
      >
        <Icon name="add" size={24} tone="accent" />
      </PressableArea>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label="Add a step"
          isLabelHidden
          isFrameless
          placeholder="Add a step"
          placeholderTextColor={colors.accent.base}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          returnKeyType="next"
          value={text}
          error={parseStepInput(text, stepCount).error}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          onBlur={submitText}
          style={[inputStyle, text === '' && styles.emptyInput]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  addButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { flex: 1, paddingRight: spacing.md },
  emptyInput: { fontFamily: textStyles.bodyStrong.fontFamily },
  limitMessage: { padding: spacing.md },
});
