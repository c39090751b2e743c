import {createAddress} from './support/backend';
import {expect, test} from './support/fixtures';
import {openAddressDetail, openTab, signIn} from './support/flows';
import {getAlert, getButton, getCodeDisplay, getText} from './support/locators';

const OFFLINE_MESSAGE = 'You’re offline';

test('Address detail opens from the cache after an offline cold start a year later', async ({
  page,
  phone,
  account,
}) => {
  const {code, label} = await createAddress(account, {
    description: 'Behind the mango tree',
  });
  await phone.launch();
  await signIn(page, account);
  await expect(getText(page, '1 address')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 365 * 24 * 3600 * 1000);
  await phone.launch({connectivity: 'offline'});
  await openAddressDetail(page, label);

  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getText(page, 'Behind the mango tree')).toBeVisible();
  await expect(getAlert(page, OFFLINE_MESSAGE)).toBeVisible();
});

test('the list refreshes when the connection returns', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  await phone.launch({connectivity: 'offline'});
  await openTab(page, 'My addresses');
  const {code} = await createAddress(account);

  await phone.setControls({connectivity: 'online'});

  await expect(getCodeDisplay(page, code)).toBeVisible();
});

test('an unreachable server counts as offline until it answers again', async ({
  page,
  phone,
}) => {
  await phone.launch({connectivity: 'unreachable'});
  await expect(getAlert(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Create address')).toBeDisabled();

  await phone.setControls({connectivity: 'online'});

  await expect(getAlert(page, OFFLINE_MESSAGE)).toBeHidden();
  await expect(getButton(page, 'Create address')).toBeEnabled();
});
