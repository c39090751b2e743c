/** Steps through the app that several tests share. Each starts where its comment says. */
import {expect, type Page} from '@playwright/test';

import {getButton, getCodeDisplay, getField, getHeading} from './locators';

interface Credentials {
  email: string;
  password: string;
}

interface AddressDetails {
  label?: string;
  addressClass?: string;
}

export async function openTab(
  page: Page,
  name: 'Map' | 'My addresses' | 'Settings',
) {
  await page.getByRole('tab', {name}).click();
}

/** From Sign in. */
export async function submitSignIn(page: Page, credentials: Credentials) {
  await getField(page, 'E-mail').fill(credentials.email);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Sign in').click();
  await expect(getHeading(page, 'Sign in to Pinstead')).toBeHidden();
}

/** From Sign in. */
export async function submitSignUp(page: Page, credentials: Credentials) {
  await getButton(page, 'Sign up').click();
  await expect(getHeading(page, 'Create your account')).toBeVisible();
  await getField(page, 'E-mail').fill(credentials.email);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Sign up').click();
}

/** From any tab. */
export async function openSignIn(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').click();
}

/** From any tab; ends on Settings. */
export async function signIn(page: Page, credentials: Credentials) {
  await openSignIn(page);
  await submitSignIn(page, credentials);
}

/** From any tab. */
export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

/** From any tab. */
export async function openSearch(page: Page) {
  await openTab(page, 'Map');
  await getButton(page, /^Search a code/).click();
}

/** From Search. */
export async function submitSearch(page: Page, query: string) {
  await getField(page, 'Address code').fill(query);
  await getField(page, 'Address code').press('Enter');
}

/** From any tab. */
export async function searchCode(page: Page, query: string) {
  await openSearch(page);
  await submitSearch(page, query);
}

/** From any tab. */
export async function openAddressDetail(page: Page, label: string) {
  await openTab(page, 'My addresses');
  await getButton(page, new RegExp(`^${label} Class`)).click();
}

/** From any tab. */
export async function startCreation(page: Page) {
  await openTab(page, 'Map');
  await getButton(page, 'Create address').click();
}

/** From Pick location, with the pin in a country; ends on Details. */
export async function fillDetails(
  page: Page,
  {label = 'Green door', addressClass = 'A'}: AddressDetails = {},
) {
  await getButton(page, 'Next').click();
  await getField(page, 'Label').fill(label);
  await page.getByRole('radio', {name: `Class ${addressClass}`}).click();
}

/** From any tab, signed in and with location on. */
export async function openPayment(page: Page, details?: AddressDetails) {
  await startCreation(page);
  await fillDetails(page, details);
  await getButton(page, 'Continue to payment').click();
}

/** From Payment. */
export async function enterVoucher(page: Page, voucherCode: string) {
  await page.getByRole('tab', {name: 'Voucher'}).click();
  await getField(page, 'Voucher code').fill(voucherCode);
}

/** From Payment. */
export async function payWithVoucher(page: Page, voucherCode: string) {
  await enterVoucher(page, voucherCode);
  await getButton(page, 'Confirm').click();
}

/** From Payment. `choice` is the name of a test card, or "Cancel". */
export async function payWithGooglePay(page: Page, choice: string) {
  await getButton(page, 'Pay with Google Pay').click();
  await getButton(page, choice).click();
}

/** Waits for Result and returns the code that it shows. */
export async function readNewCode(page: Page) {
  await expect(getHeading(page, 'Your address is ready')).toBeVisible();
  return (await getCodeDisplay(page).textContent()) as string;
}
