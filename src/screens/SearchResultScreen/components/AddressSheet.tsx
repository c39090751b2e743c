import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PublicAddress} from '@/api/generated/schema';
import {Button} from '@/components/Button';
import {CodeDisplay} from '@/components/CodeDisplay';
import {IconButton} from '@/components/IconButton';
import {MapSheet} from '@/components/maps/MapSheet';
import {PlaceSummary} from '@/components/PlaceSummary';
import type {Coordinates} from '@/domain/coordinates';
import {computeDistanceM} from '@/domain/distance';
import {useAddressActions} from '@/hooks/useAddressActions';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useDistanceFormat} from '@/hooks/useDistanceFormat';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {spacing} from '@/theme';

interface AddressSheetProps {
  address: PublicAddress;
  origin: Coordinates | undefined;
}

export function AddressSheet({
  address,
  origin,
}: AddressSheetProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const navigation = useNavigation();
  const formatDistance = useDistanceFormat();
  const {copyCode, shareAddress} = useAddressActions(address);
  const title = address.label || t('address.unlabeled');
  useAnnouncement(title);

  const facts = [t(`placeTypes.${address.placeType}`), address.countryName];
  if (origin) {
    const distance = formatDistance(computeDistanceM(origin, address));
    facts.push(t('searchResult.distance', {distance}));
  }

  return (
    <MapSheet
      action={
        <Button
          label={t('actions.navigate')}
          icon="navigation"
          onPress={() => navigation.navigate('Navigate', {address})}
        />
      }>
      <PlaceSummary
        placeType={address.placeType}
        title={title}
        titleVariant={isCompact ? 'bodyStrong' : 'title'}
        subtitle={facts.join(' · ')}
      />
      <View style={styles.codeRow}>
        <CodeDisplay code={address.code} size="medium" />
        <IconButton
          variant="tonal"
          icon="copy"
          label={t('actions.copyCode')}
          onPress={copyCode}
        />
        <IconButton
          variant="tonal"
          icon="share"
          label={t('actions.share')}
          onPress={shareAddress}
        />
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  codeRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
});
