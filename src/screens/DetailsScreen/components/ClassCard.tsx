import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import type {Country, Plan} from '@/api/generated/schema';
import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {PREFIX_LENGTH} from '@/domain/addressCode';
import {formatMoney, selectPrice} from '@/domain/money';
import {colors, radii, spacing} from '@/theme';

interface ClassCardProps {
  plan: Plan;
  country: Country;
  isSelected: boolean;
  onPress: () => void;
}

export function ClassCard({
  plan,
  country,
  isSelected,
  onPress,
}: ClassCardProps): ReactElement {
  const {t} = useTranslation();
  const name = t('address.className', {addressClass: plan.addressClass});
  const length = t('address.codeLength', {
    length: PREFIX_LENGTH + plan.suffixLength,
  });
  const price = formatMoney(selectPrice(plan.price, country.currency));

  return (
    <TouchableRipple
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, length, price].join(', ')}
      borderless
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <View>
        <View style={styles.heading}>
          <Typography variant="bodyStrong">{name}</Typography>
          <Icon
            name={isSelected ? 'circleCheck' : 'circle'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        </View>
        <Typography variant="coordinates" color="codeBackground">
          {country.countryCode}
          <Typography variant="coordinates" color="textSecondary">
            {'•'.repeat(plan.suffixLength)}
          </Typography>
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {length}
        </Typography>
        <Typography variant="bodyStrong" style={styles.price}>
          {price}
        </Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    padding: spacing.md,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderWidth: 2,
    padding: spacing.md - 1,
  },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  price: {marginTop: 2},
});
