import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '@/hooks/useErrorMessage';

import {Notice} from './Notice';

interface RetryNoticeProps {
  error: unknown;
  onRetry: () => void;
}

export function RetryNotice({error, onRetry}: RetryNoticeProps): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
