'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { DayContent } from '@/domain/widgets/widgetSnapshot';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { WidgetPalette } from '../widgetPalette';
import { HabitsCard } from './HabitsCard';
import { TaskIconWidget } from './TaskIconWidget';
import { WidgetIcon } from './WidgetIcon';
import { getFrameStyle, getLinkProps } from './widgetProps';
import { WidgetText } from './WidgetText';

const TITLE_LINE_HEIGHT = 25;
/** The padding, the date row and the headline's label. */
const RESERVED_HEIGHT = 86;

interface DayWidgetProps {
  content: DayContent;
  palette: WidgetPalette;
  widgetHeight: number;
}

/** A width of 0 with `flex` gives LinearLayout children equal widths, whatever their text. */
export function DayWidget({ content, palette, widgetHeight }: DayWidgetProps): ReactElement {
  const { label, title, url, appearance } = content.headline;
  const labelColor = (appearance && palette.tones[appearance.color]) ?? palette.accent;
  const titleLineCount = Math.max(1, Math.floor((widgetHeight - RESERVED_HEIGHT) / TITLE_LINE_HEIGHT));
  return (
    <FlexWidget style={{ ...getFrameStyle(palette), flexDirection: 'row', flexGap: spacing.xs }}>
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', paddingLeft: spacing.sm }}>
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget style={{ flex: 1, width: 0 }}>
            <WidgetText text={content.dateLabel} variant="caption" color={palette.textSecondary} />
          </FlexWidget>
          <FlexWidget
            {...getLinkProps(content.captureUrl, 'Add a task')}
            style={{
              width: MIN_TOUCH_SIZE,
              height: MIN_TOUCH_SIZE,
              alignItems: 'center',
              justifyContent: 'center',
            }}
          >
            <WidgetIcon name="add" size={34} color={palette.accent} strokeColor={palette.onAccent} />
          </FlexWidget>
        </FlexWidget>
        <FlexWidget
          {...getLinkProps(url, `${label}. ${title}`)}
          style={{
            flex: 1,
            width: 'match_parent',
            height: 0,
            justifyContent: 'flex-end',
            paddingBottom: spacing.xs,
          }}
        >
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: spacing.xs }}>
            {appearance && (
              <TaskIconWidget icon={appearance.icon} color={labelColor} glyphColor={palette.onAccent} />
            )}
            <WidgetText text={label} variant="captionStrong" color={labelColor} />
          </FlexWidget>
          <WidgetText text={title} variant="heading" color={palette.text} maxLines={titleLineCount} />
        </FlexWidget>
      </FlexWidget>
      <HabitsCard content={content} palette={palette} widgetHeight={widgetHeight} />
    </FlexWidget>
  );
}
