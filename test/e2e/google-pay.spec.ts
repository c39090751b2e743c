import type {Page} from '@playwright/test';

import {
  countCharges,
  listAddresses,
  settlePayments,
  waitForMail,
} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  openPayment,
  payWithGooglePay,
  readNewCode,
  signIn,
} from './support/flows';
import {
  getAlert,
  getButton,
  getCodeDisplay,
  getHeading,
  getText,
} from './support/locators';

/** Beat reconciles every 30 s, and a run can start just before the settlement. */
const RECONCILIATION_TIMEOUT_MS = 75_000;

let initialChargeCount: number;

test.beforeEach(async ({page, phone, account}) => {
  initialChargeCount = await countCharges();
  await phone.launch();
  await signIn(page, account);
  await openPayment(page);
});

async function countNewCharges() {
  return (await countCharges()) - initialChargeCount;
}

async function startPendingPayment(page: Page, outcome: 'approve' | 'decline') {
  await payWithGooglePay(page, `Time out, then ${outcome}`);
  await expect(getHeading(page, 'Confirming your payment')).toBeVisible();
}

test('an approved card buys one address with one charge', async ({
  page,
  account,
}) => {
  await payWithGooglePay(page, 'Approve');

  const code = await readNewCode(page);
  expect(await listAddresses(account)).toMatchObject([
    {code, status: 'active'},
  ]);
  expect(await countNewCharges()).toBe(1);
});

test('the worker e-mails the new code', async ({page, account}) => {
  await payWithGooglePay(page, 'Approve');

  const code = await readNewCode(page);
  expect(await waitForMail(account.email)).toContain(code);
});

test('a declined card leaves no address', async ({page, account}) => {
  await payWithGooglePay(page, 'Decline');

  await expect(getAlert(page, 'declined')).toBeVisible();
  expect(await listAddresses(account)).toEqual([]);
});

test('another card works after a decline', async ({page, account}) => {
  await payWithGooglePay(page, 'Decline');
  await expect(getAlert(page, 'declined')).toBeVisible();

  await payWithGooglePay(page, 'Approve');

  const code = await readNewCode(page);
  expect(await listAddresses(account)).toMatchObject([{code}]);
});

test('a cancelled sheet sends nothing', async ({page, phone}) => {
  const requests = phone.recordRequests();

  await payWithGooglePay(page, 'Cancel');

  await expect(getButton(page, 'Pay with Google Pay')).toBeEnabled();
  expect(requests).toEqual([]);
});

test('polling shows the address once a pending payment succeeds', async ({
  page,
}) => {
  await startPendingPayment(page, 'approve');

  await settlePayments();

  await readNewCode(page);
  expect(await countNewCharges()).toBe(1);
});

test('a pending payment that fails returns to Payment with no address', async ({
  page,
  account,
}) => {
  await startPendingPayment(page, 'decline');

  await settlePayments();

  await expect(getAlert(page, 'Your payment didn’t go through')).toBeVisible();
  expect(await listAddresses(account)).toEqual([]);
});

test('killing the app during the charge loses nothing', async ({
  page,
  phone,
  account,
}) => {
  await payWithGooglePay(page, 'Time out, then approve');
  await expect.poll(countNewCharges).toBe(1);

  await phone.launch();
  await settlePayments();
  await getButton(page, 'Check').click();

  const code = await readNewCode(page);
  expect(await listAddresses(account)).toMatchObject([
    {code, status: 'active'},
  ]);
  expect(await countNewCharges()).toBe(1);
});

test('a WebSocket event clears the pending badge after polling has ended', async ({
  page,
  account,
}) => {
  test.slow();
  const socketMessages: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) =>
      socketMessages.push(JSON.parse(String(payload)).type),
    ),
  );
  await startPendingPayment(page, 'approve');
  await getButton(page, 'Go to My addresses').click();
  const [{code}] = await listAddresses(account);
  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getText(page, 'Pending confirmation')).toBeVisible();
  await expect.poll(() => socketMessages).toContain('ready');

  await settlePayments();

  await expect(getText(page, 'Pending confirmation')).toBeHidden({
    timeout: RECONCILIATION_TIMEOUT_MS,
  });
  await expect(getCodeDisplay(page, code)).toBeVisible();
  expect(socketMessages).toContain('addresses_changed');
});
