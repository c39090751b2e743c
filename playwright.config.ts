import {execSync} from 'node:child_process';

import {defineConfig} from '@playwright/test';

import {PROJECT_DIRECTORY} from './dev/stack/config';
import {READY_MESSAGE} from './dev/stack/index';
import {OUTPUT_DIRECTORY, stackConfig} from './test/e2e/support/stack';

function findChromium(): string {
  try {
    return execSync('command -v chromium', {encoding: 'utf8'}).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  forbidOnly: Boolean(process.env.CI),
  // The map is rendered in software, and the tests share the gateway stub.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: stackConfig.urls.preview.origin,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Africa/Nairobi',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: process.env.E2E_REUSE_STACK
    ? undefined
    : {
        command: 'node --import tsx test/e2e/support/serve.ts',
        cwd: PROJECT_DIRECTORY,
        wait: {stdout: new RegExp(READY_MESSAGE)},
        timeout: 300_000,
        gracefulShutdown: {signal: 'SIGINT', timeout: 15_000},
      },
});
