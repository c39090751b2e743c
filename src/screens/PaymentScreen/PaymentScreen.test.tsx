import {screen} from '@testing-library/react-native';

import {PLAN_LIST} from '../../../dev/registry/state';
import {
  createCardAuthorization,
  doublePressButton,
  DRAFT,
  enterVoucher,
  expireLogins,
  findText,
  getButton,
  getRequestBodies,
  holdRequest,
  NAIROBI,
  openPayment,
  payWithVoucher,
  pressButton,
  pressControl,
  pressHardwareBack,
  readDraft,
  registry,
  services,
  signIn,
  submitField,
  waitForReplies,
  waitForRequest,
} from '../../../test/support';

const PURCHASE_ROUTE = 'POST /addresses';
const RESULT_TITLE = 'Your address is ready';
const GOOGLE_PAY_BUTTON = 'Pay with Google Pay';

function getIdempotencyKeys() {
  return registry
    .getRequests(PURCHASE_ROUTE)
    .map(({headers}) => headers['idempotency-key']);
}

describe('a voucher', () => {
  test('buys the draft with one request', async () => {
    await openPayment();
    const previousRequestCount = registry.getRequests().length;

    await payWithVoucher('aaaa\u20132222 aaaa');
    await findText(RESULT_TITLE);
    await waitForReplies();

    expect(registry.getRequests()).toHaveLength(previousRequestCount + 1);
    expect(getRequestBodies(PURCHASE_ROUTE)).toEqual([
      {
        ...NAIROBI,
        accuracyM: 8,
        label: 'Corner kiosk',
        placeType: 'business',
        description: 'Green door',
        contactName: 'Juma',
        class: 'A',
        payment: {method: 'voucher', voucherCode: 'AAAA2222AAAA'},
      },
    ]);
  });

  test('of the wrong length is rejected without a request', async () => {
    await openPayment();

    await payWithVoucher('AAAA-2222');

    expect(await findText(/Enter the 12 letters/)).toBeOnTheScreen();
    expect(getIdempotencyKeys()).toEqual([]);
  });

  test('that is refused can be replaced under the same idempotency key', async () => {
    registry.state.redeemedVoucherCodes.add('AAAA2222AAAA');
    await openPayment();
    await payWithVoucher('AAAA2222AAAA');
    await findText('Voucher already used');

    await payWithVoucher('AAAA3333AAAA');

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
    expect(getIdempotencyKeys()).toEqual(['first-key', 'first-key']);
  });

  test('of another class is kept while the user changes class', async () => {
    await openPayment();
    await payWithVoucher('BBBB-2222-BBBB');

    await pressButton(/for another class Change class/);
    await pressControl('radio', /^Class B/);
    await pressButton('Continue to payment');

    expect(await screen.findByLabelText('Voucher code')).toHaveDisplayValue(
      'BBBB-2222-BBBB',
    );
  });

  test('is sent once on a double tap', async () => {
    await openPayment();
    await enterVoucher();

    await doublePressButton('Confirm');
    await findText(RESULT_TITLE);

    expect(getIdempotencyKeys()).toHaveLength(1);
  });

  test('is not sent by the return key while offline', async () => {
    await openPayment();
    await enterVoucher();
    services.connectivity.setConnected(false);

    await submitField('Voucher code');
    await waitForReplies();

    expect(getIdempotencyKeys()).toEqual([]);
    expect(getButton('Confirm')).toBeDisabled();
  });
});

