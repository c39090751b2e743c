/** The twelve acceptance checks of the product specification, in its order. */
import {
  createAddress,
  issueVoucher,
  listAddresses,
  requestApi,
  requestPurchase,
} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  openAddressDetail,
  openPayment,
  openSearch,
  openTab,
  payWithVoucher,
  readNewCode,
  searchCode,
  signIn,
  startCreation,
  submitSearch,
} from './support/flows';
import {
  getAlert,
  getButton,
  getCodeDisplay,
  getField,
  getHeading,
  getText,
} from './support/locators';
import {POSITIONS} from '../../dev/preview/controlValues';

test('1. a new account sees "No addresses yet" and a Create button', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);

  await openTab(page, 'My addresses');

  await expect(getHeading(page, 'No addresses yet')).toBeVisible();
  await expect(getButton(page, 'Create address')).toBeEnabled();
});

test('2. with GPS in Kenya, Pick location centres on the user and enables Next', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch({position: POSITIONS.Nairobi});
  await signIn(page, account);

  await startCreation(page);

  await expect(getText(page, 'Kenya (KE)')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeEnabled();
  await phone.expectMapCenter(POSITIONS.Nairobi);
});

test('3. with location denied, a pin dragged into France can continue', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch({location: 'denied'});
  await signIn(page, account);
  await startCreation(page);
  await expect(getAlert(page, 'Location is off')).toBeVisible();

  await phone.dragPin({lat: 46.5, lng: 2.5});

  await expect(getText(page, 'France (FR)')).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(getHeading(page, 'Details')).toBeVisible();
});

test('4. a pin in mid-ocean disables Next and asks for land', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  await startCreation(page);
  await expect(getButton(page, 'Next')).toBeEnabled();

  await phone.moveCamera(POSITIONS.Atlantic, 6);
  await phone.tapMap(POSITIONS.Atlantic);

  await expect(
    getAlert(page, 'Move the pin onto land inside a country'),
  ).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('5. a class A voucher buys a 6-character code and is redeemed', async ({
  page,
  phone,
  account,
}) => {
  const voucherCode = await issueVoucher('A');
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {addressClass: 'A'});

  await payWithVoucher(page, voucherCode);

  expect(await readNewCode(page)).toMatch(/^KE[0-9A-HJKMNP-TV-Z]{4}$/);
  const secondPurchase = await requestPurchase(account, voucherCode);
  expect(await secondPurchase.json()).toMatchObject({
    error: {code: 'voucher_already_used'},
  });
});

test('6. a used voucher is refused and creates no address', async ({
  page,
  phone,
  account,
}) => {
  const voucherCode = await issueVoucher('A');
  await requestPurchase(account, voucherCode, {label: 'First use'});
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {label: 'Second use'});

  await payWithVoucher(page, voucherCode);

  await expect(getAlert(page, 'Voucher already used')).toBeVisible();
  expect(await listAddresses(account)).toMatchObject([{label: 'First use'}]);
});

test('7. a class B voucher is refused for class C', async ({
  page,
  phone,
  account,
}) => {
  const voucherCode = await issueVoucher('B');
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {addressClass: 'C'});

  await payWithVoucher(page, voucherCode);

  await expect(getAlert(page, /Class B.*Class C/)).toBeVisible();
  expect(await listAddresses(account)).toEqual([]);
});

test('8. editing the label keeps the code and the coordinates', async ({
  page,
  phone,
  account,
}) => {
  const pin = {lat: -1.288114, lng: 36.824632};
  const {code} = await createAddress(account, {...pin, label: 'Old name'});
  await phone.launch();
  await signIn(page, account);
  await openAddressDetail(page, 'Old name');

  await getButton(page, 'Edit').click();
  await getField(page, 'Label').fill('New name');
  await getButton(page, 'Save changes').click();

  await expect(getHeading(page, 'New name')).toBeVisible();
  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getText(page, '-1.288114, 36.824632')).toBeVisible();
  const lookup = await requestApi('GET', `/addresses/${code}`);
  expect(await lookup.json()).toMatchObject({...pin, code, label: 'New name'});
});

test('9. "ke-7h3q" is normalised to KE7H3Q and shows its pin', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await searchCode(page, 'ke-7h3q');

  await expect(getCodeDisplay(page, 'KE7H3Q')).toBeVisible();
  await expect(getText(page, 'Home, blue gate')).toBeVisible();
  await expect(phone.pin).toBeInViewport();
  await phone.expectMapCenter({lat: -1.286389, lng: 36.817223});
});

test('10. "US12" shows a format error and makes no request', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await openSearch(page);
  const requests = phone.recordRequests();

  await submitSearch(page, 'US12');

  await expect(
    getAlert(page, 'Codes have 6, 7, 9 or 11 characters'),
  ).toBeVisible();
  expect(requests).toEqual([]);
});

test('11. Navigate draws a route with kilometres and minutes', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await searchCode(page, 'KE7H3Q');

  await getButton(page, 'Navigate').click();

  await expect(getText(page, /^\d+ min$/)).toBeVisible();
  await expect(getText(page, /^\d+\.\d km$/)).toBeVisible();
  await expect
    .poll(() => phone.countRenderedFeatures('route-line'))
    .toBeGreaterThan(0);
});

test('12. in airplane mode, My addresses shows cached codes and disables Create', async ({
  page,
  phone,
  account,
}) => {
  const {code} = await createAddress(account);
  await phone.launch();
  await signIn(page, account);
  await expect(getText(page, '1 address')).toBeVisible();

  await phone.setControls({connectivity: 'offline'});
  await openTab(page, 'My addresses');

  await expect(getCodeDisplay(page, code)).toBeVisible();
  await expect(getAlert(page, 'You’re offline')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeDisabled();
});
