import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';

export function PlanFigure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.figure}>
      <Typography variant="timer" isCentered numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
        {value}
      </Typography>
      <Typography variant="callout" tone="secondary" isCentered>
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
