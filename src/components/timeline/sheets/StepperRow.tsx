import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Stepper, Typography, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  title: string;
  icon?: IconName;
}

/** The stepper wraps to its own line when the row is too narrow, as with large text. */
export function StepperRow({ title, icon, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconBadge name={icon} />}
      <Typography variant="bodyStrong">{title}</Typography>
      <View style={styles.stepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stepper: { marginLeft: 'auto' },
});
