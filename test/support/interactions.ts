import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './time';

/** Long enough for a screen transition to finish. */
export const TRANSITION_DURATION_MS = 700;

/** Presses the control with this accessibility label (a string or a RegExp). */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settleApp(TRANSITION_DURATION_MS);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
