import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOwnedAddresses} from '@/api/ownedAddresses';
import type {DraftPin} from '@/atoms/draft';
import {Notice} from '@/components/Notice';
import {
  findNearbyAddress,
  GOOD_ACCURACY_M,
  NEARBY_DISTANCE_M,
} from '@/domain/address';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';

export function PinWarnings({pin}: {pin: DraftPin}): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormat();
  const {data: addresses = []} = useOwnedAddresses();
  const nearbyAddress = findNearbyAddress(addresses, pin.position);
  return (
    <>
      {pin.accuracyM !== null && pin.accuracyM > GOOD_ACCURACY_M && (
        <Notice
          isFloating
          tone="warning"
          icon="crosshair"
          message={t('pickLocation.poorAccuracy', {
            distance: formatDistance(pin.accuracyM),
          })}
        />
      )}
      {nearbyAddress && (
        <Notice
          isFloating
          tone="warning"
          icon="mapPinHouse"
          message={t('pickLocation.nearby', {
            code: nearbyAddress.code,
            distance: formatDistance(NEARBY_DISTANCE_M),
          })}
        />
      )}
    </>
  );
}
