import NetInfo from '@react-native-community/netinfo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { deviceClock } from '@/services/clock/deviceClock';
import { createDeviceConnectivity } from '@/services/connectivity/createDeviceConnectivity';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn(() => ({ remove() {} })) } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describe('deviceClock', () => {
  beforeAll(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 12) }));
  afterAll(() => jest.useRealTimers());
  beforeEach(() => {
    jest.advanceTimersByTime(60_000);
    getCalendars.mockClear().mockReturnValue([{ timeZone: 'Europe/London' }]);
  });

  test('rereads the system time zone in a new minute', () => {
    deviceClock.getTimeZone();
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    jest.advanceTimersByTime(60_000);
    expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
  });

  test('rereads the system time zone on resume', () => {
    deviceClock.getTimeZone();
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
  });

  test('makes one native call in a minute', () => {
    deviceClock.getTimeZone();
    jest.advanceTimersByTime(30_000);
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
