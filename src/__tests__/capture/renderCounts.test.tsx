import { fireEvent, screen } from '@testing-library/react-native';

import { CaptureInput } from '@/components/capture/CaptureInput';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { GroupedRow } from '@/components/tasks/GroupedRow';
import { SwipeActionPanel } from '@/components/tasks/SwipeActionPanel';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { addTask } from '@test/support/addTask';
import { pressControl } from '@test/support/interactions';
import { settleApp } from '@test/support/renderApp';

import { getInput, listRowTitles, openBrainstormWithTasks, typeText } from './captureActions';

// The calls of each wrapped component count its renders. A row has one GroupedRow and one CheckCircle.
jest.mock('@/components/capture/CaptureInput', () => ({
  CaptureInput: jest.fn(jest.requireActual('@/components/capture/CaptureInput').CaptureInput),
}));
jest.mock('@/components/sync/SyncBanner', () => ({
  SyncBanner: jest.fn(jest.requireActual('@/components/sync/SyncBanner').SyncBanner),
}));
jest.mock('@/components/tasks/GroupedRow', () => ({
  GroupedRow: jest.fn(jest.requireActual('@/components/tasks/GroupedRow').GroupedRow),
}));
jest.mock('@/components/ui/CheckCircle', () => ({
  CheckCircle: jest.fn(jest.requireActual('@/components/ui/CheckCircle').CheckCircle),
}));

async function openList(taskCount, account) {
  const tasks = Array.from({ length: taskCount }, (_, index) => ({ title: `Task ${index}` }));
  await openBrainstormWithTasks(tasks, account);
  [CaptureInput, SyncBanner, GroupedRow, CheckCircle].forEach((component) => component.mockClear());
}

function listRenderedCheckLabels() {
  return CheckCircle.mock.calls.map(([props]) => props.accessibilityLabel);
}

describe('with 1,000 rows', () => {
  beforeEach(() => openList(1000));

  test('only the rows near the viewport are mounted', () => {
    expect(screen.getByText('1,000 tasks · 500h')).toBeVisible();
    expect(listRowTitles().length).toBeLessThan(25);
  });

  test('no swipe action is mounted before a swipe', () => {
    expect(screen.UNSAFE_queryAllByType(SwipeActionPanel)).toEqual([]);
  });

  test('focusing the input mounts the last row, which the next task will follow', async () => {
    fireEvent(getInput(), 'focus');
    await settleApp(1000);
    expect(listRowTitles().at(-1)).toBe('Task 999');
  });

  test('a keystroke re-renders no row', async () => {
    await typeText('Dentist 3pm');
    expect(GroupedRow).not.toHaveBeenCalled();
  });

  test('a check re-renders one row', async () => {
    await pressControl('Complete Task 3');
    expect(GroupedRow).toHaveBeenCalledTimes(1);
    expect(listRenderedCheckLabels()).toEqual(['Complete Task 3']);
  });

  test('a check does not re-render the input', async () => {
    await pressControl('Complete Task 3');
    expect(CaptureInput).not.toHaveBeenCalled();
  });
});

test('an add renders the new row, and only the frame of the row that was last', async () => {
  await openList(12);
  await addTask('Stamps');
  expect(GroupedRow).toHaveBeenCalledTimes(2);
  expect(listRenderedCheckLabels()).toEqual(['Complete Stamps']);
});

test('a write that waits to sync does not re-render the sync banner', async () => {
  await openList(12, 'free');
  await addTask('Stamps');
  expect(screen.getByLabelText('Complete Stamps')).toBeOnTheScreen();
  expect(SyncBanner).not.toHaveBeenCalled();
});
