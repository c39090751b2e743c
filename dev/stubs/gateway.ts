/** The part of Hyperswitch's v1 API that the server calls. State is in memory. */
import {once} from 'node:events';

import {Hono, type Context} from 'hono';
import type {ContentfulStatusCode} from 'hono/utils/http-status';

import type {TestToken} from '../fakes/testCards';

interface ChargeRequest {
  payment_id: string;
  amount: number;
  currency: string;
  payment_method_data: {
    wallet: {google_pay: {tokenization_data: {token: string}}};
  };
}

interface Payment {
  id: string;
  amount: number;
  currency: string;
  finalStatus: 'succeeded' | 'failed';
  /** The status is `processing` before this time, in milliseconds since the epoch. */
  settlementTime: number;
}

interface Refund {
  refund_id: string;
  payment_id: string;
  amount: number;
  currency: string;
  status: 'succeeded';
}

interface Outcome {
  finalStatus: Payment['finalStatus'];
  isDelayed: boolean;
}

const API_KEY = 'dev-api-key';
const SETTLEMENT_DELAY_MS =
  Number(process.env.STUB_SETTLEMENT_DELAY_S ?? 25) * 1000;

const outcomesByToken = new Map<string, Outcome>(
  Object.entries({
    succeed: {finalStatus: 'succeeded', isDelayed: false},
    decline: {finalStatus: 'failed', isDelayed: false},
    'timeout-then-succeed': {finalStatus: 'succeeded', isDelayed: true},
    'timeout-then-decline': {finalStatus: 'failed', isDelayed: true},
  } satisfies Record<TestToken, Outcome>),
);

const ERRORS = {
  IR_01: [401, 'API key not provided or invalid'],
  IR_13: [400, 'The refund amount exceeds the amount captured'],
  IR_14: [400, 'Only a succeeded payment can be refunded'],
  IR_16: [400, 'A payment with this status cannot be cancelled'],
  IR_24: [422, 'Invalid Google Pay wallet token'],
  HE_01: [400, 'A record with this id already exists'],
  HE_02: [404, 'The record does not exist'],
} satisfies Record<string, [ContentfulStatusCode, string]>;

const payments = new Map<string, Payment>();
const refunds = new Map<string, Refund>();

function sendError(context: Context, code: keyof typeof ERRORS): Response {
  const [status, message] = ERRORS[code];
  return context.json(
    {error: {type: 'invalid_request', message, code}},
    status,
  );
}

function getStatus(payment: Payment): string {
  return Date.now() < payment.settlementTime
    ? 'processing'
    : payment.finalStatus;
}

function serializePayment(payment: Payment): object {
  const status = getStatus(payment);
  return {
    payment_id: payment.id,
    status,
    amount: payment.amount,
    amount_received: status === 'succeeded' ? payment.amount : null,
    currency: payment.currency,
    error_code: status === 'failed' ? 'card_declined' : null,
    error_message: status === 'failed' ? 'The card was declined' : null,
  };
}

export const gatewayRoutes = new Hono();

// The two /control routes are for tests and are not part of Hyperswitch's API.
gatewayRoutes.get('/control/payments', context =>
  context.json([...payments.values()].map(serializePayment)),
);

gatewayRoutes.post('/control/settlement', context => {
  payments.forEach(payment => {
    payment.settlementTime = 0;
  });
  return context.body(null, 204);
});

gatewayRoutes.use(async (context, next) =>
  context.req.header('api-key') === API_KEY
    ? next()
    : sendError(context, 'IR_01'),
);

gatewayRoutes.post('/payments', async context => {
  const charge = await context.req.json<ChargeRequest>();
  const outcome = outcomesByToken.get(
    charge.payment_method_data.wallet.google_pay.tokenization_data.token,
  );
  if (payments.has(charge.payment_id)) {
    return sendError(context, 'HE_01');
  }
  if (!outcome) {
    return sendError(context, 'IR_24');
  }
  const payment: Payment = {
    id: charge.payment_id,
    amount: charge.amount,
    currency: charge.currency,
    finalStatus: outcome.finalStatus,
    settlementTime: outcome.isDelayed ? Date.now() + SETTLEMENT_DELAY_MS : 0,
  };
  payments.set(payment.id, payment);
  if (outcome.isDelayed) {
    // Withhold the response until the caller's timeout closes the connection.
    await once(context.req.raw.signal, 'abort');
  }
  return context.json(serializePayment(payment));
});

gatewayRoutes.get('/payments/:id', context => {
  const payment = payments.get(context.req.param('id'));
  return payment
    ? context.json(serializePayment(payment))
    : sendError(context, 'HE_02');
});

// No test token leads to a cancellable status, so every cancellation is refused.
gatewayRoutes.post('/payments/:id/cancel', context =>
  sendError(context, payments.has(context.req.param('id')) ? 'IR_16' : 'HE_02'),
);

gatewayRoutes.post('/refunds', async context => {
  const {payment_id, refund_id} = await context.req.json<Refund>();
  const payment = payments.get(payment_id);
  if (!payment) {
    return sendError(context, 'HE_02');
  }
  if (getStatus(payment) !== 'succeeded') {
    return sendError(context, 'IR_14');
  }
  // Hyperswitch checks the amount before the id, so a repeated full refund is IR_13.
  if ([...refunds.values()].some(refund => refund.payment_id === payment_id)) {
    return sendError(context, 'IR_13');
  }
  const {amount, currency} = payment;
  const refund: Refund = {
    refund_id,
    payment_id,
    amount,
    currency,
    status: 'succeeded',
  };
  refunds.set(refund_id, refund);
  return context.json(refund);
});

gatewayRoutes.get('/refunds/:id', context => {
  const refund = refunds.get(context.req.param('id'));
  return refund ? context.json(refund) : sendError(context, 'HE_02');
});
