import {useTranslation} from 'react-i18next';

import {ApiError, ConnectionError} from '@/api/ApiError';

/** Returns a function that turns any failure into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (error instanceof ApiError) {
      return Object.values(error.fields)[0]?.[0] ?? error.message;
    }
    return error instanceof ConnectionError
      ? t(`errors.${error.reason}`)
      : t('errors.unexpected');
  };
}
