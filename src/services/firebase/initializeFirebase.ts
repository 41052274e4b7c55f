import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from './FirebaseClients';
import type { FirebaseSettings } from '../readReleaseSettings';

/** Each `appName` has its own signed-in user. */
export function initializeFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(settings, appName);
  return { auth: initializeAuth(app, { persistence }), functions: getFunctions(app) };
}
