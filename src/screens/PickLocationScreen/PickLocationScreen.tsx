import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/api/ApiError';
import {useCountry} from '@/api/lookups';
import {isOfflineAtom} from '@/atoms/connectivity';
import {saveDraftPinAtom} from '@/atoms/draft';
import {Button} from '@/components/Button';
import {Screen} from '@/components/layout/Screen';
import {StepBar} from '@/components/layout/StepBar';
import {LocationNotice} from '@/components/maps/LocationNotice';
import {MapPanel} from '@/components/maps/MapPanel';
import {MapSheet} from '@/components/maps/MapSheet';
import {ZOOM_LEVELS} from '@/domain/zoom';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {ScreenProps} from '@/navigation/routes';

import {PinSummary} from './components/PinSummary';
import {PinWarnings} from './components/PinWarnings';
import {usePinPlacement} from './hooks/usePinPlacement';

export function PickLocationScreen({
  navigation,
}: ScreenProps<'PickLocation'>): ReactElement {
  const {t} = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  const saveDraftPin = useSetAtom(saveDraftPinAtom);
  const location = useUserLocation({shouldPrompt: true});
  const {pin, camera, placeByHand, followGps, stopFollowing} = usePinPlacement(
    location.fix,
  );
  const [region, setRegion] = useState(camera);
  const countryQuery = useCountry(pin?.position);
  const country = countryQuery.data;
  const isPlacedByHand = pin?.accuracyM === null;
  const isAtSea = hasErrorCode(countryQuery.error, 'no_country');

  // A pin placed by hand took effort, so it is kept even before Next.
  useEffect(() => {
    if (isPlacedByHand && country) {
      saveDraftPin({...pin, country});
    }
  }, [country, isPlacedByHand, pin, saveDraftPin]);

  function openDetails(): void {
    if (pin && country) {
      stopFollowing();
      saveDraftPin({...pin, country});
      navigation.navigate('Details');
    }
  }

  return (
    <Screen>
      <StepBar title={t('pickLocation.title')} step={1} />
      <MapPanel
        map={{
          camera,
          pin: {
            position: pin?.position ?? region.center,
            isMuted: !pin || isAtSea,
            hint:
              isPlacedByHand || isAtSea
                ? undefined
                : t('pickLocation.dragHint'),
          },
          onPinMove: placeByHand,
          onRegionChange: setRegion,
          userLocation: location.fix ?? undefined,
        }}
        locate={{
          isLocating: location.isLocating,
          onPress: () => {
            followGps();
            location.requestFix();
          },
        }}>
        <LocationNotice
          location={location}
          messages={t('pickLocation.failures', {returnObjects: true})}
        />
        {pin && <PinWarnings pin={pin} />}
      </MapPanel>
      <MapSheet
        action={
          <Button
            label={t('pickLocation.next')}
            isDisabled={!country || isOffline}
            onPress={openDetails}
          />
        }>
        <PinSummary
          pin={pin}
          countryQuery={countryQuery}
          isLocating={location.isLocating}
          isZoomedOut={region.zoom < ZOOM_LEVELS.neighborhood}
        />
      </MapSheet>
    </Screen>
  );
}
