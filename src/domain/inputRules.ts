import {normalizeIdentifier} from './identifier';

/** In code points. A test holds these to the limits in server/openapi.yaml. */
export const MAX_LENGTHS = {
  label: 60,
  description: 300,
  contactName: 60,
  displayName: 60,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const VOUCHER_CODE_LENGTH = 12;
export const RESET_CODE_LENGTH = 6;

/** Counts as the registry does: code points, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cf}]/u.test(text);
}

/** Catches typing slips only; the registry applies the full rules. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

export function isVoucherCode(input: string): boolean {
  const code = normalizeIdentifier(input);
  return code.length === VOUCHER_CODE_LENGTH && /^[A-Z0-9]+$/.test(code);
}

export function isResetCode(input: string): boolean {
  const code = normalizeIdentifier(input);
  return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code);
}
