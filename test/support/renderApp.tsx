import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices } from '../fakes/createFakeServices';
import { mockSystemEvents } from './appState';
import { settleApp } from './time';
import { prepareWorkspace } from './workspaces';

export { openLink, setAppState } from './appState';
export { TEST_CREDENTIALS } from './phones';
export { advanceTime, settleApp, suspendApp } from './time';
export { readStoredRecords } from './workspaces';

/** Long enough for the history to load and the first sync to finish. */
const LAUNCH_DURATION_MS = 1500;

async function launchApp(services, link) {
  mockSystemEvents(link);
  render(<App services={services} />);
  await settleApp();
  await settleApp(LAUNCH_DURATION_MS);
  return services;
}

/**
 * Renders the real App under fake timers and returns its services. `account` is 'guest', 'free', 'pro' or
 * 'none' (a fresh install), `seed` receives a WriteContext, and `link` is a path such as 'plan?step=timebox'.
 */
export async function renderApp({ services = createFakeServices(), account = 'guest', seed, link } = {}) {
  jest.useFakeTimers();
  mockSystemEvents(link);
  if (account !== 'none') await prepareWorkspace(services, account, seed);
  return launchApp(services, link);
}

/** Ends the process, moves the clock by `afterMs` and launches again on the same storage. */
export async function relaunchApp(services, { afterMs = 0, link } = {}) {
  await settleApp();
  screen.unmount();
  services.clock.setNow(services.clock.getNow() + afterMs);
  return launchApp(services, link);
}
