import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {SERVER_DIRECTORY, type StackConfig} from './config';

/** Runs Python in the server's virtual environment and returns its standard output. */
export async function runPython(
  config: StackConfig,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(
    'poetry',
    ['run', 'python', ...args],
    {cwd: SERVER_DIRECTORY, env: config.environment},
  );
  return stdout;
}

export function runManagementCommand(
  config: StackConfig,
  args: string[],
): Promise<string> {
  return runPython(config, ['manage.py', ...args]);
}
