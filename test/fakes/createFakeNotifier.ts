import { createFakePermission } from './createFakePermission';

const IOS_PENDING_LIMIT = 64;

export function createFakeNotifier() {
  const pending = new Map();
  let delivered = [];
  let timerStatus = null;
  let deliveryListener = null;
  let responseListener = null;
  let launchResponse = null;

  const getPendingNotifications = () =>
    [...pending.values()].sort((first, second) => first.fireAt - second.fireAt);

  return {
    ...createFakePermission(),
    scheduleNotification: jest.fn(async (notification) => {
      if (pending.size >= IOS_PENDING_LIMIT && !pending.has(notification.id)) {
        throw new Error(`${notification.id} exceeds the limit of ${IOS_PENDING_LIMIT} pending notifications`);
      }
      pending.set(notification.id, notification);
    }),
    cancelNotification: jest.fn(async (id) => {
      pending.delete(id);
    }),
    listPendingNotifications: async () => getPendingNotifications(),
    listDeliveredNotifications: async () => delivered,
    async dismissNotification(id) {
      delivered = delivered.filter((notification) => notification.id !== id);
    },
    async dismissDeliveredNotifications() {
      delivered = [];
    },
    async presentTimerStatus(status) {
      timerStatus = status;
    },
    hasExactAlarmSetting: jest.fn(async () => false),
    openExactAlarmSettings: jest.fn(async () => {}),
    subscribeToDeliveries(listener) {
      deliveryListener = listener;
      return () => {
        deliveryListener = null;
      };
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse !== null) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },

    /** Soonest first. */
    getPendingNotifications,
    getTimerStatus: () => timerStatus,
    getDeliveredNotifications: () => delivered,
    /** Delivers the notifications that are due at `now`, and returns them. */
    deliverNotifications(now) {
      const due = getPendingNotifications().filter(({ fireAt }) => fireAt <= now);
      due.forEach(({ id }) => pending.delete(id));
      delivered = [...delivered, ...due];
      return due;
    },
    /** Emits the event that follows a delivery while the app is in the foreground. */
    emitDeliveryEvent: () => deliveryListener?.(),
    /** `action` presses a button. While the app is closed, the response is kept for its next launch. */
    tapNotification(notification, action = null) {
      if (responseListener) responseListener({ notification, action });
      else launchResponse = { notification, action };
    },
  };
}
