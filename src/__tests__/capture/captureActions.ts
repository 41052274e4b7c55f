import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { enterText } from '@test/support/interactions';
import { readStoredRecords, renderApp, settleApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

export const BRAINSTORM_LINK = 'plan?step=brainstorm';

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

/** Swipes the only row. */
export async function swipeRow(direction) {
  act(() => screen.UNSAFE_getByType(ReanimatedSwipeable).props.onSwipeableWillOpen(direction));
  await settleApp();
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
