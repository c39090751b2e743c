/** Start-up of the local stack, shared by `npm run dev` and the end-to-end tests. */
import {setTimeout as sleep} from 'node:timers/promises';

import concurrently from 'concurrently';

import {PROJECT_DIRECTORY, SERVER_DIRECTORY, type StackConfig} from './config';
import {runManagementCommand} from './django';
import {checkPortAvailable, checkServerPackages} from './prerequisites';

interface StackProcess {
  name: string;
  command: string;
  cwd?: string;
  /** Answers with a success status once the process is ready. */
  readinessUrl?: URL;
}

interface StackOptions {
  config: StackConfig;
  /** Drops the database first. */
  shouldRecreateDatabase: boolean;
  shouldReloadServer: boolean;
  /** Processes that serve the app. */
  appProcesses: StackProcess[];
}

export const READY_MESSAGE = 'Pinstead is ready';

function listServerProcesses(options: StackOptions): StackProcess[] {
  const {api, stub} = options.config.urls;
  const reloadFlag = options.shouldReloadServer ? '' : '--noreload';
  return [
    {
      name: 'server',
      command: `poetry run python manage.py runserver ${api.host} ${reloadFlag}`,
      cwd: SERVER_DIRECTORY,
      readinessUrl: new URL('/health', api),
    },
    {
      name: 'worker',
      command: 'poetry run celery --quiet -A config worker --beat --pool solo',
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'stubs',
      command: 'node --import tsx dev/stubs/main.ts',
      readinessUrl: new URL('/health', stub),
    },
  ];
}

async function prepareDatabase(options: StackOptions): Promise<void> {
  const {config, shouldRecreateDatabase} = options;
  const flags = shouldRecreateDatabase ? ['--recreate'] : [];
  await runManagementCommand(config, ['create_database', ...flags]);
  await runManagementCommand(config, ['migrate']);
  await runManagementCommand(config, ['seed']);
}

async function waitUntilReady(url: URL): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    // An unreferenced timer lets the process exit when the stack stops first.
    await sleep(300, undefined, {ref: false});
  }
}

async function runStack(options: StackOptions): Promise<void> {
  const {config} = options;
  const processes = [...listServerProcesses(options), ...options.appProcesses];
  const readinessUrls = processes.flatMap(item => item.readinessUrl ?? []);

  await Promise.all(readinessUrls.map(checkPortAvailable));
  await checkServerPackages(config);
  console.log('Preparing the database');
  await prepareDatabase(options);

  const {result} = concurrently(
    processes.map(item => ({...item, env: config.environment})),
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure'],
      prefixColors: ['auto'],
    },
  );
  Promise.all(readinessUrls.map(waitUntilReady)).then(() =>
    console.log(`\n${READY_MESSAGE} at ${config.urls.preview}\n`),
  );
  await result.catch(() => {
    throw new Error('A process failed; its output is above.');
  });
}

/** Runs until a signal arrives or a process fails. */
export function startStack(options: StackOptions): void {
  runStack(options).catch((error: Error & {stderr?: string}) => {
    console.error(error.stderr?.trim() || error.message);
    process.exitCode = 1;
  });
}
