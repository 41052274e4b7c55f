import { requireNativeModule } from 'expo';

import { createDeviceBlocker } from '@/services/blocker/createDeviceBlocker';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('blocking is unsupported, and the Android module is not loaded', () => {
  expect(createDeviceBlocker().isSupported).toBe(false);
  expect(requireNativeModule).not.toHaveBeenCalled();
});
