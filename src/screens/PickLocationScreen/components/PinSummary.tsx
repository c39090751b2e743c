import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasErrorCode} from '@/api/ApiError';
import type {Country} from '@/api/generated/schema';
import type {DraftPin} from '@/atoms/draft';
import {Notice} from '@/components/Notice';
import {RetryNotice} from '@/components/RetryNotice';
import {Spinner} from '@/components/Spinner';
import {Typography} from '@/components/Typography';
import {formatCoordinates} from '@/domain/coordinates';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {spacing} from '@/theme';

import {AccuracyBadge} from './AccuracyBadge';

interface PinSummaryProps {
  pin: DraftPin | null;
  countryQuery: UseQueryResult<Country>;
  isLocating: boolean;
  isZoomedOut: boolean;
}

export function PinSummary({
  pin,
  countryQuery: {data: country, error, refetch},
  isLocating,
  isZoomedOut,
}: PinSummaryProps): ReactElement {
  const {t} = useTranslation();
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
        {country ? (
          <AccuracyBadge accuracyM={pin.accuracyM} isZoomedOut={isZoomedOut} />
        ) : (
          <Spinner />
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
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    justifyContent: 'space-between',
  },
});
