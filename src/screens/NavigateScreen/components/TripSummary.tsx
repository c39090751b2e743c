import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasErrorCode} from '@/api/ApiError';
import {Notice} from '@/components/Notice';
import {RetryNotice} from '@/components/RetryNotice';
import {Spinner} from '@/components/Spinner';
import {Typography} from '@/components/Typography';
import {splitDuration} from '@/domain/route';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';
import type {Trip} from '@/screens/NavigateScreen/hooks/useTrip';
import {colors, spacing} from '@/theme';

/** A shorter gap is only the distance from the middle of the road to the door. */
const MIN_REPORTED_GAP_M = 30;

export function TripSummary({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormat();
  const {routeQuery, straightDistanceM} = trip;
  const {data: route, error} = routeQuery;

  if (straightDistanceM === null || routeQuery.isFetching) {
    return (
      <View style={[styles.summary, styles.progress]}>
        <Spinner />
        <Typography variant="bodyStrong" color="textStrong">
          {t(
            straightDistanceM === null
              ? 'navigate.locating'
              : 'navigate.routing',
          )}
        </Typography>
      </View>
    );
  }

  // A distance of zero means that both ends snapped to the same point of a road.
  if (!route || route.distanceM === 0) {
    return (
      <View style={styles.summary}>
        <Figures
          primary={formatDistance(straightDistanceM)}
          secondary={t('navigate.straightLine')}
        />
        {route || hasErrorCode(error, 'no_route') ? (
          <Notice
            tone="warning"
            icon="routeOff"
            message={t('navigate.noRoute')}
          />
        ) : (
          <RetryNotice error={error} onRetry={routeQuery.refetch} />
        )}
      </View>
    );
  }

  const duration = splitDuration(route.durationS);
  return (
    <View style={styles.summary}>
      <Figures
        primary={t(
          duration.hours > 0 ? 'units.hoursAndMinutes' : 'units.minutes',
          duration,
        )}
        secondary={formatDistance(route.distanceM)}
      />
      {route.destinationGapM >= MIN_REPORTED_GAP_M && (
        <Typography variant="secondary" color="textSecondary">
          {t('navigate.offRoad', {
            distance: formatDistance(route.destinationGapM),
          })}
        </Typography>
      )}
    </View>
  );
}

function Figures(props: {primary: string; secondary: string}): ReactElement {
  return (
    <View accessible style={styles.figures}>
      <Typography variant="headline">{props.primary}</Typography>
      <Typography color="textSecondary">{props.secondary}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  progress: {alignItems: 'center', flexDirection: 'row', minHeight: 47},
  figures: {
    alignItems: 'baseline',
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
