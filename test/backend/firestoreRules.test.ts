import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, TEST_PROJECT } from '../../dev/emulators/emulatorProjects';

const OWNER_PATHS = [
  'users/owner',
  'users/owner/epochs/0/records/task:a',
  'users/owner/epochs/0/records/insight:day_2027-01-12',
  'users/owner/private/entitlement',
  'users/owner/private/aiUsage',
];
const PERMISSION_DENIED = { code: 'permission-denied' };

let environment: RulesTestEnvironment;
let databases;

// The emulator has loaded the rules file that firebase.json deploys.
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: TEST_PROJECT.projectId,
    firestore: { host: LOOPBACK_HOST, port: TEST_PROJECT.ports.firestore },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await Promise.all(OWNER_PATHS.map((path) => database.doc(path).set({ revision: 1 })));
  });
  databases = {
    'the owner': environment.authenticatedContext('owner').firestore(),
    'another user': environment.authenticatedContext('other').firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(OWNER_PATHS)('%s', (path) => {
  test('the owner reads it', async () => {
    expect((await databases['the owner'].doc(path).get()).data()).toEqual({ revision: 1 });
  });

  test.each(['another user', 'a signed-out client'])('%s cannot read it', async (client) => {
    await expect(databases[client].doc(path).get()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['the owner', 'another user', 'a signed-out client'])('%s cannot update it', async (client) => {
    await expect(databases[client].doc(path).update({ pro: true })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['the owner', 'another user', 'a signed-out client'])('%s cannot delete it', async (client) => {
    await expect(databases[client].doc(path).delete()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

test.each(['users/other', 'users/other/private/entitlement', 'users/other/private/role', 'roles/other'])(
  'a user cannot create %s for themselves',
  async (path) => {
    const write = databases['another user'].doc(path).set({ pro: true, role: 'admin' });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

test('a user cannot list the users', async () => {
  await expect(databases['the owner'].collection('users').get()).rejects.toMatchObject(PERMISSION_DENIED);
});

test('a user cannot query the records of all users', async () => {
  await expect(databases['the owner'].collectionGroup('records').get()).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});
