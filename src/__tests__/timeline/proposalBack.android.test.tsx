import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

test('the back button dismisses a preview and changes nothing', async () => {
  await renderApp({ seed: (context) => seedTaskWithTimebox(context, 'Email', '08:00') });
  await pressControl('Shift my day');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByLabelText('Shift')).toBeNull();
  expect(listTimeboxLabels()).toEqual(['Email, 08:00 – 08:30, missed']);
});
