import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {OwnedAddress} from '@/api/generated/schema';
import {Card} from '@/components/Card';
import {CodeDisplay} from '@/components/CodeDisplay';
import {Icon} from '@/components/Icon';
import {PendingBadge} from '@/components/PendingBadge';
import {PlaceSummary} from '@/components/PlaceSummary';
import {Touchable} from '@/components/Touchable';
import {formatDate} from '@/domain/date';
import {spacing} from '@/theme';

export const AddressCard = memo(function AddressCardContent({
  address,
}: {
  address: OwnedAddress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {code, addressClass} = address;
  const facts = [
    t('address.className', {addressClass}),
    formatDate(address.createdAt),
  ];
  return (
    <Touchable onPress={() => navigation.navigate('AddressDetail', {code})}>
      <Card>
        <View style={styles.row}>
          <View style={styles.summary}>
            <PlaceSummary
              placeType={address.placeType}
              title={address.label}
              subtitle={facts.join(' · ')}>
              <View style={styles.code}>
                <CodeDisplay code={code} />
                {address.status === 'pending' && <PendingBadge />}
              </View>
            </PlaceSummary>
          </View>
          <Icon name="chevronRight" color="disabled" />
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  summary: {flex: 1},
  code: {alignItems: 'flex-start', gap: spacing.sm, marginTop: spacing.sm},
});
