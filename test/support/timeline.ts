import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMinuteHeight, GRID_PADDING } from '@/components/timeline/useTimelineMetrics';
import { toMinuteOfDay } from '@/domain/dates/wallClock';

import { seedTask, seedTimebox } from './seeds';
import { settleApp } from './time';

/** Tall enough to show the whole day, so that no drag has to scroll. */
const VISIBLE_HEIGHT = 10_000;
const DROP_DURATION_MS = 300;

/** Seeds a task and its timebox. The timebox's id is the task's title without spaces. */
export function seedTaskWithTimebox(context, title, time, { durationMinutes = 30, ...timeboxFields } = {}) {
  const { date } = timeboxFields;
  const taskId = seedTask(context, { title, estimateMin: durationMinutes, ...(date && { date }) });
  seedTimebox(context, { id: title.replaceAll(' ', ''), taskId, time, durationMinutes, ...timeboxFields });
  return taskId;
}

/** The accessibility label of each timebox, such as "Report, 10:00 – 10:30, planned". */
export function listTimeboxLabels() {
  return screen
    .queryAllByLabelText(/ – .*, (planned|active|done|missed)/)
    .map(({ props }) => props.accessibilityLabel);
}

function getDistance(minutes) {
  return minutes * getMinuteHeight(Dimensions.get('window').fontScale);
}

/** The y of `time`'s line on the linear grid. */
export function getTimeY(time) {
  return GRID_PADDING + getDistance(toMinuteOfDay(time));
}

/** The y of an absolute view, or of the day's first box. */
export function getTop(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.top ?? style?.marginTop ?? getTop(element.parent);
}

/** Lays the timeline out tall enough for the whole day, which mounts all of its content. */
export function showWholeDay() {
  fireEvent(screen.getByTestId('timeline-visible-area'), 'layout', {
    nativeEvent: { layout: { height: VISIBLE_HEIGHT } },
  });
}

async function dragView(id, { touchY, distance, finalState = State.END }) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${id}`), [
      { state: State.BEGAN, y: touchY, absoluteY: 0 },
      { state: State.ACTIVE, y: touchY, absoluteY: 0 },
      { absoluteY: distance },
      { state: finalState, absoluteY: distance },
    ]),
  );
  await settleApp(DROP_DURATION_MS);
}

export function dragTimebox(id, minutes, { finalState } = {}) {
  return dragView(id, { touchY: 1, distance: getDistance(minutes), finalState });
}

/** Drags the bottom edge of a timebox that is `fromMinutes` long. */
export function resizeTimebox(id, { fromMinutes, toMinutes }) {
  return dragView(id, {
    touchY: getDistance(fromMinutes) - 4,
    distance: getDistance(toMinutes - fromMinutes),
  });
}

/** Drops a task from the tray on `time`, or back on the tray when `time` is null. */
export function dragTaskFromTray(taskId, time) {
  showWholeDay();
  return dragView(taskId, { touchY: 0, distance: time === null ? 20 : getTimeY(time) - VISIBLE_HEIGHT });
}
