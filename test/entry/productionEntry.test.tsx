import './loadExampleEnvironment';
import './mockNativeLibraries';
import '../../index';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getApps } from 'firebase/app';

import { mockSystemEvents } from '../support/appState';
import { pressControl } from '../support/interactions';
import { settleApp } from '../support/time';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');

const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
const splashHoldCount = jest.mocked(preventAutoHideAsync).mock.calls.length;

async function launchApp() {
  jest.useFakeTimers();
  mockSystemEvents();
  await AsyncStorage.clear();
  render(<Root />);
  await settleApp();
}

test('holds the splash screen before the first render', () => {
  expect(splashHoldCount).toBe(1);
});

test('opens on the welcome screen', async () => {
  await launchApp();

  expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
});

test('a guest opens every tab without starting Firebase', async () => {
  await launchApp();

  await pressControl('Continue without account');
  for (const tab of ['Plan', 'Routines', 'Habits', 'Insights', 'Today']) await pressControl(tab);

  expect(screen.getByLabelText('Plan your day')).toBeOnTheScreen();
  expect(getApps()).toEqual([]);
});
