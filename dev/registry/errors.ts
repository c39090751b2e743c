import type {ContentfulStatusCode} from 'hono/utils/http-status';

import type {ErrorResponse} from '@/api/generated/schema';

const ERRORS = {
  address_not_found: [404, 'No address with this code'],
  class_full: [409, 'Class full, choose another'],
  email_in_use: [400, 'An account with this e-mail already exists'],
  google_pay_unavailable: [422, 'Google Pay is not available'],
  idempotency_key_reused: [409, 'This purchase was already sent'],
  invalid_credentials: [400, 'Wrong e-mail or password'],
  invalid_google_token: [400, 'Google sign-in failed'],
  invalid_reset_code: [400, 'This code is wrong or has expired'],
  no_country: [422, 'Move the pin onto land inside a country'],
  no_route: [422, 'No route found'],
  not_authenticated: [401, 'Sign in to continue'],
  payment_declined: [402, 'Your payment was declined'],
  payment_not_found: [404, 'No payment found'],
  price_changed: [422, 'The price has changed'],
  rate_limited: [429, 'Too many attempts. Try again in a minute.'],
  routing_unavailable: [503, 'Directions are unavailable right now'],
  server_error: [500, 'Something went wrong'],
  voucher_already_used: [422, 'Voucher already used'],
  voucher_class_mismatch: [422, 'This voucher is for another class'],
  voucher_not_found: [422, 'Voucher not found'],
} satisfies Record<string, [ContentfulStatusCode, string]>;

export type ErrorCode = keyof typeof ERRORS;

export function createErrorResponse(code: ErrorCode): Response {
  const [status, message] = ERRORS[code];
  const body: ErrorResponse = {error: {code, message}};
  return Response.json(body, {status});
}
