import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useStore} from 'jotai';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useOwnedAddresses} from '@/api/ownedAddresses';
import {isOfflineAtom} from '@/atoms/connectivity';
import {lastRegionAtom} from '@/atoms/preferences';
import {Button} from '@/components/Button';
import {LocationNotice} from '@/components/maps/LocationNotice';
import {MapPanel} from '@/components/maps/MapPanel';
import {Notice} from '@/components/Notice';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';
import {useLocatingCamera} from '@/hooks/useLocatingCamera';
import {useStartCreation} from '@/hooks/useStartCreation';
import {useUserLocation} from '@/hooks/useUserLocation';

import {DraftCard} from './components/DraftCard';
import {SearchButton} from './components/SearchButton';

const APPROXIMATE_ACCURACY_M = 500;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const formatDistance = useDistanceFormat();
  const startCreation = useStartCreation();
  const isOffline = useAtomValue(isOfflineAtom);
  const [initialRegion] = useState(() => store.get(lastRegionAtom));
  const location = useUserLocation();
  const {fix} = location;
  const {camera, isRequested, locate} = useLocatingCamera(location, {
    shouldStartAtUser: true,
  });
  const {data: addresses} = useOwnedAddresses();
  const markers = useMemo(
    () =>
      addresses
        ?.filter(({status}) => status === 'active')
        .map(({code, lat, lng, label}) => ({
          id: code,
          position: {lat, lng},
          accessibilityLabel: label,
        })),
    [addresses],
  );

  return (
    <MapPanel
      isFullScreen
      map={{
        camera: camera ?? initialRegion,
        userLocation: fix ?? undefined,
        markers,
        onMarkerPress: code => navigation.navigate('AddressDetail', {code}),
        onRegionChange: region => store.set(lastRegionAtom, region),
      }}
      header={<SearchButton onPress={() => navigation.navigate('Search')} />}
      locate={locate}
      footer={
        <Button
          label={t('actions.createAddress')}
          icon="plus"
          isDisabled={isOffline}
          onPress={startCreation}
        />
      }>
      <DraftCard />
      {isRequested && (
        <LocationNotice
          location={location}
          messages={t('location.failures', {returnObjects: true})}
        />
      )}
      {fix && fix.accuracyM > APPROXIMATE_ACCURACY_M && (
        <Notice
          isFloating
          tone="info"
          icon="crosshair"
          message={t('location.approximate', {
            distance: formatDistance(fix.accuracyM),
          })}
        />
      )}
    </MapPanel>
  );
}
