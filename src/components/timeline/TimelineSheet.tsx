import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/createUseStyles';
import { radii } from '@/theme';

import { useSheetColor } from './useSheetColor';

/** The solid sheet that fills the rest of a screen. */
export function TimelineSheet({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.sheet, { backgroundColor: useSheetColor() }]}>{children}</View>;
}

const useStyles = createUseStyles((colors) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    // The dark sheet is close to the gradient's colour, so its edge needs a line.
    boxShadow: `0 -1px 0 ${colors.surfaceBorder}`,
  },
}));
