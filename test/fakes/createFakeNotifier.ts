import { createFakePermission } from './createFakePermission';

const IOS_PENDING_LIMIT = 64;

export function createFakeNotifier() {
  const pending = new Map();
  let delivered = [];
  let deliveryListener = null;
  let tapListener = null;
  let launchLink = null;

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
    hasExactAlarmSetting: jest.fn(async () => false),
    openExactAlarmSettings: jest.fn(async () => {}),
    subscribeToDeliveries(listener) {
      deliveryListener = listener;
      return () => {
        deliveryListener = null;
      };
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchLink !== null) listener(launchLink);
      launchLink = null;
      return () => {
        tapListener = null;
      };
    },

    /** Soonest first. */
    getPendingNotifications,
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
    /** While the app is closed, the tap is kept for its next launch. */
    tapNotification({ link }) {
      if (tapListener) tapListener(link);
      else launchLink = link;
    },
  };
}
