import { TEST_PROJECT, LOOPBACK_HOST } from '../../../dev/emulators/emulatorProjects';

const { projectId, ports } = TEST_PROJECT;
const DOCUMENTS_PATH = `projects/${projectId}/databases/(default)/documents`;

/** Lists every document below `users/{uid}` with the emulator's REST API, independently of the functions. */
export async function listFirestoreDocuments(uid: string): Promise<{ path: string; json: string }[]> {
  const userPath = `${DOCUMENTS_PATH}/users/${uid}`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.firestore}/v1/${userPath}:runQuery`, {
    method: 'POST',
    // The emulator's documented token for administrative access.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok)
    throw new Error(`runQuery failed with status ${response.status}: ${await response.text()}`);
  return (await response.json())
    .filter(({ document }) => document?.name.startsWith(`${userPath}/`))
    .map(({ document }) => ({
      path: document.name.slice(userPath.length + 1),
      json: JSON.stringify(document.fields),
    }));
}
