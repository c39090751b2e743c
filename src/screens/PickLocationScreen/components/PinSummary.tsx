import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasErrorCode} from '@/api/ApiError';
import type {Country} from '@/api/generated/schema';
import type {DraftPin} from '@/atoms/draft';
import {Badge} from '@/components/Badge';
import {Notice} from '@/components/Notice';
import {RetryNotice} from '@/components/RetryNotice';
import {Spinner} from '@/components/Spinner';
import {Typography} from '@/components/Typography';
import {GOOD_ACCURACY_M} from '@/domain/address';
import {formatCoordinates} from '@/domain/coordinates';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';
import {spacing} from '@/theme';

interface PinSummaryProps {
  pin: DraftPin | null;
  countryQuery: UseQueryResult<Country>;
  isLocating: boolean;
}

export function PinSummary({
  pin,
  countryQuery: {data: country, error, refetch},
  isLocating,
}: PinSummaryProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormat();
  const countryText = country && t('address.country', country);
  useAnnouncement(countryText);

  if (!pin) {
    const state = isLocating ? 'locating' : 'unplaced';
    return (
      <View style={styles.lines}>
        <Typography variant="title">{t(`pickLocation.${state}`)}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {t(`pickLocation.${state}Body`)}
        </Typography>
      </View>
    );
  }

  const coordinates = (
    <Typography variant="coordinates" color="textSecondary">
      {formatCoordinates(pin.position)}
    </Typography>
  );
  if (error) {
    return (
      <>
        {coordinates}
        {hasErrorCode(error, 'no_country') ? (
          <Notice
            tone="error"
            icon="waves"
            message={t('pickLocation.noCountry')}
          />
        ) : (
          <RetryNotice error={error} onRetry={refetch} />
        )}
      </>
    );
  }

  return (
    <View style={styles.lines}>
      <View style={styles.row}>
        <Typography variant="title" color={country ? 'text' : 'textSecondary'}>
          {countryText ?? t('pickLocation.resolving')}
        </Typography>
        {!country && <Spinner />}
        {country && pin.accuracyM !== null && (
          <Badge
            tone={pin.accuracyM > GOOD_ACCURACY_M ? 'warning' : 'success'}
            icon="crosshair"
            label={t('pickLocation.accuracy', {
              distance: formatDistance(pin.accuracyM),
            })}
          />
        )}
        {country && pin.accuracyM === null && (
          <Badge
            tone="neutral"
            icon="mapPin"
            label={t('pickLocation.placedByHand')}
          />
        )}
      </View>
      {coordinates}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 2},
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
});
