import { fireEvent, screen } from '@testing-library/react-native';

import { enterText } from './interactions';
import { settleApp } from './time';

/** Types `text` into the visible capture input and presses Return. */
export async function addTask(text) {
  await enterText('Add a task', text);
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing', { nativeEvent: { text } });
  await settleApp();
}
