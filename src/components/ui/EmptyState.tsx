import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { TideIllustration, type TideIllustrationProps } from './TideIllustration';
import { Typography } from './Typography';

type EmptyStateProps = TideIllustrationProps & {
  title: string;
  message: string;
  /** Omits the drawing, where there is no room for it. */
  isCompact?: boolean;
  /** The actions. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  isCompact,
  children,
  ...illustration
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {!isCompact && <TideIllustration {...illustration} />}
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
