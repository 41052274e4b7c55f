import NetInfo from '@react-native-community/netinfo';
import { getCalendars } from 'expo-localization';

import { deviceClock } from '@/services/clock/deviceClock';
import { createDeviceConnectivity } from '@/services/connectivity/createDeviceConnectivity';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describe('deviceClock', () => {
  test('rereads the system time zone after a microtask', async () => {
    getCalendars
      .mockReturnValueOnce([{ timeZone: 'Europe/London' }])
      .mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);
    expect(deviceClock.getTimeZone()).toBe('Europe/London');
    await Promise.resolve();
    expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
  });

  test('makes one native call in a synchronous run', () => {
    getCalendars.mockClear().mockReturnValue([{ timeZone: 'Europe/London' }]);
    deviceClock.getTimeZone();
    deviceClock.is24HourClock();
    expect(getCalendars).toHaveBeenCalledTimes(1);
  });

  test('uses the UTC offset when Intl rejects the zone name', () => {
    getCalendars.mockReturnValue([{ timeZone: 'Unknown/Zone' }]);
    expect(deviceClock.getTimeZone()).toMatch(/^[+-]\d\d:\d\d$/);
  });
});

describe('device connectivity', () => {
  test('turns off the reachability polling', () => {
    createDeviceConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as online: %s', (isConnected, expected) => {
    const listener = jest.fn();
    createDeviceConnectivity().subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenCalledWith(expected);
  });
});
