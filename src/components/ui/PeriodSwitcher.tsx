import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface PeriodSwitcherProps {
  title: string;
  /** Names the buttons: "Previous <unit>" and "Next <unit>". */
  unit: string;
  onStep: (direction: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodSwitcher({
  title,
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
}: PeriodSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography variant="heading" role="heading" style={styles.title}>
        {title}
      </Typography>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        accessibilityLabel={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
