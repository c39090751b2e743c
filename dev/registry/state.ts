import {randomUUID} from 'node:crypto';

import type {
  AddressClass,
  AuthSession,
  Country,
  OwnedAddress,
  PaymentOutcome,
  PlaceType,
  PlanList,
  User,
} from '@/api/generated/schema';
import type {Coordinates} from '@/domain/coordinates';

import seed from '../seed.json';

export interface Account {
  user: User;
  password: string | null;
  /** Newest first. */
  addresses: OwnedAddress[];
}

export interface RegistryState {
  accounts: Account[];
  accountsByToken: Map<string, Account>;
  redeemedVoucherCodes: Set<string>;
  outcomesByIdempotencyKey: Map<string, PaymentOutcome>;
}

export const RESET_CODE = '246810';
const SEED_TIMESTAMP = '2027-01-08T09:00:00Z';

export const PLAN_LIST: PlanList = {
  plans: [
    {addressClass: 'A', suffixLength: 4, price: {USD: 1999, KES: 250000}},
    {addressClass: 'B', suffixLength: 5, price: {USD: 999, KES: 120000}},
    {addressClass: 'C', suffixLength: 7, price: {USD: 299, KES: 40000}},
    {addressClass: 'D', suffixLength: 9, price: {USD: 99, KES: 15000}},
  ],
  googlePay: {
    merchantId: 'dev-merchant',
    merchantName: 'Pinstead',
    countryCode: 'KE',
    allowedCardNetworks: ['MASTERCARD', 'VISA'],
    allowedAuthMethods: ['CRYPTOGRAM_3DS'],
    tokenizationParameters: {gateway: 'example'},
  },
};

/** Each country is a square around its centre. Everything else is open sea. */
const COUNTRY_RADIUS_DEGREES = 4;
const COUNTRIES: [Coordinates, Country][] = [
  [
    {lat: 0, lng: 38},
    {countryCode: 'KE', countryName: 'Kenya', currency: 'KES'},
  ],
  [
    {lat: 8, lng: -1},
    {countryCode: 'GH', countryName: 'Ghana', currency: 'GHS'},
  ],
  [
    {lat: 47, lng: 2},
    {countryCode: 'FR', countryName: 'France', currency: 'EUR'},
  ],
];

export function findCountry({lat, lng}: Coordinates): Country | undefined {
  return COUNTRIES.find(
    ([center]) =>
      Math.abs(center.lat - lat) <= COUNTRY_RADIUS_DEGREES &&
      Math.abs(center.lng - lng) <= COUNTRY_RADIUS_DEGREES,
  )?.[1];
}

type AddressFields = Pick<OwnedAddress, 'code' | 'lat' | 'lng' | 'label'> &
  Partial<OwnedAddress>;

/** Derives the country from the position and the class from the code's length. */
export function buildAddress(fields: AddressFields): OwnedAddress {
  const {countryCode, countryName} = findCountry(fields) as Country;
  const plan = PLAN_LIST.plans.find(
    item => item.suffixLength === fields.code.length - countryCode.length,
  );
  return {
    countryCode,
    countryName,
    addressClass: plan?.addressClass as AddressClass,
    placeType: 'home',
    accuracyM: null,
    description: '',
    contactName: '',
    status: 'active',
    createdAt: SEED_TIMESTAMP,
    updatedAt: SEED_TIMESTAMP,
    ...fields,
  };
}

export function findAccount(
  state: RegistryState,
  email: string,
): Account | undefined {
  return state.accounts.find(account => account.user.email === email);
}

export function createAccount(
  state: RegistryState,
  fields: {email: string; displayName?: string; password?: string},
): Account {
  const {email, displayName = '', password = null} = fields;
  const account = {
    user: {id: randomUUID(), email, displayName},
    password,
    addresses: [],
  };
  state.accounts.push(account);
  return account;
}

export function createSession(
  state: RegistryState,
  account: Account,
): AuthSession {
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  return {token, user: account.user};
}

export function createSeededState(): RegistryState {
  const state: RegistryState = {
    accounts: [],
    accountsByToken: new Map(),
    redeemedVoucherCodes: new Set(),
    outcomesByIdempotencyKey: new Map(),
  };
  seed.users.forEach(user => createAccount(state, user));
  for (const {ownerEmail, placeType, ...fields} of seed.addresses) {
    findAccount(state, ownerEmail)?.addresses.push(
      buildAddress({...fields, placeType: placeType as PlaceType}),
    );
  }
  return state;
}
