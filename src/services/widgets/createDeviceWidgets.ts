import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { EMPTY_SNAPSHOT } from '@/domain/widgets/widgetNotices';
import {
  getCurrentEntry,
  WIDGET_NAME,
  widgetSnapshotSchema,
  type WidgetSnapshot,
} from '@/domain/widgets/widgetSnapshot';
import { renderTodayWidget } from '@/widgets/android/renderTodayWidget';

import { deviceClock } from '../clock/deviceClock';
import type { Widgets } from './Widgets';

const SNAPSHOT_KEY = 'widgetSnapshot';

function renderSnapshot(snapshot: WidgetSnapshot, { height }: WidgetInfo): WidgetRepresentation {
  return renderTodayWidget(getCurrentEntry(snapshot, deviceClock.getNow()).content, height);
}

/** Android runs this without screens when a widget is added, resized or due for its periodic update. */
async function handleWidgetTask({ widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  const storedValue: unknown = JSON.parse((await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? 'null');
  // There is no snapshot before the first launch, and another version's may have a different shape.
  const snapshot = widgetSnapshotSchema.safeParse(storedValue).data ?? EMPTY_SNAPSHOT;
  renderWidget(renderSnapshot(snapshot, widgetInfo));
}

/** For Android. Call it while the entry file loads, because a widget task can follow at once. */
export function createDeviceWidgets(): Widgets {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    async updateSnapshot(snapshot) {
      await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      });
    },
    requestPinWidget: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
