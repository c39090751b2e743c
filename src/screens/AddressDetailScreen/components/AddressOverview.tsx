import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {OwnedAddress} from '@/api/generated/schema';
import {Button} from '@/components/Button';
import {CodeDisplay} from '@/components/CodeDisplay';
import {IconButton} from '@/components/IconButton';
import {AppBar} from '@/components/layout/AppBar';
import {ButtonRow} from '@/components/layout/ButtonRow';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {MapPreview} from '@/components/maps/MapPreview';
import {PendingBadge} from '@/components/PendingBadge';
import {TextButton} from '@/components/TextButton';
import {Typography} from '@/components/Typography';
import {useAddressActions} from '@/hooks/useAddressActions';
import {spacing} from '@/theme';

import {AddressFacts} from './AddressFacts';

export function AddressOverview({
  address,
}: {
  address: OwnedAddress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {copyCode, shareAddress} = useAddressActions(address);
  const {code} = address;
  const isPending = address.status === 'pending';

  return (
    <Screen isShowingSavedAddresses>
      <AppBar title={address.label}>
        <TextButton
          icon="pencil"
          label={t('addressDetail.edit')}
          onPress={() => navigation.navigate('EditDetails', {code})}
        />
      </AppBar>
      <Content style={styles.content}>
        <MapPreview position={address} style={styles.map} />
        <View style={styles.codeRow}>
          <CodeDisplay code={code} size="medium" />
          <IconButton
            variant="tonal"
            icon="copy"
            label={t('actions.copyCode')}
            isDisabled={isPending}
            onPress={copyCode}
          />
          <IconButton
            variant="tonal"
            icon="qrCode"
            label={t('addressDetail.showPlate')}
            isDisabled={isPending}
            onPress={() => navigation.navigate('Plate', {code})}
          />
        </View>
        {isPending && (
          <View style={styles.pending}>
            <PendingBadge />
            <Typography variant="secondary" color="textSecondary">
              {t('addressDetail.pendingNote')}
            </Typography>
          </View>
        )}
        <AddressFacts address={address} />
      </Content>
      <Footer>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="share"
            label={t('actions.share')}
            isDisabled={isPending}
            onPress={shareAddress}
          />
          <Button
            icon="navigation"
            label={t('actions.navigate')}
            isDisabled={isPending}
            onPress={() => navigation.navigate('Navigate', {address})}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingTop: 0},
  map: {
    height: 190,
    marginBottom: spacing.sm,
    marginHorizontal: -spacing.gutter,
  },
  codeRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  pending: {alignItems: 'flex-start', gap: spacing.sm, marginTop: spacing.xs},
});
