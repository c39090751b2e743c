/** Arranges and inspects the server's state without going through the app. */
import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {expect} from '@playwright/test';

import {API_URL, DATA_DIRECTORY, stackConfig, STUB_URL} from './stack';
import {runManagementCommand} from '../../../dev/stack/django';

export interface Account {
  email: string;
  password: string;
  /** A login of its own, separate from the one that the app obtains. */
  token: string;
}

const VOUCHER_BATCH_SIZE = 20;
const unusedVouchersByClass: Record<string, string[]> = {};

export function requestApi(
  method: string,
  route: string,
  {token, body}: {token?: string; body?: object} = {},
) {
  return fetch(`${API_URL}${route}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: body && JSON.stringify(body),
  });
}

async function readJson(response: Response) {
  expect(response.ok, await response.clone().text()).toBe(true);
  return response.json();
}

export function generateCredentials() {
  return {
    email: `user-${randomUUID().slice(0, 8)}@example.com`,
    password: 'green-door-4821',
  };
}

export async function createAccount(displayName = 'Zawadi'): Promise<Account> {
  const credentials = generateCredentials();
  const {token} = await readJson(
    await requestApi('POST', '/auth/signup', {
      body: {...credentials, displayName},
    }),
  );
  return {...credentials, token};
}

/** Issues a batch at a time, because the command takes seconds to start. */
export async function issueVoucher(addressClass = 'A') {
  const unusedVouchers = (unusedVouchersByClass[addressClass] ??= []);
  if (unusedVouchers.length === 0) {
    const csv = await runManagementCommand(stackConfig, [
      'issue_vouchers',
      `--address-class=${addressClass}`,
      `--count=${VOUCHER_BATCH_SIZE}`,
      '--agent=End-to-end tests',
    ]);
    const [header, ...rows] = csv
      .trim()
      .split(/\r?\n/)
      .map(line => line.replaceAll('"', '').split(','));
    unusedVouchers.push(...rows.map(row => row[header.indexOf('code')]));
  }
  return unusedVouchers.pop() as string;
}

export function requestPurchase(
  account: Account,
  voucherCode: string,
  fields: object = {},
) {
  return requestApi('POST', '/addresses', {
    token: account.token,
    body: {
      lat: -1.288114,
      lng: 36.824632,
      label: 'Corner shop',
      placeType: 'business',
      class: 'A',
      payment: {method: 'voucher', voucherCode},
      ...fields,
    },
  });
}

export async function createAddress(
  account: Account,
  fields: {class?: string; [name: string]: unknown} = {},
) {
  const voucherCode = await issueVoucher(fields.class);
  return readJson(await requestPurchase(account, voucherCode, fields));
}

export async function listAddresses({token}: Account) {
  return readJson(await requestApi('GET', '/addresses/mine', {token}));
}

/** Moves the expiry of all the account's tokens into the past. */
export async function expireTokens({email}: Account) {
  await runManagementCommand(stackConfig, [
    'shell',
    '--command',
    `AuthToken.objects.filter(user__email="${email}").update(expiry="2000-01-01T00:00Z")`,
  ]);
}

function findMail(email: string) {
  const directory = path.join(DATA_DIRECTORY, 'mail');
  return readdirSync(directory)
    .map(name => readFileSync(path.join(directory, name), 'utf8'))
    .find(message => message.includes(`To: ${email}`));
}

/** Returns the raw text of the first e-mail sent to `email`. */
export async function waitForMail(email: string) {
  await expect(() => expect(findMail(email)).toBeDefined()).toPass({
    timeout: 30_000,
  });
  return findMail(email) as string;
}

/** Counts the charges that the gateway stub has received since it started. */
export async function countCharges() {
  const payments = await readJson(
    await fetch(`${STUB_URL}/gateway/control/payments`),
  );
  return payments.length as number;
}

/** Gives every payment in progress at the gateway stub its final status. */
export async function settlePayments() {
  await fetch(`${STUB_URL}/gateway/control/settlement`, {method: 'POST'});
}
