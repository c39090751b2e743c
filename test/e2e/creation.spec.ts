import {
  expireTokens,
  generateCredentials,
  issueVoucher,
  listAddresses,
} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  enterVoucher,
  fillDetails,
  openPayment,
  payWithVoucher,
  readNewCode,
  searchCode,
  signIn,
  signOut,
  startCreation,
  submitSignIn,
  submitSignUp,
} from './support/flows';
import {
  getAlert,
  getButton,
  getCodeDisplay,
  getField,
  getText,
} from './support/locators';
import {API_URL} from './support/stack';

const PURCHASE_URL = `${API_URL}/addresses`;

test('a newcomer signs up, buys a code and finds it as a guest', async ({
  page,
  phone,
}) => {
  const voucherCode = await issueVoucher('B');
  await phone.launch();

  await startCreation(page);
  await submitSignUp(page, generateCredentials());
  await fillDetails(page, {label: 'Mama Njeri’s kiosk', addressClass: 'B'});
  await getButton(page, 'Continue to payment').click();
  await payWithVoucher(page, voucherCode);
  const code = await readNewCode(page);
  await getButton(page, 'Done').click();
  await signOut(page);
  await searchCode(page, code);

  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getText(page, 'Mama Njeri’s kiosk')).toBeVisible();
});

test('the draft survives a restart', async ({page, phone, account}) => {
  await phone.launch({position: {lat: -1.2845, lng: 36.8215}});
  await signIn(page, account);
  await startCreation(page);
  await fillDetails(page, {label: 'Half finished', addressClass: 'C'});

  await phone.launch({position: {lat: -1.3, lng: 36.9}});
  await getButton(page, 'Resume').click();

  await expect(getText(page, '-1.284500, 36.821500')).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(getField(page, 'Label')).toHaveValue('Half finished');
  await expect(page.getByRole('radio', {name: 'Class C'})).toBeChecked();
});

test('a voucher purchase makes one request', async ({page, phone, account}) => {
  await phone.launch();
  await signIn(page, account);
  await openPayment(page);
  await enterVoucher(page, await issueVoucher());
  const requests = phone.recordRequests();

  await getButton(page, 'Confirm').click();
  await readNewCode(page);
  await phone.waitForMapIdle();

  expect(requests).toEqual(['POST /addresses']);
});

test('a purchase whose response is lost still shows its one address', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  await openPayment(page);
  await page.route(PURCHASE_URL, async route => {
    await route.fetch();
    await route.abort();
  });

  await payWithVoucher(page, await issueVoucher());

  const code = await readNewCode(page);
  expect(await listAddresses(account)).toMatchObject([{code}]);
});

test('a purchase whose request is lost can be repeated', async ({
  page,
  phone,
  account,
}) => {
  const voucherCode = await issueVoucher();
  await phone.launch();
  await signIn(page, account);
  await openPayment(page);
  await page.route(PURCHASE_URL, route => route.abort(), {times: 1});
  await payWithVoucher(page, voucherCode);
  await expect(getAlert(page, 'Your request didn’t reach us')).toBeVisible();

  await payWithVoucher(page, voucherCode);

  const code = await readNewCode(page);
  expect(await listAddresses(account)).toMatchObject([{code}]);
});

test('an expired login leads to Sign in and back to Payment with the draft', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {label: 'Interrupted'});
  await expireTokens(account);

  await payWithVoucher(page, await issueVoucher());
  await submitSignIn(page, account);
  await getButton(page, 'Confirm').click();

  await readNewCode(page);
  await expect(getText(page, 'Interrupted')).toBeVisible();
});
