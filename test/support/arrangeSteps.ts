import { screen } from '@testing-library/react-native';

import { TEST_TODAY } from '../fakes/createFakeClock';

export const TIMEBOX_STEP_LINK = 'plan?step=timebox';

/** `time` today, under the default fake clock. */
export function getTodayTime(time) {
  return Date.parse(`${TEST_TODAY}T${time}:00Z`);
}

/** The outlined timeboxes, each as "Title, 09:00 – 09:30". */
export function listProposedTimeboxes() {
  return screen
    .queryAllByLabelText(/, proposed$/)
    .map(({ props }) => props.accessibilityLabel.replace(', proposed', ''));
}

/** Answers aiSchedule with `[title, start, end]` rows. */
export function registerScheduleReply({ backend }, rows) {
  backend.registerFunction('aiSchedule', (_uid, { tasks }) =>
    rows.map(([title, start, end]) => ({
      taskId: tasks.find((task) => task.title === title).id,
      start: getTodayTime(start),
      end: getTodayTime(end),
    })),
  );
}
