import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError, hasErrorCode} from '@/api/ApiError';
import {Notice} from '@/components/Notice';
import {useErrorMessage} from '@/hooks/useErrorMessage';

interface RefusalNoticeProps {
  /** The registry's refusal, or a failure of Google's sheet. */
  error: unknown;
  onChangeClass: () => void;
}

export function RefusalNotice({
  error,
  onChangeClass,
}: RefusalNoticeProps): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isAboutClass =
    hasErrorCode(error, 'class_full') ||
    hasErrorCode(error, 'voucher_class_mismatch');
  return (
    <Notice
      tone={hasErrorCode(error, 'price_changed') ? 'warning' : 'error'}
      message={
        error instanceof ApiError
          ? getErrorMessage(error)
          : t('payment.googlePayFailed')
      }
      action={
        isAboutClass
          ? {label: t('payment.changeClass'), onPress: onChangeClass}
          : undefined
      }
    />
  );
}
