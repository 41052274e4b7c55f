import { z } from 'zod';

import { getDeliveryKey, type LocalNotification } from '@/domain/reminders/LocalNotification';
import type { NotificationAction } from '@/domain/reminders/notificationActions';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import { recordTimerProgress } from '../timers';
import type { WriteContext } from '../WriteContext';
import type { ActionResult } from './ActionResult';
import { applyRoutineAction, applyTimeboxAction } from './reminderActions';
import { applyTimerAction } from './timerActions';

const MAX_HANDLED_KEY_COUNT = 20;

/** Stored, because the system can deliver a response again to a later launch. */
const handledActionKeysValue: LocalValue<string[]> = {
  key: 'handledNotificationActionKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Applies `action` at most once for each delivery of `notification`. Needs the history. */
export function applyNotificationAction(
  context: WriteContext,
  notification: LocalNotification,
  action: NotificationAction,
  { blockEnabled }: { blockEnabled: boolean },
): ActionResult {
  const key = `${getDeliveryKey(notification)}:${action}`;
  const handledKeys = context.localValues.getValue(handledActionKeysValue);
  if (handledKeys.includes(key)) return {};
  context.localValues.setValue(handledActionKeysValue, [...handledKeys, key].slice(-MAX_HANDLED_KEY_COUNT));

  // The stored timer can have ended while the app was closed.
  recordTimerProgress(context);
  const { subject } = notification;
  switch (subject?.kind) {
    case 'timebox':
      return applyTimeboxAction(context, notification, subject, action, blockEnabled);
    case 'routine':
      return applyRoutineAction(context, notification, subject, action);
    case 'timer':
      return applyTimerAction(context, notification, subject.id, action);
    case undefined:
      return { link: notification.link };
  }
}
