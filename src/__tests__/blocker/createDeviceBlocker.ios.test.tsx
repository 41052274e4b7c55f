import { requireNativeModule } from 'expo';

import { createDeviceBlocker } from '@/services/blocker/createDeviceBlocker';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('blocking is unsupported', () => {
  expect(createDeviceBlocker().isSupported).toBe(false);
});

test('the Android module is not loaded', () => {
  createDeviceBlocker();

  expect(requireNativeModule).not.toHaveBeenCalled();
});
