import { readFileSync } from 'node:fs';
import { requireNativeModule } from 'expo';

import { createDeviceBlocker } from '@/services/blocker/createDeviceBlocker';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const moduleSource = readFileSync(
  'modules/app-blocker/android/src/main/java/expo/modules/appblocker/AppBlockerModule.kt',
  'utf8',
);
const [, moduleName] = moduleSource.match(/\bName\("(\w+)"\)/);
const functionNames = [...moduleSource.matchAll(/AsyncFunction.*\("(\w+)"\)/g)].map(([, name]) => name);

const nativeModule = Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => name)]));
requireNativeModule.mockImplementation((name) => (name === moduleName ? nativeModule : undefined));

test('blocking is supported', () => {
  expect(createDeviceBlocker().isSupported).toBe(true);
});

test('the blocker has exactly the functions that the Kotlin module defines', () => {
  expect(Object.keys(createDeviceBlocker()).sort()).toEqual(['isSupported', ...functionNames].sort());
});

test.each(functionNames)('%s returns the result of its native function', async (name) => {
  await expect(createDeviceBlocker()[name]()).resolves.toBe(name);
});

test('setSession passes the session on', async () => {
  await createDeviceBlocker().setSession({ id: 'session-1' });

  expect(nativeModule.setSession).toHaveBeenLastCalledWith({ id: 'session-1' });
});
