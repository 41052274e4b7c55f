import { screen } from '@testing-library/react-native';

import { enterText } from '../../../test/support/interactions';

export const BRAINSTORM_LINK = 'plan?step=brainstorm';

export const getInput = () => screen.getByLabelText('Add a task');

export async function typeText(text) {
  await enterText('Add a task', text);
}

/** The titles of the mounted rows, sorted, because FlashList recycles rows out of order. */
export function listRowTitles() {
  return screen
    .queryAllByRole('checkbox', { name: /^Complete / })
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Complete ', ''))
    .sort();
}
