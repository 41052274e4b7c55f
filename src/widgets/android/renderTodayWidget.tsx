'use no memo';

import type { ReactElement } from 'react';
import type { WidgetRepresentation } from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widgets/widgetSnapshot';

import { getWidgetPalette } from '../widgetPalette';
import { DayWidget } from './DayWidget';
import { NoticeWidget } from './NoticeWidget';

/** The library calls these components as plain functions, so they cannot use hooks, fragments or React Compiler. */
export function renderTodayWidget(content: WidgetContent, widgetHeight: number): WidgetRepresentation {
  function renderScheme(isDarkScheme: boolean): ReactElement {
    const palette = getWidgetPalette(isDarkScheme);
    return content.kind === 'day' ? (
      <DayWidget content={content} palette={palette} widgetHeight={widgetHeight} />
    ) : (
      <NoticeWidget content={content} palette={palette} />
    );
  }
  return { light: renderScheme(false), dark: renderScheme(true) };
}
