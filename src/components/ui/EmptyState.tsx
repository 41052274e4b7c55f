import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '@/theme';

import type { IconName } from './Icon';
import { TideIllustration } from './TideIllustration';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <TideIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <Typography variant="title" role="heading" isCentered>
          {title}
        </Typography>
        <Typography variant="callout" tone="secondary" isCentered>
          {message}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: 340, alignSelf: 'center', gap: spacing.lg, padding: spacing.lg },
  text: { gap: spacing.xs },
});
