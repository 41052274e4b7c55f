import { TIMELINE_FONT_SCALE_LIMIT } from './useTimelineMetrics';

/** The Typography props of one line of text that fits the timeline's fixed heights. */
export const TIMELINE_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: TIMELINE_FONT_SCALE_LIMIT };
