import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Typography } from './Typography';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Typography variant="captionStrong" tone="secondary" role="heading" style={styles.note}>
          {title}
        </Typography>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Typography variant="caption" tone="secondary" style={styles.note}>
          {footer}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.lg },
});
