import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {PLACE_TYPE_ICONS} from '@/components/placeTypeIcons';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {type AddressDetails, PLACE_TYPES} from '@/domain/address';
import {colors, radii, sizes, spacing} from '@/theme';

import {FieldLabel} from './FieldLabel';

export function PlaceTypeField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<AddressDetails>({name: 'placeType'});
  return (
    <View style={styles.field}>
      <FieldLabel label={t('fields.placeType')} />
      <View
        role="radiogroup"
        aria-label={t('fields.placeType')}
        style={styles.options}>
        {PLACE_TYPES.map(placeType => {
          const isSelected = placeType === field.value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={placeType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(placeType)}
              style={styles.option}>
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Icon
                  name={PLACE_TYPE_ICONS[placeType]}
                  color={color}
                  size={18}
                />
                <Typography variant="notice" color={color}>
                  {t(`placeTypes.${placeType}`)}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 2},
  options: {columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap'},
  option: {minHeight: sizes.touchTarget, paddingVertical: spacing.xs},
  chip: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderWidth: 2,
    paddingHorizontal: 13,
  },
});
