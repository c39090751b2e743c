import {once} from 'node:events';
import {createServer} from 'node:net';

import type {StackConfig} from './config';
import {runPython} from './django';

export async function checkServerPackages(config: StackConfig): Promise<void> {
  try {
    await runPython(config, ['-c', 'import django']);
  } catch (error) {
    throw new Error(
      (error as NodeJS.ErrnoException).code === 'ENOENT'
        ? 'Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install'
        : "The server's packages are not installed. Run: poetry -C server install",
    );
  }
}

export async function checkPortAvailable(url: URL): Promise<void> {
  const server = createServer().listen(Number(url.port), url.hostname);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${url.port} is in use. dev/README.md lists the port variables.`,
    );
  }
  await once(server.close(), 'close');
}
