import { writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseJson from '../../firebase.json';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { LOOPBACK_HOST, type EmulatorProject } from './emulatorProjects';

/** Writes firebase.json plus the emulators' addresses, which the CLI reads only from a file, and returns its path. */
export function writeEmulatorConfig({ projectId, ports }: EmulatorProject, appHost: string): string {
  const emulators = {
    auth: { host: appHost, port: ports.auth },
    functions: { host: appHost, port: ports.functions },
    firestore: { host: LOOPBACK_HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    ui: { enabled: false },
  };
  // The CLI resolves the rules and functions relative to this file.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${projectId}.json`);
  writeFileSync(configPath, JSON.stringify({ ...firebaseJson, emulators }, null, 2));
  return configPath;
}
