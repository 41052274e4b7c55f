import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** `versionArgument` must make `command` exit with status 0. */
export function assertCommandRuns(
  command: string,
  versionArgument: string,
  installInstructions: string,
): void {
  const { status } = spawnSync(command, [versionArgument], {
    stdio: 'ignore',
    env: { ...process.env, NO_UPDATE_NOTIFIER: '1' },
  });
  if (status !== 0) throw new Error(`Command "${command}" is not available. ${installInstructions}`);
}

/** The keys of `ports` name the servers in the error message. */
export async function assertPortsAreFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [serverName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${serverName}) is in use. Stop the process that listens on it.`);
    });
    await once(server.close(), 'close');
  }
}
