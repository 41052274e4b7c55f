import { clearNotifications, reconcileNotifications } from '@/effects/reconcileNotifications';
import { createFakeClock, TEST_NOW } from '@test/fakes/createFakeClock';
import { createFakeNotifier } from '@test/fakes/createFakeNotifier';

function createNotification(id, fields) {
  const fireAt = TEST_NOW + 60_000;
  return { id, channel: 'reminders', fireAt, title: 'Title', body: 'Body', link: 'today', ...fields };
}

let notifier;
let clock;
const reconcileExpected = (expected) => reconcileNotifications(notifier, clock, expected);

beforeEach(() => {
  notifier = createFakeNotifier();
  clock = createFakeClock();
});

test('does not schedule an unchanged notification again', async () => {
  await reconcileExpected([createNotification('a')]);
  await reconcileExpected([createNotification('a')]);
  expect(notifier.scheduleNotification).toHaveBeenCalledTimes(1);
});

test.each([{ fireAt: TEST_NOW + 120_000 }, { title: 'Renamed' }])(
  'replaces one that changed to %j',
  async (change) => {
    await reconcileExpected([createNotification('a')]);
    await reconcileExpected([createNotification('a', change)]);
    expect(notifier.getPendingNotifications()).toEqual([createNotification('a', change)]);
  },
);

test('cancels a notification that is no longer expected', async () => {
  await reconcileExpected([createNotification('a'), createNotification('b')]);
  await reconcileExpected([createNotification('b')]);
  expect(notifier.getPendingNotifications()).toEqual([createNotification('b')]);
});

test('does not cancel a due notification that the system has yet to deliver', async () => {
  await reconcileExpected([createNotification('a')]);
  clock.setNow(TEST_NOW + 60_000);
  await reconcileExpected([]);
  expect(notifier.deliverNotifications(clock.getNow())).toEqual([createNotification('a')]);
});

test('does not schedule within the next second, which iOS rejects', async () => {
  await reconcileExpected([createNotification('a', { fireAt: TEST_NOW + 900 })]);
  expect(notifier.scheduleNotification).not.toHaveBeenCalled();
});

test('replaces a full schedule without exceeding the limit of iOS', async () => {
  const createSchedule = (prefix) =>
    Array.from({ length: 60 }, (_, index) => createNotification(prefix + index));
  await reconcileExpected(createSchedule('old'));
  await reconcileExpected(createSchedule('new'));
  expect(notifier.getPendingNotifications()).toEqual(createSchedule('new'));
});

test('a clear that starts during a pass still leaves nothing pending', async () => {
  await Promise.all([reconcileExpected([createNotification('a')]), clearNotifications(notifier)]);
  expect(notifier.getPendingNotifications()).toEqual([]);
});

test('a failed pass does not block the next one', async () => {
  notifier.scheduleNotification.mockRejectedValueOnce(new Error('alarm limit'));
  await expect(reconcileExpected([createNotification('a')])).rejects.toThrow('alarm limit');
  await reconcileExpected([createNotification('a')]);
  expect(notifier.getPendingNotifications()).toEqual([createNotification('a')]);
});
