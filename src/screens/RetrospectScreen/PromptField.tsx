import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, TextField, Typography, type IconName } from '@/components/ui';
import { spacing, type ToneName } from '@/theme';

interface PromptFieldProps extends ComponentProps<typeof TextField> {
  icon: IconName;
  tone: ToneName;
}

/** One line that shows the question, until it has the focus or an answer. */
export function PromptField({ icon, tone, placeholder, ...fieldProps }: PromptFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isExpanded = isFocused || Boolean(fieldProps.value);
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <IconBadge name={icon} tone={tone} size={32} />
      </View>
      <View style={styles.field}>
        {isExpanded && (
          <Typography variant="captionStrong" tone="secondary" aria-hidden style={styles.question}>
            {fieldProps.label}
          </Typography>
        )}
        <TextField
          {...fieldProps}
          isLabelHidden
          isFrameless
          multiline
          numberOfLines={isExpanded ? undefined : 1}
          placeholder={isExpanded ? placeholder : fieldProps.label}
          style={[styles.input, isExpanded && styles.expandedInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  badge: { paddingTop: spacing.sm + 2 },
  field: { flex: 1 },
  question: { paddingTop: spacing.lg },
  input: { paddingHorizontal: 0, paddingTop: 15, paddingBottom: 15 },
  expandedInput: { minHeight: 64, paddingTop: spacing.xs },
});
