import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { FUNCTIONS_DIRECTORY } from '../scripts/paths';
import { LOOPBACK_HOST, type EmulatorProject } from './emulatorProjects';

/** The CLI prompts for a missing parameter, and calls Secret Manager for a missing secret. */
export function writeFunctionParameters({ projectId, modelPort }: EmulatorProject): void {
  writeFileSync(
    path.join(FUNCTIONS_DIRECTORY, `.env.${projectId}`),
    `LANGUAGE_MODEL_URL=http://${LOOPBACK_HOST}:${modelPort}/v1/chat/completions\nLANGUAGE_MODEL_NAME=stand-in\n`,
  );
  writeFileSync(path.join(FUNCTIONS_DIRECTORY, '.secret.local'), 'LANGUAGE_MODEL_KEY=stand-in\n');
}
