import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {ApiError} from '@/api/ApiError';
import type {Payment} from '@/api/purchases';
import type {Draft} from '@/atoms/draft';
import {normalizeIdentifier} from '@/domain/identifier';
import {useDraftForm} from '@/hooks/useDraftForm';
import {useSubmit} from '@/hooks/useSubmit';

interface VoucherForm {
  form: UseFormReturn<{voucherCode: string}>;
  submitForm: () => Promise<void>;
  /** The latest refusal, unless the voucher field already shows it. */
  refusal: unknown;
}

const FIELDS_BY_ERROR_CODE = {
  voucher_not_found: 'voucherCode',
  voucher_already_used: 'voucherCode',
  voucher_void: 'voucherCode',
} as const;

export function useVoucherForm(
  draft: Draft,
  checkOut: (payment: Payment) => Promise<void>,
): VoucherForm {
  const form = useDraftForm({voucherCode: draft.voucherCode});
  const [refusal, setRefusal] = useState<unknown>(null);

  async function redeemVoucher(values: {voucherCode: string}): Promise<void> {
    setRefusal(null);
    const voucherCode = normalizeIdentifier(values.voucherCode);
    try {
      await checkOut({method: 'voucher', voucherCode});
    } catch (error) {
      if (error instanceof ApiError && error.code in FIELDS_BY_ERROR_CODE) {
        throw error;
      }
      setRefusal(error);
    }
  }

  const submitForm = useSubmit(form, redeemVoucher, FIELDS_BY_ERROR_CODE);
  return {form, submitForm, refusal};
}
