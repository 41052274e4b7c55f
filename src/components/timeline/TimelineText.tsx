import type { ComponentProps, ReactElement } from 'react';

import { Typography } from '@/components/ui';

import { TIMELINE_FONT_SCALE_LIMIT } from './useTimelineMetrics';

/** One line of text that fits the timeline's fixed heights. */
export function TimelineText(props: ComponentProps<typeof Typography>): ReactElement {
  return <Typography numberOfLines={1} maxFontSizeMultiplier={TIMELINE_FONT_SCALE_LIMIT} {...props} />;
}
