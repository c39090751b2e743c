import {
  delayRequests,
  LONGEST_LABEL,
  replaceWithError,
  restoreServer,
  SERVER_ERROR,
  test,
} from './support';
import {POSITIONS} from '../../dev/preview/controlValues';
import {
  createAddress,
  issueVoucher,
  requestPurchase,
} from '../e2e/support/backend';
import {
  enterVoucher,
  openPayment,
  payWithGooglePay,
  payWithVoucher,
  signIn,
  startCreation,
} from '../e2e/support/flows';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getText,
} from '../e2e/support/locators';

const LONGEST_DETAILS = {label: LONGEST_LABEL, addressClass: 'D'};

test.beforeEach(async ({page, phone, account}) => {
  await phone.launch();
  await signIn(page, account);
});

test('Pick location', async ({page, phone, account, capture}) => {
  async function openPickLocation(controls: object) {
    await phone.launch(controls);
    await startCreation(page);
  }

  await openPickLocation({});
  await capture('pick', getText(page, 'Kenya (KE)'));
  await openPickLocation({location: 'noFix'});
  await capture('pick-waiting', getText(page, 'Finding your location…'));
  await capture('pick-gps-timeout', getAlert(page, 'GPS fix'));
  await openPickLocation({location: 'on', accuracyM: 80});
  await capture('pick-poor-accuracy', getAlert(page, 'only accurate'));

  await delayRequests(page, '/reverse-geocode');
  await openPickLocation({accuracyM: 8});
  await capture('pick-resolving', getText(page, 'Checking the country…'));
  await replaceWithError(page, '/reverse-geocode', SERVER_ERROR);
  await openPickLocation({});
  await capture('pick-failed', getAlert(page, 'Retry'));
  await restoreServer(page);

  await createAddress(account, {...POSITIONS.Nairobi, class: 'D'});
  await openPickLocation({});
  await capture('pick-nearby', getAlert(page, 'You already have'));

  await openPickLocation({location: 'denied'});
  await phone.moveCamera(POSITIONS.Atlantic, 6);
  await phone.tapMap({lat: -0.3, lng: -30});
  await capture('pick-denied-sea', getAlert(page, 'onto land'));
  await phone.moveCamera(POSITIONS.Paris, 5);
  await phone.tapMap(POSITIONS.Paris);
  await capture('pick-by-hand', getText(page, 'France (FR)'));
});

test('Details', async ({page, phone, capture}) => {
  await startCreation(page);
  await replaceWithError(page, '/plans', SERVER_ERROR);
  const releasePlans = await delayRequests(page, '/plans');
  await getButton(page, 'Next').click();
  await capture('details-loading', page.getByLabel('Loading prices'));
  releasePlans();
  await capture('details-failed', getAlert(page, 'Retry'));

  await restoreServer(page);
  await getButton(page, /Retry/).click();
  await getField(page, 'Label').fill('Home, blue gate');
  await capture('details', page.getByRole('radio', {name: 'Class A'}));
  await getField(page, 'Label').fill(LONGEST_LABEL);
  await getField(page, 'Contact name').fill(`${LONGEST_LABEL}!`);
  await getButton(page, 'Continue to payment').click();
  await capture('details-error', getAlert(page, '60 characters or fewer'));

  await phone.launch();
  await capture('map-draft', getButton(page, 'Resume'));
  await getButton(page, 'Discard draft').click();
  await capture('map-discard-draft', page.getByRole('alertdialog'));
});

test('Payment with a voucher', async ({page, phone, account, capture}) => {
  const usedVoucher = await issueVoucher('D');
  await requestPurchase(account, usedVoucher, {class: 'D'});
  await phone.launch({googlePay: 'unavailable'});
  await openPayment(page, LONGEST_DETAILS);
  await capture('payment-voucher', getField(page, 'Voucher code'));
  await page.getByRole('tab', {name: 'Google Pay'}).click();
  await capture(
    'payment-google-pay-unavailable',
    getButton(page, 'Use a voucher'),
  );

  await payWithVoucher(page, usedVoucher);
  await capture('payment-voucher-used', getAlert(page, 'already used'));
  await payWithVoucher(page, await issueVoucher('B'));
  await capture('payment-class-mismatch', getAlert(page, 'Class B'));
  await enterVoucher(page, await issueVoucher('D'));
  await replaceWithError(page, '/addresses', [
    409,
    'class_full',
    'Class full, choose another',
  ]);
  await getButton(page, 'Confirm').click();
  await capture('payment-class-full', getAlert(page, 'Class full'));

  await restoreServer(page);
  const releasePurchase = await delayRequests(page, '/addresses');
  await getButton(page, 'Confirm').click();
  await capture('payment-in-flight', page.locator('[aria-busy=true]'));
  releasePurchase();
  await capture(
    'created-long-label',
    getHeading(page, 'Your address is ready'),
  );
});

test('Payment with Google Pay', async ({page, capture}) => {
  await openPayment(page, {label: 'Home, blue gate'});
  await capture('payment-google-pay', getButton(page, 'Pay with Google Pay'));
  await payWithGooglePay(page, 'Decline');
  await capture('payment-declined', getAlert(page, 'declined'));
  await replaceWithError(page, '/addresses', [
    422,
    'price_changed',
    'The price has changed to KES 2,500. You have not been charged.',
  ]);
  await payWithGooglePay(page, 'Approve');
  await capture('payment-price-changed', getAlert(page, 'price has changed'));

  await restoreServer(page);
  await payWithGooglePay(page, 'Approve');
  await capture('created', getHeading(page, 'Your address is ready'));
});

test('A purchase without a reply', async ({page, phone, capture}) => {
  await openPayment(page, LONGEST_DETAILS);
  await delayRequests(page, '/addresses');
  await payWithVoucher(page, await issueVoucher('D'));
  await page.locator('[aria-busy=true]').waitFor();
  await phone.launch();
  await capture('map-check-purchase', getButton(page, 'Check'));
  await getButton(page, 'Check').click();
  await capture('payment-not-received', getAlert(page, 'didn’t reach us'));
});
