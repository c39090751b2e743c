import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import {GOOD_ACCURACY_M} from '@/domain/address';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';

interface AccuracyBadgeProps {
  /** Null for a pin that was placed by hand. */
  accuracyM: number | null;
  /** The map is too coarse to place a pin at an entrance. */
  isZoomedOut: boolean;
}

export function AccuracyBadge({
  accuracyM,
  isZoomedOut,
}: AccuracyBadgeProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormat();
  if (accuracyM !== null) {
    return (
      <Badge
        tone={accuracyM > GOOD_ACCURACY_M ? 'warning' : 'success'}
        icon="crosshair"
        label={t('pickLocation.accuracy', {
          distance: formatDistance(accuracyM),
        })}
      />
    );
  }
  return isZoomedOut ? (
    <Badge tone="warning" icon="search" label={t('pickLocation.zoomHint')} />
  ) : (
    <Badge
      tone="neutral"
      icon="mapPin"
      label={t('pickLocation.placedByHand')}
    />
  );
}
