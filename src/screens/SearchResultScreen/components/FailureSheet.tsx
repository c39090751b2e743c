import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/api/ApiError';
import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import {MapSheet} from '@/components/maps/MapSheet';
import {Message} from '@/components/Message';
import {useErrorMessage} from '@/hooks/useErrorMessage';

interface FailureSheetProps {
  /** Null when the query was malformed and no request was sent. */
  error: Error | null;
  onEdit: () => void;
  onRetry: () => void;
}

export function FailureSheet({
  error,
  onEdit,
  onRetry,
}: FailureSheetProps): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (error && !hasErrorCode(error, 'address_not_found')) {
    return (
      <MapSheet
        action={<Button label={t('actions.retry')} onPress={onRetry} />}>
        <Message
          size="small"
          artwork={<IconDisc icon="cloudAlert" />}
          title={t('searchResult.failedTitle')}
          body={getErrorMessage(error)}
        />
      </MapSheet>
    );
  }
  return (
    <MapSheet
      action={
        <Button
          variant="tonal"
          label={t('searchResult.editSearch')}
          onPress={onEdit}
        />
      }>
      <Message
        size="small"
        artwork={<IconDisc icon="mapPinOff" />}
        title={t(
          error ? 'searchResult.notFoundTitle' : 'searchResult.invalidTitle',
        )}
        body={t('searchResult.notFoundBody')}
      />
    </MapSheet>
  );
}
