'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { DayContent } from '@/domain/widgets/widgetSnapshot';
import { radii, spacing } from '@/theme';

import type { WidgetPalette } from '../widgetPalette';
import { WidgetIcon } from './WidgetIcon';
import { getLinkProps } from './widgetProps';
import { WidgetText } from './WidgetText';

const ROW_HEIGHT = 26;
/** The padding of the widget and of the card, and the summary line. */
const RESERVED_HEIGHT = 56;

interface HabitsCardProps {
  content: DayContent;
  palette: WidgetPalette;
  widgetHeight: number;
}

export function HabitsCard({ content, palette, widgetHeight }: HabitsCardProps): ReactElement {
  const rowCount = Math.max(1, Math.floor((widgetHeight - RESERVED_HEIGHT) / ROW_HEIGHT));
  const habits = content.habits.slice(0, rowCount);
  const habitLabels = habits.map(({ name, isChecked }) => `${name}, ${isChecked ? 'done' : 'not done'}`);
  return (
    <FlexWidget
      {...getLinkProps(content.habitsUrl, [content.habitSummary, ...habitLabels].join('. '))}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.surface,
      }}
    >
      <WidgetText text={content.habitSummary} variant="micro" color={palette.textSecondary} />
      {habits.length === 0 && (
        <WidgetText text={content.habitHint} variant="captionStrong" color={palette.accent} maxLines={2} />
      )}
      {habits.map(({ name, color, isChecked }, index) => (
        <FlexWidget
          key={index}
          style={{
            width: 'match_parent',
            height: ROW_HEIGHT,
            flexDirection: 'row',
            alignItems: 'center',
            flexGap: spacing.sm,
          }}
        >
          <WidgetIcon
            name={isChecked ? 'check' : null}
            size={18}
            color={palette.tones[color] ?? palette.accent}
            strokeColor={palette.onAccent}
          />
          <WidgetText text={name} variant="captionStrong" color={palette.text} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
