import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createDeviceSharing } from '@/services/sharing/createDeviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};

beforeEach(() => jest.resetAllMocks());

test('shares the captured file as a PNG', async () => {
  captureRef.mockResolvedValue('file:///cache/capture.png');
  await createDeviceSharing().shareView(VIEW, 'January');
  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'tmpfile' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/capture.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'January',
  });
});

test('rejects without opening the share sheet when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('out of memory'));
  await expect(createDeviceSharing().shareView(VIEW, 'January')).rejects.toThrow('out of memory');
  expect(shareAsync).not.toHaveBeenCalled();
});
