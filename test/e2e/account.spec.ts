import type {Page} from '@playwright/test';

import {createAddress, requestApi, waitForMail} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  openSignIn,
  openTab,
  searchCode,
  signIn,
  signOut,
  submitSignUp,
} from './support/flows';
import {getButton, getCodeDisplay, getField, getText} from './support/locators';
import seed from '../../dev/seed.json';

async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Request data deletion').click();
  await getButton(page, 'Delete my data').click();
  await expect(getText(page, 'You’re browsing as a guest')).toBeVisible();
}

test('Google sign-in opens the Google account', async ({page, phone}) => {
  await phone.launch();
  await openSignIn(page);

  await getButton(page, 'Continue with Google').click();

  await expect(getText(page, seed.googleAccount.email)).toBeVisible();
});

test('an e-mailed code sets a new password', async ({page, phone, account}) => {
  const {email} = account;
  const password = 'another-gate-9315';
  await phone.launch();
  await openSignIn(page);

  await getButton(page, 'Forgot password?').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  const [resetCode] = (await waitForMail(email)).match(/^\d{6}$/m);
  await getField(page, 'Code').fill(resetCode);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Reset password').click();

  await expect(getButton(page, 'Sign out')).toBeVisible();
  const login = await requestApi('POST', '/auth/login', {
    body: {email, password},
  });
  expect(login.status).toBe(200);
});

test('miles apply to a route after a restart', async ({page, phone}) => {
  await phone.launch();
  await openTab(page, 'Settings');
  await page.getByRole('tab', {name: 'mi', exact: true}).click();

  await phone.launch();
  await searchCode(page, 'KE7H3Q');
  await getButton(page, 'Navigate').click();

  await expect(getText(page, /^\d+\.\d mi$/)).toBeVisible();
});

test('sign-out revokes the token of this device only', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  const logoutResponse = page.waitForResponse('**/auth/logout');

  await signOut(page);

  const {authorization} = (await logoutResponse).request().headers();
  const statuses = [authorization.replace('Bearer ', ''), account.token].map(
    async token => (await requestApi('GET', '/addresses/mine', {token})).status,
  );
  expect(await Promise.all(statuses)).toEqual([401, 200]);
});

test('sign-out works offline and leaves nothing of the account', async ({
  page,
  phone,
  account,
}) => {
  const {code} = await createAddress(account);
  await phone.launch();
  await signIn(page, account);
  await expect(getText(page, '1 address')).toBeVisible();
  await phone.setControls({connectivity: 'offline'});

  await signOut(page);

  const storedText = await phone.readStorage();
  expect(storedText).not.toContain(account.email);
  expect(storedText).not.toContain(code);
});

test('after deletion the code resolves to its pin with no label', async ({
  page,
  phone,
  account,
}) => {
  const {code, lat, lng} = await createAddress(account);
  await phone.launch();
  await signIn(page, account);

  await deleteAccount(page);
  await searchCode(page, code);

  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getText(page, 'Unnamed place')).toBeVisible();
  await phone.expectMapCenter({lat, lng});
});

test('after deletion the same e-mail signs up again and owns nothing', async ({
  page,
  phone,
  account,
}) => {
  await createAddress(account);
  await phone.launch();
  await signIn(page, account);
  await deleteAccount(page);

  await openSignIn(page);
  await submitSignUp(page, account);

  await expect(getText(page, '0 addresses')).toBeVisible();
});
