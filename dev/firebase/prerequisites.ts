import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

/** Throws an error that names each missing tool. */
export function assertToolsInstalled(): void {
  const missingTools = [
    !which.sync('firebase', { nothrow: true }) && 'the Firebase CLI (`firebase`)',
    // macOS has a `java` on PATH that fails until a runtime is installed.
    spawnSync('java', ['-version']).status !== 0 && 'Java (`java`)',
  ].filter(Boolean);
  if (missingTools.length > 0) {
    throw new Error(`Not found on PATH: ${missingTools.join(' and ')}. See the README.`);
  }
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} (${name}) is in use. Is \`npm run dev\` already running?`, {
        cause,
      });
    }
    await once(server.close(), 'close');
  }
}
