import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, textStyles } from '@/theme';

const LABEL_WIDTH = 24;

/** Day numbers, each centred under its column of a DayStrip. */
export function DayAxis({ dayCount }: { dayCount: number }): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {[1, 8, 15, 22, dayCount].map((day) => (
        <Typography
          key={day}
          variant="micro"
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.label, { left: `${((day - 0.5) / dayCount) * 100}%` }]}
        >
          {day}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: textStyles.micro.lineHeight },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
