import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/Button';
import {CodeDisplay} from '@/components/CodeDisplay';
import {IconButton} from '@/components/IconButton';
import {LocationNotice} from '@/components/maps/LocationNotice';
import {MapPanel} from '@/components/maps/MapPanel';
import {MapSheet} from '@/components/maps/MapSheet';
import {Typography} from '@/components/Typography';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {ScreenProps} from '@/navigation/routes';
import {spacing} from '@/theme';

import {TripSummary} from './components/TripSummary';
import {useOpenMapsApp} from './hooks/useOpenMapsApp';
import {useTrip} from './hooks/useTrip';

export function NavigateScreen({
  navigation,
  route,
}: ScreenProps<'Navigate'>): ReactElement {
  const {address} = route.params;
  const {t} = useTranslation();
  const location = useUserLocation({shouldPrompt: true});
  const trip = useTrip(location.fix, address);
  const openMapsApp = useOpenMapsApp(address);

  return (
    <View style={styles.screen}>
      <MapPanel
        isFullScreen
        map={{
          camera: trip.camera,
          route: trip.mapRoute,
          pin: {position: address},
          userLocation: location.fix ?? undefined,
        }}
        header={
          <IconButton
            variant="floating"
            color="text"
            icon="arrowLeft"
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        }
        locate={{
          isLocating: location.isLocating,
          onPress: location.fix ? trip.restart : location.requestFix,
        }}
      />
      <MapSheet
        action={
          <Button
            label={t('navigate.openMaps')}
            icon="externalLink"
            onPress={openMapsApp}
          />
        }>
        {location.failure && trip.straightDistanceM === null ? (
          <LocationNotice
            isInSheet
            location={location}
            messages={t('navigate.failures', {returnObjects: true})}
          />
        ) : (
          <TripSummary trip={trip} />
        )}
        <View style={styles.destination}>
          <View style={styles.name}>
            <Typography variant="secondary" color="textSecondary">
              {t('navigate.destination')}
            </Typography>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {address.label || t('address.unlabeled')}
            </Typography>
          </View>
          <CodeDisplay code={address.code} />
        </View>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  destination: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  name: {flex: 1},
});
