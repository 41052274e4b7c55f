import { act } from '@testing-library/react-native';

import { setAppState } from './appState';

const MAX_STEP_COUNT = 300;

/** Runs pending promises, writes and short timers without moving the app's clock. */
export async function settleApp(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock and the timers together, as time passes with the app open. */
export async function advanceTime({ clock }, durationMs) {
  const stepMs = Math.max(1000, Math.ceil(durationMs / MAX_STEP_COUNT / 1000) * 1000);
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    const elapsedMs = Math.min(stepMs, remainingMs);
    clock.setNow(clock.getNow() + elapsedMs);
    await settleApp(elapsedMs);
  }
}

/** Moves the clock while JavaScript is suspended in the background, then resumes the app. */
export async function suspendApp({ clock }, durationMs) {
  await setAppState('background');
  clock.setNow(clock.getNow() + durationMs);
  await setAppState('active');
  await settleApp();
}
