import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Typography, type IconName } from '@/components/ui';
import { spacing, type ToneName } from '@/theme';

export interface Benefit {
  icon: IconName;
  tone: ToneName;
  title: string;
  description: string;
}

export function BenefitRow({ benefit }: { benefit: Benefit }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge name={benefit.icon} tone={benefit.tone} />
      <View style={styles.text}>
        <Typography variant="calloutStrong">{benefit.title}</Typography>
        <Typography variant="caption" tone="secondary">
          {benefit.description}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
