import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

export interface Widgets {
  /** Replaces what the widgets show, now and later. */
  updateSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Asks the launcher to add the widget. Resolves to false if it has no such prompt. */
  requestPinWidget(): Promise<boolean>;
}
