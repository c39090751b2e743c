import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {OwnedAddress} from '@/api/generated/schema';
import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {formatCoordinates} from '@/domain/coordinates';
import {formatDate} from '@/domain/date';
import {spacing} from '@/theme';

import {FactRow} from './FactRow';

/** The app bar truncates a longer label, so it gets a row of its own. */
const MAX_TITLE_LENGTH = 20;

export function AddressFacts({address}: {address: OwnedAddress}): ReactElement {
  const {t} = useTranslation();
  const {countryCode, countryName, addressClass, label} = address;
  return (
    <View>
      <FactRow
        isPermanent
        name={t('addressDetail.country')}
        value={t('address.country', {countryCode, countryName})}
      />
      <FactRow
        isPermanent
        name={t('addressDetail.coordinates')}
        value={formatCoordinates(address)}
      />
      <FactRow
        isPermanent
        name={t('addressDetail.addressClass')}
        value={t('addressDetail.classAndDate', {
          addressClass,
          date: formatDate(address.createdAt),
        })}
      />
      {label.length > MAX_TITLE_LENGTH && (
        <FactRow name={t('addressDetail.label')} value={label} />
      )}
      <FactRow
        name={t('addressDetail.placeType')}
        value={t(`placeTypes.${address.placeType}`)}
      />
      <FactRow
        name={t('addressDetail.description')}
        value={address.description}
      />
      <FactRow name={t('addressDetail.contact')} value={address.contactName} />
      <View style={styles.note}>
        <Icon name="lock" color="textSecondary" size={14} />
        <Typography variant="secondary" color="textSecondary">
          {t('addressDetail.permanence')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingTop: spacing.md,
  },
});
