'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { NoticeContent } from '@/domain/widgets/widgetSnapshot';
import { spacing } from '@/theme';

import type { WidgetPalette } from '../widgetPalette';
import { WidgetIcon } from './WidgetIcon';
import { getFrameStyle, getLinkProps } from './widgetProps';
import { WidgetText } from './WidgetText';

interface NoticeWidgetProps {
  content: NoticeContent;
  palette: WidgetPalette;
}

export function NoticeWidget({ content, palette }: NoticeWidgetProps): ReactElement {
  const { icon, title, message, url } = content;
  return (
    <FlexWidget
      {...getLinkProps(url, `${title}. ${message}`)}
      style={{
        ...getFrameStyle(palette),
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: spacing.xs,
      }}
    >
      <WidgetIcon name={icon} size={36} color={palette.accent} strokeColor={palette.onAccent} />
      <WidgetText text={title} variant="heading" color={palette.text} />
      <WidgetText text={message} variant="caption" color={palette.textSecondary} maxLines={2} />
    </FlexWidget>
  );
}
