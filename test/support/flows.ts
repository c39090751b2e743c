import {type Draft, draftAtom} from '@/atoms/draft';

import {NAIROBI} from './fakeServices';
import {fillField, findText, pressButton, pressControl} from './queries';
import {openDeviceStore, registry, renderApp, storeSession} from './renderApp';
import seed from '../../dev/seed.json';

export const DRAFT: Draft = {
  position: NAIROBI,
  accuracyM: 8,
  country: {countryCode: 'KE', countryName: 'Kenya', currency: 'KES'},
  label: 'Corner kiosk',
  placeType: 'business',
  description: 'Green door',
  contactName: 'Juma',
  addressClass: 'A',
  voucherCode: '',
  idempotencyKey: 'first-key',
  isSubmitted: false,
};

/** Call it after `storeSession` and before `renderApp`. */
export function storeDraft(changes: Partial<Draft> = {}) {
  openDeviceStore().set(draftAtom, {...DRAFT, ...changes});
}

export function readDraft() {
  return openDeviceStore().get(draftAtom);
}

export function expireLogins() {
  registry.state.accountsByToken.clear();
}

/** Submits the open Sign in screen as a user of dev/seed.json. */
export async function signIn(email = 'amina@example.com') {
  const {password} = seed.users.find(user => user.email === email);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts the app signed in, with `DRAFT`, and goes to Details. */
export async function openDetails(draftChanges?: Partial<Draft>) {
  storeSession();
  storeDraft(draftChanges);
  renderApp();
  await pressButton('Resume');
  await pressButton('Next');
}

/** Starts the app signed in, with `DRAFT`, and goes to Payment. */
export async function openPayment(draftChanges?: Partial<Draft>) {
  await openDetails(draftChanges);
  await pressButton('Continue to payment');
  await findText('Voucher');
}

export async function enterVoucher(voucherCode = 'AAAA-2222-AAAA') {
  await pressControl('tab', 'Voucher');
  await fillField('Voucher code', voucherCode);
}

export async function payWithVoucher(voucherCode?: string) {
  await enterVoucher(voucherCode);
  await pressButton('Confirm');
}

/** Starts the app and opens the Address detail of `label`. */
export async function openAddressDetail(label = 'Home, blue gate') {
  renderApp();
  await pressButton('My addresses');
  await pressButton(label);
}
