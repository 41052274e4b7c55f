import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';
import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { mockSystemEvents } from '@test/support/appState';

import { createEmulatorClient } from './createEmulatorClient';
import { listFirestoreDocuments } from './listFirestoreDocuments';
import { waitUntil } from './waitUntil';

const FIND_TIMEOUT_MS = 45_000;

// These tests use real timers, since the emulators answer in real time.
configure({ asyncUtilTimeout: FIND_TIMEOUT_MS });
jest.setTimeout(4 * FIND_TIMEOUT_MS);

beforeEach(() => {
  global.fetch = jest.fn(global.nodeFetch);
});

/** A fresh install with fake device services and the real Firebase SDK. */
export function createEmulatorPhone() {
  const { auth, functions } = createEmulatorClient();
  // Delete data compares the records' times with the server's, so the clock is real.
  const clock = { ...createFakeClock(), getNow: Date.now };
  return { ...createFakeServices({ clock }), auth, functions, billing: createDeviceBilling(functions) };
}

/** Offline, every request fails as it does without a network. */
export async function setOnline(phone, isOnline: boolean) {
  jest
    .mocked(fetch)
    .mockImplementation(
      isOnline ? global.nodeFetch : () => Promise.reject(new TypeError('Network request failed')),
    );
  await act(async () => phone.connectivity.setOnline(isOnline));
}

export function launchApp(phone) {
  mockSystemEvents();
  render(<App services={phone} />);
}

export async function closeApp() {
  await screen.unmountAsync();
}

export async function pressWhenShown(label: string) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

/** Fills and submits the open sign-in form. */
export async function submitCredentials({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressWhenShown('Sign in');
}

/** Launches a fresh install, signs in and waits for Today. */
export async function launchSignedIn(phone, credentials) {
  launchApp(phone);
  await pressWhenShown('Sign in');
  await submitCredentials(credentials);
  await screen.findByLabelText('Settings');
}

export async function addTasksInBrainstorm(titles: string[]) {
  await pressWhenShown('Plan');
  const input = await screen.findByLabelText('Add a task');
  for (const title of titles) {
    fireEvent.changeText(input, title);
    await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text: title } }));
    await screen.findByText(title);
  }
}

export async function waitForFirestoreTasks(uid: string, taskCount: number) {
  const countTasks = async () =>
    (await listFirestoreDocuments(uid)).filter(({ path }) => path.includes('/task:')).length;
  await act(() => waitUntil(async () => (await countTasks()) === taskCount));
}
