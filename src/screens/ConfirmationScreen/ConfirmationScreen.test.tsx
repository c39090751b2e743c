import {screen, waitFor} from '@testing-library/react-native';

import {
  advanceTime,
  createCardAuthorization,
  DRAFT,
  expireLogins,
  findText,
  getButton,
  holdRequest,
  openPayment,
  payWithVoucher,
  pressButton,
  pressHardwareBack,
  readDraft,
  registry,
  renderApp,
  REQUEST_TIMEOUT_MS,
  services,
  signIn,
  storeDraft,
  storeSession,
  waitForReplies,
  waitForRequest,
} from '../../../test/support';

const PURCHASE_ROUTE = 'POST /addresses';
const OUTCOME_ROUTE = 'GET /payments/:idempotencyKey';
const POLL_INTERVAL_MS = 5000;
const TITLE = 'Confirming your payment';
const RESULT_TITLE = 'Your address is ready';

/** Advances one interval at a time, so that no poll times out. */
async function advancePolls(pollCount: number) {
  for (let index = 0; index < pollCount; index += 1) {
    await advanceTime(POLL_INTERVAL_MS);
    await waitForReplies();
  }
}

function countPolls() {
  return registry.getRequests(OUTCOME_ROUTE).length;
}

describe('a voucher purchase without a reply', () => {
  beforeEach(() => openPayment());

  test('finds the address by idempotency key when the reply is lost', async () => {
    registry.overrideRoute(PURCHASE_ROUTE, {drop: 'response'});

    await payWithVoucher();

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
    expect(registry.getRequests(PURCHASE_ROUTE)).toHaveLength(1);
    expect(registry.getRequests(OUTCOME_ROUTE)).toMatchObject([
      {path: `/payments/${DRAFT.idempotencyKey}`},
    ]);
  });

  test('never reports "already used" when the request arrives after its timeout', async () => {
    const releaseRequest = holdRequest(PURCHASE_ROUTE);
    await payWithVoucher();
    await waitForRequest(PURCHASE_ROUTE);
    await advanceTime(REQUEST_TIMEOUT_MS);
    await findText(/Your request didn’t reach us/);
    await releaseRequest();
    await waitFor(() =>
      expect(registry.state.redeemedVoucherCodes.size).toBe(1),
    );

    await pressButton('Confirm');

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
  });

  test('keeps the idempotency key when the request never arrived', async () => {
    registry.overrideRoute(PURCHASE_ROUTE, {drop: 'request'});

    await payWithVoucher();

    expect(await findText(/Your request didn’t reach us/)).toBeOnTheScreen();
    expect(readDraft()).toMatchObject({
      idempotencyKey: DRAFT.idempotencyKey,
      isSubmitted: false,
    });
  });

  test.each(['server_error', 'idempotency_key_reused'])(
    'asks for the outcome after %s',
    async error => {
      registry.overrideRoute(PURCHASE_ROUTE, {error});
      holdRequest(OUTCOME_ROUTE);

      await payWithVoucher();

      expect(await findText(TITLE)).toBeOnTheScreen();
      expect(readDraft()).toMatchObject({
        idempotencyKey: DRAFT.idempotencyKey,
        isSubmitted: true,
      });
    },
  );

  test('finds the address after the app is killed during the request', async () => {
    const releaseRequest = holdRequest(PURCHASE_ROUTE);
    await payWithVoucher();
    await waitForRequest(PURCHASE_ROUTE);
    const entriesAtExit = new Map(services.storage.items);
    await releaseRequest();
    entriesAtExit.forEach((value, key) => services.storage.setItem(key, value));

    renderApp();
    await pressButton('Check');

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
    expect(registry.getRequests(PURCHASE_ROUTE)).toHaveLength(1);
  });
});

describe('a pending card payment', () => {
  beforeEach(async () => {
    services.paymentSheet.requestAuthorization.mockResolvedValue(
      createCardAuthorization('timeout-then-succeed'),
    );
    await openPayment();
    await pressButton('Pay with Google Pay');
    await findText(TITLE);
    await waitForReplies();
  });

  test('is polled every 5 s', async () => {
    await advanceTime(POLL_INTERVAL_MS - 1000);
    await waitForReplies();
    expect(countPolls()).toBe(1);

    await advanceTime(1000);
    await waitForReplies();
    expect(countPolls()).toBe(2);
  });

  test('opens Result when it succeeds', async () => {
    registry.settlePayments('succeeded');

    await advancePolls(1);

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
  });

  test('returns to Payment with a new idempotency key when it fails', async () => {
    registry.settlePayments('failed');

    await advancePolls(1);

    expect(await findText(/payment didn’t go through/)).toBeOnTheScreen();
    expect(readDraft()).toEqual({
      ...DRAFT,
      idempotencyKey: expect.not.stringContaining(DRAFT.idempotencyKey),
    });
  });

  test('is still polled after a failed poll', async () => {
    registry.overrideRoute(OUTCOME_ROUTE, {drop: 'request', requestCount: 1});
    registry.settlePayments('succeeded');

    await advancePolls(2);

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
  });

  test('moves to My addresses after 2 min, and polling stops', async () => {
    await advancePolls(21);
    expect(screen.getByText(TITLE)).toBeOnTheScreen();

    await advancePolls(3);
    const pollCount = countPolls();
    await advancePolls(2);

    expect(getButton(DRAFT.label)).toHaveTextContent(/Pending confirmation/);
    expect(countPolls()).toBe(pollCount);
  });

  test('Android Back opens My addresses, not Payment', async () => {
    await pressHardwareBack();

    expect(getButton(DRAFT.label)).toHaveTextContent(/Pending confirmation/);
    expect(readDraft()).toBeNull();
  });

  test('outlasts a slow sign-in after the login expires', async () => {
    expireLogins();
    await advancePolls(1);
    await pressButton(/Sign in again/);
    await advanceTime(120000);
    registry.settlePayments('succeeded');

    await signIn();

    expect(await findText(RESULT_TITLE)).toBeOnTheScreen();
  });
});

test('keeps the submitted draft when the user leaves before any outcome', async () => {
  registry.overrideRoute(OUTCOME_ROUTE, {error: 'server_error'});
  storeSession();
  storeDraft({isSubmitted: true});
  renderApp();
  await pressButton('Create address');

  await pressButton('Go to My addresses');

  expect(readDraft()).toEqual({...DRAFT, isSubmitted: true});
});
