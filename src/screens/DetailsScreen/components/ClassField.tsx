import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {AddressClass, Country, PlanList} from '@/api/generated/schema';
import {FieldLabel} from '@/components/form/FieldLabel';
import {RetryNotice} from '@/components/RetryNotice';
import {Skeleton} from '@/components/Skeleton';
import {ADDRESS_CLASSES} from '@/domain/address';
import {radii, spacing} from '@/theme';

import {ClassCard} from './ClassCard';

/** Above this font scale, two cards no longer fit side by side. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface ClassFieldProps {
  plansQuery: UseQueryResult<PlanList>;
  country: Country;
  value: AddressClass;
  onChange: (addressClass: AddressClass) => void;
}

export function ClassField({
  plansQuery: {data, error, refetch},
  country,
  value,
  onChange,
}: ClassFieldProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const cellStyle =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullCell : styles.halfCell;

  return (
    <View style={styles.field}>
      <FieldLabel label={t('details.addressClass')} />
      {data && (
        <View
          role="radiogroup"
          aria-label={t('details.addressClass')}
          style={styles.grid}>
          {data.plans.map(plan => (
            <View key={plan.addressClass} style={cellStyle}>
              <ClassCard
                plan={plan}
                country={country}
                isSelected={plan.addressClass === value}
                onPress={() => onChange(plan.addressClass)}
              />
            </View>
          ))}
        </View>
      )}
      {!data && error && <RetryNotice error={error} onRetry={refetch} />}
      {!data && !error && (
        <View
          accessible
          role="progressbar"
          aria-label={t('details.loadingPlans')}
          style={styles.grid}>
          {ADDRESS_CLASSES.map(addressClass => (
            <Skeleton key={addressClass} style={[cellStyle, styles.skeleton]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  halfCell: {flexBasis: '40%', flexGrow: 1},
  fullCell: {flexBasis: '100%'},
  skeleton: {borderRadius: radii.card, height: 116},
});
