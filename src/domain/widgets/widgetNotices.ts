import type { NoticeContent, WidgetSnapshot } from './widgetSnapshot';

export const LOCKED_NOTICE: NoticeContent = {
  kind: 'notice',
  icon: 'lock',
  title: 'Your day at a glance',
  message: 'Tap to unlock widgets with Pro.',
  url: 'tidebox://pro?feature=widgets',
};

/** Shown when there is no data: signed out, or past the last day of the snapshot. */
export const OPEN_APP_NOTICE: NoticeContent = {
  kind: 'notice',
  icon: 'sun',
  title: 'Ready when you are',
  message: 'Open Tidebox to see your day here.',
  url: 'tidebox://today',
};

export const EMPTY_SNAPSHOT: WidgetSnapshot = [{ start: 0, content: OPEN_APP_NOTICE }];
