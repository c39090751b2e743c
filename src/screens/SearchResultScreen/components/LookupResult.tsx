import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAddressLookup} from '@/api/lookups';
import {lastRegionAtom} from '@/atoms/preferences';
import {LocationNotice} from '@/components/maps/LocationNotice';
import {MapPanel} from '@/components/maps/MapPanel';
import {ZOOM_LEVELS} from '@/domain/zoom';
import {useLocatingCamera} from '@/hooks/useLocatingCamera';
import {useUserLocation} from '@/hooks/useUserLocation';

import {AddressSheet} from './AddressSheet';
import {FailureSheet} from './FailureSheet';
import {QueryBar} from './QueryBar';
import {SearchingSheet} from './SearchingSheet';

interface LookupResultProps {
  /** Null when `query` holds no well-formed code. */
  code: string | null;
  query: string;
  onEdit: () => void;
  onClose: () => void;
}

export function LookupResult({
  code,
  query,
  onEdit,
  onClose,
}: LookupResultProps): ReactElement {
  const {t} = useTranslation();
  const lookup = useAddressLookup(code);
  const address = lookup.data;
  const lastRegion = useAtomValue(lastRegionAtom);
  const location = useUserLocation();
  const {camera, isRequested, locate} = useLocatingCamera(location);
  const addressRegion = useMemo(
    () => address && {center: address, zoom: ZOOM_LEVELS.building},
    [address],
  );

  function renderSheet(): ReactElement {
    if (address) {
      return <AddressSheet address={address} origin={location.fix?.position} />;
    }
    return lookup.isFetching ? (
      <SearchingSheet />
    ) : (
      <FailureSheet
        error={lookup.error}
        onEdit={onEdit}
        onRetry={lookup.refetch}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <MapPanel
        isFullScreen
        map={{
          camera: camera ?? addressRegion ?? lastRegion,
          pin: address && {position: address},
          // Without an address, the user's dot could be mistaken for the result.
          userLocation: (address && location.fix) ?? undefined,
        }}
        header={<QueryBar query={query} onEdit={onEdit} onClose={onClose} />}
        locate={address && locate}>
        {isRequested && (
          <LocationNotice
            location={location}
            messages={t('location.failures', {returnObjects: true})}
          />
        )}
      </MapPanel>
      {renderSheet()}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
