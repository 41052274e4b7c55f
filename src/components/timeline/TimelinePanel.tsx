import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';

import { usePanelColor } from './usePanelColor';
import { TimelineMetricsContext, useCreateTimelineMetrics } from './useTimelineMetrics';

/** The solid panel that fills the rest of a screen. */
export function TimelinePanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const metrics = useCreateTimelineMetrics();
  return (
    <View style={[styles.panel, { backgroundColor: usePanelColor() }]}>
      <TimelineMetricsContext value={metrics}>{children}</TimelineMetricsContext>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    // The dark panel is close to the gradient's colour, so its edge needs a line.
    boxShadow: `0 -1px 0 ${colors.surfaceBorder}`,
  },
}));
