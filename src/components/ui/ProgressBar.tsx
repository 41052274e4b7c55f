import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';
import { clamp } from '@/utils/clamp';

interface ProgressBarProps {
  /** From 0 to 1. The text beside the bar carries the value for screen readers. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.progress },
}));
