import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { enterText } from '@test/support/interactions';
import { readStoredRecords, renderApp, settleApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

export const BRAINSTORM_LINK = 'plan?step=brainstorm';
const CLOSE_DURATION_MS = 300;

export function openBrainstormWithTasks(tasks, account = 'guest') {
  return renderApp({
    link: BRAINSTORM_LINK,
    account,
    seed: (context) => tasks.forEach((task) => seedTask(context, task)),
  });
}

export async function listStoredTasks(services) {
  return (await readStoredRecords(services)).listAll('task');
}

export const getInput = () => screen.getByLabelText('Add a task');

export async function typeText(text) {
  await enterText('Add a task', text);
}

/** Drags the only row by `translationX`, and releases it. */
export async function dragRow(translationX, { velocityX = 0, finalState = State.END } = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('task-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: finalState, translationX, velocityX },
    ]),
  );
  await settleApp(CLOSE_DURATION_MS);
}

export function swipeRow(direction) {
  return dragRow(direction === 'right' ? 140 : -140);
}

/** FlashList positions each of its cells absolutely, with a `top` style. */
function getRowTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

/** The titles of the mounted rows from top to bottom, which differs from tree order once rows are recycled. */
export function listRowTitles() {
  return screen
    .queryAllByRole('checkbox', { name: /^Complete / })
    .sort((first, second) => getRowTop(first) - getRowTop(second))
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Complete ', ''));
}
