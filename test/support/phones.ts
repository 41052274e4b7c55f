import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';

import { createAccountManager } from '@/account/createAccountManager';
import { createErrorLog } from '@/services/errorLog/createErrorLog';

import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeStorage } from '../fakes/createFakeStorage';

export const TEST_CREDENTIALS = { email: 'planner@example.com', password: 'correct-horse' };
export const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'battery-staple' };

const createdPhones = [];

/** The account manager of one phone, without screens. It is also a WriteContext for the open workspace. */
export function createPhone({
  clock = createFakeClock(),
  backend = createFakeBackend({ clock }),
  storage = createFakeStorage(),
  createId = randomUUID,
} = {}) {
  const connectivity = createFakeConnectivity();
  const services = {
    ...createErrorLog(createFakeStorage(), clock),
    storage,
    clock,
    createId,
    installationId: randomUUID(),
    connectivity,
    ...backend.createClient({ connectivity }),
  };
  let queryClient;

  const phone = {
    backend,
    manager: undefined,
    get records() {
      return phone.manager.state.getState().workspace.records;
    },
    get localValues() {
      return phone.manager.state.getState().workspace.localValues;
    },
    getStatus: () => phone.manager.syncStatus.getState(),
    syncNow: () => phone.manager.syncNow(),
    /** Also a relaunch. Resolves at the first screen, before the history is loaded. */
    async launch() {
      phone.dispose();
      queryClient = new QueryClient();
      queryClient.mount();
      phone.manager = createAccountManager(services, queryClient);
      await phone.manager.launch();
    },
    dispose() {
      phone.manager?.dispose();
      queryClient?.unmount();
    },
  };
  createdPhones.push(phone);
  return Object.assign(phone, services);
}

export function disposePhones() {
  createdPhones.splice(0).forEach((phone) => phone.dispose());
}

export function waitForHistory({ records }) {
  return new Promise((resolve) => {
    const resolveIfLoaded = () => records.isHistoryLoaded() && resolve();
    records.subscribe(resolveIfLoaded);
    resolveIfLoaded();
  });
}

/** Saves, relaunches and waits for the history. */
export async function relaunchPhone(phone) {
  await phone.records.flush();
  await phone.launch();
  await waitForHistory(phone);
}

export async function createGuestPhone(options) {
  const phone = createPhone(options);
  await phone.launch();
  await phone.manager.continueAsGuest();
  await waitForHistory(phone);
  return phone;
}

/** `phoneCount` phones that are signed in to one account and have synced. */
export async function createAccountPhones(phoneCount = 1) {
  const clock = createFakeClock();
  const backend = createFakeBackend({ clock });
  const { uid } = backend.createUser(TEST_CREDENTIALS);
  const phones = Array.from({ length: phoneCount }, () => createPhone({ clock, backend }));
  for (const phone of phones) {
    await phone.launch();
    await phone.manager.signIn(TEST_CREDENTIALS);
    await phone.syncNow();
  }
  return { clock, backend, uid, phones };
}

/** Syncs each phone twice, so that every phone has every other phone's changes. */
export async function syncPhones(phones) {
  for (const phone of [...phones, ...phones]) await phone.syncNow();
}

export function updateTask({ records }, id, fields) {
  return records.write([{ operation: 'update', type: 'task', id, fields }]);
}

export function deleteTask({ records }, id) {
  return records.write([{ operation: 'delete', type: 'task', id }]);
}

export function listTaskTitles({ records }) {
  return records
    .listAll('task')
    .map((task) => task.title)
    .sort();
}

export function findStorageKeys({ storage }, pattern) {
  return [...storage.values.keys()].filter((key) => pattern.test(key));
}

export function isTextStored({ storage }, text) {
  return [...storage.values.values()].some((value) => value.includes(text));
}
