import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from './createRoutineFields';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let isKeptAwake = false;

useKeepAwake.mockImplementation(function useFakeKeepAwake() {
  useEffect(() => {
    isKeptAwake = true;
    return () => {
      isKeptAwake = false;
    };
  }, []);
});

beforeEach(async () => {
  await renderApp({
    link: 'routines',
    seed: (context) => seedRecord(context, 'routine', createRoutineFields()),
  });
  await pressControl('Start Morning');
});

test('the screen stays on while a routine runs', () => {
  expect(isKeptAwake).toBe(true);
});

test.each(['Pause', 'Minimise'])('the screen may lock again after %s', async (label) => {
  await pressControl(label);
  expect(isKeptAwake).toBe(false);
});
