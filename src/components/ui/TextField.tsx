import { useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useInputColors } from '@/hooks/layout/useInputColors';
import { radii, spacing, textStyles } from '@/theme';

import { FieldError } from './FieldError';
import { getInputDirectionStyle } from './textDirection';
import { Typography } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** For text that is edited in place, such as a heading. */
  isFrameless?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isFrameless = false,
  error,
  leading,
  trailing,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives one commit after a keystroke. TextInput would write the previous value back to
  // the native field, which moves the cursor, so `pendingText` replaces `value` for that commit.
  const [pendingText, setPendingText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second commit is the purpose.
  useLayoutEffect(() => setPendingText(null), [pendingText]);
  const text = pendingText ?? value;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography variant="captionStrong" tone="secondary" aria-hidden>
          {label}
        </Typography>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.frameFocused,
          error !== undefined && styles.frameInvalid,
          isFrameless && styles.frameless,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          accessibilityLabel={label}
          {...inputColors}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            if (value !== undefined) setPendingText(nextText);
            onChangeText?.(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            getInputDirectionStyle(text ?? inputProps.defaultValue),
            style,
          ]}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: spacing.xs + 2 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceSunken,
  },
  frameFocused: { borderColor: colors.accent.base },
  frameInvalid: { borderColor: colors.danger.base },
  frameless: { borderWidth: 0, backgroundColor: 'transparent' },
  leading: { paddingLeft: spacing.md },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    color: colors.text,
  },
  multilineInput: { textAlignVertical: 'top' },
}));
