import {
  delayRequests,
  LONGEST_LABEL,
  replaceReply,
  replaceWithError,
  restoreServer,
  SERVER_ERROR,
  test,
} from './support';
import {
  createAddress,
  expireTokens,
  settlePayments,
} from '../e2e/support/backend';
import {
  openAddressDetail,
  openPayment,
  openTab,
  payWithGooglePay,
  signIn,
} from '../e2e/support/flows';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getText,
} from '../e2e/support/locators';

test('My addresses without a list', async ({page, phone, account, capture}) => {
  await phone.launch();
  await openTab(page, 'My addresses');
  await capture('list-signed-out', getButton(page, 'Sign in'));

  await replaceWithError(page, '/addresses/mine', SERVER_ERROR);
  const releaseList = await delayRequests(page, '/addresses/mine');
  await signIn(page, account);
  await openTab(page, 'My addresses');
  await capture('list-loading', page.getByLabel('Loading your addresses'));
  releaseList();
  await capture('list-failed', getButton(page, 'Retry'));

  await restoreServer(page);
  await getButton(page, 'Retry').click();
  await capture('list-empty', getHeading(page, 'No addresses yet'));
});

test('My addresses with 500 entries', async ({
  page,
  phone,
  account,
  capture,
}) => {
  const address = await createAddress(account);
  const addresses = Array.from({length: 500}, (_, index) => ({
    ...address,
    code: `KE${7000 + index}`,
    label: `Stall ${index + 1}`,
  }));
  await replaceReply(page, '/addresses/mine', addresses);
  await phone.launch();
  await signIn(page, account);
  await openTab(page, 'My addresses');
  await capture('list-500', getText(page, 'Stall 1'));
});

test('An active address', async ({page, phone, account, capture}) => {
  await createAddress(account, {
    lat: -1.2845,
    lng: 36.8215,
    label: 'Home',
    placeType: 'home',
    description: 'Second floor, above the bakery',
    contactName: 'Amina',
  });
  await phone.launch();
  await getButton(page, 'My location').click();
  await signIn(page, account);
  await openTab(page, 'Map');
  await phone.moveCamera({lat: -1.283, lng: 36.82}, 15);
  await capture('map-own-pins', getButton(page, 'Create address'));
  await openAddressDetail(page, 'Home');
  await capture('detail', getButton(page, 'Edit'));
  await getButton(page, 'Show QR plate').click();
  await capture('plate', page.getByRole('img', {name: /^Plate/}));

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Label').clear();
  await getButton(page, 'Save changes').click();
  await capture('edit', getAlert(page, 'Enter a label'));
  await getButton(page, 'Back').click();
  await capture('edit-discard', page.getByRole('alertdialog'));

  await expireTokens(account);
  await phone.launch();
  await openTab(page, 'My addresses');
  await capture('list-expired-login', getAlert(page, 'expired'));
  await getButton(page, /Sign in again/).click();
  await capture('sign-in-expired-login', getField(page, 'Password'));
});

test('A pending address, and offline', async ({
  page,
  phone,
  account,
  capture,
}) => {
  await createAddress(account, {label: 'Tumaini Pharmacy', class: 'B'});
  await createAddress(account, {label: 'Home, blue gate', placeType: 'home'});
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {label: LONGEST_LABEL, addressClass: 'D'});
  await payWithGooglePay(page, 'Time out, then approve');
  await capture('confirmation', getHeading(page, 'Confirming your payment'));
  await getButton(page, 'Go to My addresses').click();
  await capture('list', getText(page, 'Pending confirmation'));
  await openAddressDetail(page, LONGEST_LABEL);
  await capture('detail-pending', getButton(page, 'Edit'));

  await phone.launch({connectivity: 'offline'});
  await openTab(page, 'My addresses');
  await capture('list-offline', getAlert(page, 'saved addresses'));
  await openAddressDetail(page, 'Tumaini Pharmacy');
  await capture('detail-offline', getButton(page, 'Edit'));
  await getButton(page, 'Edit').click();
  await getField(page, 'Label').fill(LONGEST_LABEL);
  await getButton(page, 'Save changes').click();
  await capture('edit-failed', getAlert(page, 'can’t reach'));
});

test('A plate that fails to load', async ({page, phone, account, capture}) => {
  const {label} = await createAddress(account);
  await replaceWithError(page, '/a/*/plate.png', SERVER_ERROR);
  await phone.launch();
  await signIn(page, account);
  await openAddressDetail(page, label);
  await getButton(page, 'Show QR plate').click();
  await capture('plate-failed', getButton(page, 'Retry'));
});

test('A released address', async ({page, phone, account, capture}) => {
  await phone.launch();
  await signIn(page, account);
  await openPayment(page, {label: 'Green door'});
  await payWithGooglePay(page, 'Time out, then decline');
  await getButton(page, 'Go to My addresses').click();
  await openAddressDetail(page, 'Green door');
  await settlePayments();
  const heading = getHeading(page, 'This address wasn’t created');
  // The worker's next reconciliation releases the address.
  await heading.waitFor({timeout: 90_000});
  await capture('detail-released', heading);
});
