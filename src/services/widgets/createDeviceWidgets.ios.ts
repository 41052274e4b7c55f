import { createWidget } from 'expo-widgets';

import { WIDGET_NAME } from '@/domain/widgets/widgetSnapshot';
import { TASK_SYMBOLS } from '@/widgets/ios/taskSymbols';
import { TodayWidget } from '@/widgets/ios/TodayWidget';
import { getWidgetPalette } from '@/widgets/widgetPalette';

import type { Widgets } from './Widgets';

/** A platform file, because the widget's SwiftUI components exist only on iOS. */
export function createDeviceWidgets(): Widgets {
  const widget = createWidget(WIDGET_NAME, TodayWidget);
  const palettes = { light: getWidgetPalette(false), dark: getWidgetPalette(true) };
  return {
    async updateSnapshot(snapshot) {
      widget.updateTimeline(
        snapshot.map(({ start, content }) => ({
          date: new Date(start),
          props: { content, palettes, taskSymbols: TASK_SYMBOLS },
        })),
      );
    },
    requestPinWidget: async () => false,
  };
}
