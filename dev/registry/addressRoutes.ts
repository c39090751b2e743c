import polyline from '@mapbox/polyline';
import {Hono} from 'hono';

import type {
  OwnedAddress,
  PublicAddress,
  PurchaseRequest,
  Route,
} from '@/api/generated/schema';

import seed from '../seed.json';
import {authenticateRequest} from './accountRoutes';
import {createErrorResponse, type ErrorCode} from './errors';
import {
  buildAddress,
  findCountry,
  PLAN_LIST,
  type RegistryState,
} from './state';

/** A purchase gets the suffix of its class. */
const SUFFIXES = {A: 'N3W4', B: 'N3W45', C: 'N3W4567', D: 'N3W456789'};

function selectPublicFields(address: OwnedAddress): PublicAddress {
  const {code, countryCode, countryName, lat, lng, label, placeType} = address;
  return {code, countryCode, countryName, lat, lng, label, placeType};
}

function redeemVoucher(
  state: RegistryState,
  voucherCode: string,
  addressClass: string,
): ErrorCode | null {
  const voucher = seed.vouchers.find(item => item.code === voucherCode);
  if (!voucher) {
    return 'voucher_not_found';
  }
  if (state.redeemedVoucherCodes.has(voucherCode)) {
    return 'voucher_already_used';
  }
  if (voucher.addressClass !== addressClass) {
    return 'voucher_class_mismatch';
  }
  state.redeemedVoucherCodes.add(voucherCode);
  return null;
}

export function createAddressRoutes(state: RegistryState): Hono {
  const routes = new Hono();

  routes.get('/health', context => context.json({status: 'ok'}));

  routes.get('/plans', context => context.json(PLAN_LIST));

  routes.post('/reverse-geocode', async context => {
    const country = findCountry(await context.req.json());
    return country ? context.json(country) : createErrorResponse('no_country');
  });

  routes.post('/addresses', async context => {
    const account = authenticateRequest(state, context);
    const key = context.req.header('Idempotency-Key') ?? '';
    const {
      payment,
      class: addressClass,
      ...fields
    } = await context.req.json<PurchaseRequest>();
    const token = payment.method === 'gpay' ? payment.token : '';

    if (!state.outcomesByIdempotencyKey.has(key)) {
      const refusal =
        payment.method === 'voucher' &&
        redeemVoucher(state, payment.voucherCode, addressClass);
      if (refusal) {
        return createErrorResponse(refusal);
      }
      if (token === 'decline') {
        state.outcomesByIdempotencyKey.set(key, {
          status: 'failed',
          address: null,
        });
      } else {
        const isPending = token.startsWith('timeout');
        const address = buildAddress({
          ...fields,
          code: `${findCountry(fields)?.countryCode}${SUFFIXES[addressClass]}`,
          status: isPending ? 'pending' : 'active',
        });
        account.addresses.unshift(address);
        state.outcomesByIdempotencyKey.set(key, {
          status: isPending ? 'initiated' : 'succeeded',
          address,
        });
      }
    }

    const address = state.outcomesByIdempotencyKey.get(key)?.address;
    return address
      ? context.json(address, address.status === 'pending' ? 202 : 201)
      : createErrorResponse('payment_declined');
  });

  routes.get('/payments/:idempotencyKey', context => {
    authenticateRequest(state, context);
    const outcome = state.outcomesByIdempotencyKey.get(
      context.req.param('idempotencyKey'),
    );
    return outcome
      ? context.json(outcome)
      : createErrorResponse('payment_not_found');
  });

  routes.get('/addresses/mine', context =>
    context.json(authenticateRequest(state, context).addresses),
  );

  routes.get('/addresses/:code', context => {
    const address = state.accounts
      .flatMap(account => account.addresses)
      .find(item => item.code === context.req.param('code'));
    return address?.status === 'active'
      ? context.json(selectPublicFields(address))
      : createErrorResponse('address_not_found');
  });

  routes.patch('/addresses/:code', async context => {
    const address = authenticateRequest(state, context).addresses.find(
      item => item.code === context.req.param('code'),
    );
    return address
      ? context.json(Object.assign(address, await context.req.json()))
      : createErrorResponse('address_not_found');
  });

  routes.get('/route', context => {
    const endpoints = ['from', 'to'].map(
      name =>
        context.req.query(name)?.split(',').map(Number) as [number, number],
    );
    return context.json({
      distanceM: 1300,
      durationS: 240,
      polyline: polyline.encode(endpoints, 6),
      destinationGapM: 0,
    } satisfies Route);
  });

  return routes;
}

/** Resolves every pending payment, as the server's reconciliation does. */
export function settlePayments(
  state: RegistryState,
  status: 'succeeded' | 'failed',
): void {
  for (const outcome of state.outcomesByIdempotencyKey.values()) {
    if (outcome.status === 'initiated') {
      outcome.status = status;
      outcome.address = status === 'succeeded' ? outcome.address : null;
    }
  }
  for (const account of state.accounts) {
    account.addresses = account.addresses.filter(
      address => status === 'succeeded' || address.status === 'active',
    );
    account.addresses.forEach(address => {
      address.status = 'active';
    });
  }
}
