import { useWindowDimensions } from 'react-native';

import { createRequiredContext } from '@/context/createRequiredContext';
import { useIs24HourClock } from '@/context/TimeContext';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

/** Height is duration, so text on the timeline grows only as far as the timeline does. */
export const TIMELINE_FONT_SCALE_LIMIT = 1.5;
/** The space above 00:00 and below 24:00. */
export const GRID_PADDING = spacing.xl;

const HOUR_HEIGHT = 96;
const LABEL_WIDTH = 48;
const TWELVE_HOUR_LABEL_WIDTH = 60;

export interface TimelineMetrics {
  /** The system's font scale, from 1 to TIMELINE_FONT_SCALE_LIMIT. */
  scale: number;
  minuteHeight: number;
  /** The margin on each side of the sheet. */
  inset: number;
  /** Where the boxes begin, after the hour labels. */
  columnLeft: number;
  columnWidth: number;
}

function getScale(fontScale: number): number {
  return clamp(fontScale, 1, TIMELINE_FONT_SCALE_LIMIT);
}

/** On the linear grid. */
export function getMinuteHeight(fontScale: number): number {
  return (HOUR_HEIGHT * getScale(fontScale)) / 60;
}

/** TimelinePanel provides them, so that the parts of a box do not each subscribe to the window. */
export const [TimelineMetricsContext, useTimelineMetrics] =
  createRequiredContext<TimelineMetrics>('TimelineMetricsContext');

export function useCreateTimelineMetrics(): TimelineMetrics {
  const { width, fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const labelWidth = useIs24HourClock() ? LABEL_WIDTH : TWELVE_HOUR_LABEL_WIDTH;
  const scale = getScale(fontScale);
  const inset = isNarrowWindow ? spacing.md : spacing.gutter;
  const columnLeft = inset + labelWidth * scale;
  const minuteHeight = getMinuteHeight(fontScale);
  return { scale, minuteHeight, inset, columnLeft, columnWidth: width - columnLeft - inset };
}
