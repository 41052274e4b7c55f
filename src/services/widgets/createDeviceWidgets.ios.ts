import { createWidget } from 'expo-widgets';

import { isRightToLeft } from '@/domain/text/isRightToLeft';
import { WIDGET_NAME, type WidgetContent } from '@/domain/widgets/widgetSnapshot';
import { TASK_SYMBOLS } from '@/widgets/ios/taskSymbols';
import { TodayWidget } from '@/widgets/ios/TodayWidget';
import { getWidgetPalette } from '@/widgets/widgetPalette';

import type { Widgets } from './Widgets';

function listRightToLeftTexts(content: WidgetContent): string[] {
  if (content.kind !== 'day') return [];
  return [content.headline.title, ...content.habits.map(({ name }) => name)].filter(isRightToLeft);
}

/** A platform file, because the widget's SwiftUI components exist only on iOS. */
export function createDeviceWidgets(): Widgets {
  const widget = createWidget(WIDGET_NAME, TodayWidget);
  const palettes = { light: getWidgetPalette(false), dark: getWidgetPalette(true) };
  return {
    async updateSnapshot(snapshot) {
      widget.updateTimeline(
        snapshot.map(({ start, content }) => ({
          date: new Date(start),
          props: {
            content,
            palettes,
            taskSymbols: TASK_SYMBOLS,
            rightToLeftTexts: listRightToLeftTexts(content),
          },
        })),
      );
    },
    requestPinWidget: async () => false,
  };
}
