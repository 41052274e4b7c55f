import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { createAccountManager } from '@/account/createAccountManager';

import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { updateTask } from '../support/phones';
import { seedTask } from '../support/seeds';
import { createEmulatorAccount, createEmulatorClient } from './support/createEmulatorClient';
import { waitUntil } from './support/waitUntil';

const TASKS_PER_CLIENT = 20;
/** One client makes each edit to the same task. The last two conflict. */
const EDITS = [
  { status: 'done' },
  { notes: 'Noted' },
  { estimateMin: 45 },
  { title: 'First' },
  { title: 'Second' },
];

const cleanups = [];

afterAll(() => cleanups.forEach((cleanup) => cleanup()));

async function createClient(credentials) {
  const queryClient = new QueryClient();
  const services = {
    ...createEmulatorClient(),
    storage: createFakeStorage(),
    clock: { ...createFakeClock(), getNow: Date.now },
    createId: randomUUID,
    installationId: randomUUID(),
    reportError: jest.fn(),
    connectivity: createFakeConnectivity(),
  };
  const manager = createAccountManager(services, queryClient);
  cleanups.push(manager.dispose, () => queryClient.clear());
  await manager.launch();
  await manager.signIn(credentials);
  return { ...services, manager, records: manager.state.getState().workspace.records };
}

/** Five transactions on one account can time out on each other's locks, and the app then retries. */
function syncConcurrently(clients) {
  return Promise.all(
    clients.map(({ manager }) =>
      waitUntil(async () => {
        await manager.syncNow();
        return manager.syncStatus.getState().phase === 'synced';
      }),
    ),
  );
}

function listTasks({ records }) {
  return [...records.listAll('task')].sort((first, second) => first.id.localeCompare(second.id));
}

test('five clients that push at the same time converge and lose no edit', async () => {
  const { credentials } = await createEmulatorAccount();
  const clients = [];
  for (let index = 0; index < EDITS.length; index++) clients.push(await createClient(credentials));
  seedTask(clients[0], { id: 'shared', title: 'Shared' });
  await syncConcurrently([clients[0]]);
  await syncConcurrently(clients);

  clients.forEach((client, clientIndex) => {
    updateTask(client, 'shared', EDITS[clientIndex]);
    for (let index = 0; index < TASKS_PER_CLIENT; index++)
      seedTask(client, { title: `${clientIndex}.${index}` });
  });
  await syncConcurrently(clients);
  await syncConcurrently(clients);

  const expectedTasks = listTasks(clients[0]);
  for (const client of clients) expect(listTasks(client)).toEqual(expectedTasks);
  expect(expectedTasks).toHaveLength(1 + EDITS.length * TASKS_PER_CLIENT);
  expect(clients[0].records.getRecord('task', 'shared')).toMatchObject({
    status: 'done',
    notes: 'Noted',
    estimateMin: 45,
    title: expect.stringMatching(/First|Second/),
  });
}, 180_000);
