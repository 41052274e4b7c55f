import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Typography } from './Typography';

interface ListGroupProps {
  title?: string;
  footer?: string;
  /** True inside a sheet, where the card needs an outline to be visible. */
  isOnSurface?: boolean;
  children: ReactNode;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ title, footer, isOnSurface, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Typography variant="captionStrong" tone="secondary" role="heading" style={styles.note}>
          {title}
        </Typography>
      )}
      <Card style={[styles.card, isOnSurface && styles.cardOnSurface]}>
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

const useStyles = createUseStyles((colors) => ({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  cardOnSurface: { borderColor: colors.divider },
  note: { paddingHorizontal: spacing.lg },
}));
