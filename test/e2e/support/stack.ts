import path from 'node:path';

import {PROJECT_DIRECTORY, readStackConfig} from '../../../dev/stack/config';

/** The first of three consecutive ports. Runs with different values can coexist. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

export const OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'test-results',
  String(BASE_PORT),
);
export const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'data');

/** Uses the PostgreSQL server of DATABASE_URL, but never its database. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/pinstead_e2e_${BASE_PORT}`;
  return url.href;
}

export const stackConfig = readStackConfig({
  ...process.env,
  API_PORT: String(BASE_PORT),
  STUB_PORT: String(BASE_PORT + 1),
  PREVIEW_PORT: String(BASE_PORT + 2),
  DATABASE_URL: getDatabaseUrl(),
  DEV_DATA_DIRECTORY: DATA_DIRECTORY,
  // Every test signs up and signs in from the same IP address.
  RATE_LIMIT_AUTH: '1000/minute',
  GATEWAY_TIMEOUT_S: '4',
  // A delayed payment stays in progress until a test calls settlePayments.
  STUB_SETTLEMENT_DELAY_S: '3600',
});

export const API_URL = stackConfig.urls.api.origin;
export const STUB_URL = stackConfig.urls.stub.origin;
