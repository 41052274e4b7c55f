import { getCurrentEntry } from '@/domain/widgets/widgetSnapshot';

export function createFakeWidgets() {
  let snapshot = null;
  return {
    updateSnapshot: jest.fn(async (nextSnapshot) => {
      snapshot = nextSnapshot;
    }),
    requestPinWidget: jest.fn(async () => true),
    /** What the home screen shows at `now`, whether or not the app is running. */
    getContent: (now) => getCurrentEntry(snapshot, now).content,
  };
}
