import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import { useSheetColor } from './useTimelineMetrics';

/** The solid sheet that fills the rest of a screen. */
export function TimelineSheet({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.sheet, { backgroundColor: useSheetColor() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: { flex: 1, overflow: 'hidden', borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
});
