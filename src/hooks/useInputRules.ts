import {useTranslation} from 'react-i18next';

import {
  countCharacters,
  hasVisibleText,
  isEmailAddress,
  isResetCode,
  isVoucherCode,
  MAX_LENGTHS,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  VOUCHER_CODE_LENGTH,
} from '@/domain/inputRules';

/** Returns true, or the message for the user. */
export type InputRule = (text: string) => true | string;

type InputName =
  | keyof typeof MAX_LENGTHS
  | 'email'
  | 'currentPassword'
  | 'newPassword'
  | 'resetCode'
  | 'voucherCode';

export function useInputRules(): Record<InputName, InputRule> {
  const {t} = useTranslation();

  function limitLength(maxLength: number): InputRule {
    return text =>
      countCharacters(text) <= maxLength || t('fields.tooLong', {maxLength});
  }

  return {
    label: text =>
      hasVisibleText(text)
        ? limitLength(MAX_LENGTHS.label)(text)
        : t('fields.labelRequired'),
    description: limitLength(MAX_LENGTHS.description),
    contactName: limitLength(MAX_LENGTHS.contactName),
    displayName: limitLength(MAX_LENGTHS.displayName),
    email: text =>
      isEmailAddress(text) ||
      t(hasVisibleText(text) ? 'auth.emailInvalid' : 'auth.emailRequired'),
    currentPassword: text => text !== '' || t('auth.passwordRequired'),
    newPassword: text =>
      Array.from(text).length >= MIN_PASSWORD_LENGTH ||
      t('auth.passwordTooShort', {minLength: MIN_PASSWORD_LENGTH}),
    resetCode: text =>
      isResetCode(text) ||
      t('resetPassword.codeInvalid', {length: RESET_CODE_LENGTH}),
    voucherCode: text =>
      isVoucherCode(text) ||
      t('payment.voucherInvalid', {length: VOUCHER_CODE_LENGTH}),
  };
}
