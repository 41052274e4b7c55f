import { context as createBuildContext } from 'esbuild';
import { getAuth } from 'firebase-admin/auth';
import { parseArgs } from 'node:util';

import { functionsBuildOptions } from '../../firebase/functions/buildOptions';
import { writeEntitlement } from '../../firebase/functions/src/store/entitlements';
import { DEV_PROJECT, LOOPBACK_HOST } from '../emulators/emulatorProjects';
import { initializeEmulatorAdmin } from '../emulators/initializeEmulatorAdmin';
import { startEmulators } from '../emulators/startEmulators';
import { METRO_PORT, PREVIEW_URL } from '../previewAddress';
import { seedTestLogins } from '../seed/seedTestLogins';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { startBillingServer } from '../servers/billingServer';
import { startModelServer } from '../servers/modelServer';
import { BILLING_PORT, MODEL_PORT } from '../servers/ports';
import { assertPortsAreFree } from './prerequisites';
import { runScript, type ScriptContext } from './runScript';
import { startExpo } from './startExpo';
import { waitForServer } from './waitForServer';

/** The Functions emulator reloads the bundle when it changes. */
async function watchFunctions(context: ScriptContext): Promise<void> {
  const buildContext = await createBuildContext(functionsBuildOptions);
  context.addCleanup(() => buildContext.dispose());
  await buildContext.watch();
}

/** The servers run in this process, so they need no cleanup. */
async function startStandIns(appHost: string): Promise<void> {
  await startModelServer({ port: MODEL_PORT });
  await startBillingServer({
    host: appHost,
    port: BILLING_PORT,
    writeEntitlement,
    findUid: async (email) => (await getAuth().getUserByEmail(email)).uid,
  });
}

function printSummary(logPath: string): void {
  const { auth, firestore, functions } = DEV_PROJECT.ports;
  const lines = [
    '',
    'Tidebox is ready. Press Ctrl-C to stop.',
    `  Browser preview and Metro  ${PREVIEW_URL}`,
    `  Auth emulator              http://${LOOPBACK_HOST}:${auth}`,
    `  Firestore emulator         http://${LOOPBACK_HOST}:${firestore}`,
    `  Functions emulator         http://${LOOPBACK_HOST}:${functions}`,
    `  Billing stand-in           http://${LOOPBACK_HOST}:${BILLING_PORT}`,
    `  Model stand-in             http://${LOOPBACK_HOST}:${MODEL_PORT}`,
    `  Emulator log               ${logPath}`,
    `Test logins, with password ${TEST_PASSWORD}`,
    ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(27)}${description}`),
    '',
  ];
  console.log(lines.join('\n'));
}

void runScript(async (context) => {
  const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const appHost = isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST;
  await assertPortsAreFree(LOOPBACK_HOST, { Metro: METRO_PORT, billing: BILLING_PORT, model: MODEL_PORT });

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(context, DEV_PROJECT, { appHost, shouldPersistData: true });
  await watchFunctions(context);
  initializeEmulatorAdmin(DEV_PROJECT);
  await seedTestLogins();
  await startStandIns(appHost);

  const metroHost = isLanEnabled ? 'lan' : 'localhost';
  const metro = startExpo(context, [
    'start',
    '--dev-client',
    '--port',
    String(METRO_PORT),
    '--host',
    metroHost,
  ]);
  if (!(await waitForServer(metro, async () => (await fetch(`${PREVIEW_URL}/status`)).ok))) {
    throw new Error(`Metro did not start on port ${METRO_PORT}.`);
  }
  printSummary(emulators.logPath);

  return Promise.race([
    metro.exitCode,
    emulators.exitCode.then(() => {
      throw new Error(`The Firebase emulators stopped. See ${emulators.logPath}.`);
    }),
  ]);
});