describe('Google Pay', () => {
  test('authorises and sends the displayed price', async () => {
    await openPayment();

    await pressButton(GOOGLE_PAY_BUTTON);
    await findText(RESULT_TITLE);

    expect(services.paymentSheet.requestAuthorization).toHaveBeenCalledWith({
      configuration: PLAN_LIST.googlePay,
      currency: 'KES',
      totalPrice: '2500.00',
    });
    expect(getRequestBodies(PURCHASE_ROUTE)).toMatchObject([
      {payment: {token: 'succeed', currency: 'KES', amountMinor: 250000}},
    ]);
  });

  test('opens one sheet on a double tap', async () => {
    await openPayment();

    await doublePressButton(GOOGLE_PAY_BUTTON);
    await findText(RESULT_TITLE);

    expect(services.paymentSheet.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  test('sends nothing when the sheet is cancelled', async () => {
    services.paymentSheet.requestAuthorization.mockResolvedValue(null);
    await openPayment();

    await pressButton(GOOGLE_PAY_BUTTON);
    await waitForReplies();

    expect(getIdempotencyKeys()).toEqual([]);
    expect(getButton(GOOGLE_PAY_BUTTON)).toBeEnabled();
  });

  test('reports a failure of the sheet', async () => {
    services.paymentSheet.requestAuthorization.mockRejectedValue(new Error());
    await openPayment();

    await pressButton(GOOGLE_PAY_BUTTON);

    expect(await findText(/you weren’t charged/)).toBeOnTheScreen();
  });

  test('uses a new idempotency key after a decline', async () => {
    services.paymentSheet.requestAuthorization.mockResolvedValueOnce(
      createCardAuthorization('decline'),
    );
    await openPayment();
    await pressButton(GOOGLE_PAY_BUTTON);
    await findText('Your payment was declined');

    await pressButton(GOOGLE_PAY_BUTTON);

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
    expect(new Set(getIdempotencyKeys()).size).toBe(2);
  });

  test('shows the new price when it has changed', async () => {
    await openPayment();
    const plans = [{...PLAN_LIST.plans[0], price: {USD: 2999, KES: 300000}}];
    registry.overrideRoute('GET /plans', {body: {...PLAN_LIST, plans}});
    registry.overrideRoute(PURCHASE_ROUTE, {error: 'price_changed'});

    await pressButton(GOOGLE_PAY_BUTTON);

    expect(await findText('The price has changed')).toBeOnTheScreen();
    expect(screen.getByText('KES 3,000')).toBeOnTheScreen();
  });

  test('preselects Voucher when the registry has no gateway', async () => {
    registry.overrideRoute('GET /plans', {
      body: {...PLAN_LIST, googlePay: null},
    });

    await openPayment();

    expect(screen.getByRole('tab', {name: 'Voucher'})).toBeSelected();
  });

  test('says that it is unavailable on a device without it', async () => {
    services.paymentSheet.isAvailable.mockResolvedValue(false);
    await openPayment();

    await pressControl('tab', 'Google Pay');

    expect(screen.getByText(/isn’t available here/)).toBeOnTheScreen();
  });
});

test('a full class leads back to the class cards', async () => {
  registry.overrideRoute(PURCHASE_ROUTE, {error: 'class_full'});
  await openPayment();
  await pressButton(GOOGLE_PAY_BUTTON);

  await pressButton(/Class full, choose another Change class/);

  expect(screen.getByRole('radio', {name: /^Class B/})).toBeOnTheScreen();
  expect(readDraft()).toEqual(DRAFT);
});

test('Back is ignored while the purchase is in flight', async () => {
  holdRequest(PURCHASE_ROUTE);
  await openPayment();
  await payWithVoucher();
  await waitForRequest(PURCHASE_ROUTE);

  await pressHardwareBack();

  expect(getButton('Confirm')).toBeBusy();
});

describe('after the login has expired', () => {
  beforeEach(async () => {
    await openPayment();
    expireLogins();
    await payWithVoucher();
    await findText(/Your login has expired/);
  });

  test('the same account resumes with its draft and voucher', async () => {
    await signIn('amina@example.com');
    await pressButton('Confirm');

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(DRAFT.label)).toBeOnTheScreen();
  });

  test('another account starts at the map without the draft', async () => {
    await signIn('kofi@example.com');

    expect(await findText('Create address')).toBeOnTheScreen();
    expect(readDraft()).toBeNull();
  });
});
