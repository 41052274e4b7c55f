import { fireEvent, render, screen } from '@testing-library/react-native';

import { PressableArea } from '@/components/ui';
import { TapHistoryProvider } from '@/context/TapHistoryContext';

function renderControls(props) {
  const onPress = jest.fn();
  render(
    ['Finish', 'Undo'].map((label) => (
      <PressableArea key={label} accessibilityLabel={label} onPress={() => onPress(label)} {...props} />
    )),
    { wrapper: TapHistoryProvider },
  );
  return onPress;
}

function tapControl(label, timestamp, pageY = 600) {
  fireEvent(screen.getByLabelText(label), 'pressIn', { nativeEvent: { pageX: 200, pageY, timestamp } });
  fireEvent.press(screen.getByLabelText(label));
}

test('ignores a second tap that lands on the control that replaced the first', () => {
  const onPress = renderControls();
  tapControl('Finish', 10_000);
  tapControl('Undo', 10_150);
  expect(onPress.mock.calls).toEqual([['Finish']]);
});

test('accepts fast taps on one control', () => {
  const onPress = renderControls();
  tapControl('Finish', 20_000);
  tapControl('Finish', 20_150);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores a second tap on a control that is not repeatable', () => {
  const onPress = renderControls({ isRepeatable: false });
  tapControl('Finish', 20_000);
  tapControl('Finish', 20_150);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a fast tap on a control elsewhere', () => {
  const onPress = renderControls();
  tapControl('Finish', 30_000);
  tapControl('Undo', 30_150, 300);
  expect(onPress).toHaveBeenCalledTimes(2);
});
