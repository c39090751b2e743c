import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Plan} from '@/api/generated/schema';
import type {Draft} from '@/atoms/draft';
import {Card} from '@/components/Card';
import {PlaceSummary} from '@/components/PlaceSummary';
import {Typography} from '@/components/Typography';
import {PREFIX_LENGTH} from '@/domain/addressCode';
import {formatCoordinates} from '@/domain/coordinates';
import {formatMoney, type Money} from '@/domain/money';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {colors, spacing} from '@/theme';

interface OrderSummaryProps {
  draft: Draft;
  plan: Plan;
  price: Money;
}

export function OrderSummary({
  draft,
  plan,
  price,
}: OrderSummaryProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const place = [
    t('address.country', draft.country),
    formatCoordinates(draft.position),
  ];
  const product = [
    t('address.className', {addressClass: plan.addressClass}),
    t('address.codeLength', {length: PREFIX_LENGTH + plan.suffixLength}),
  ];
  return (
    <Card>
      <PlaceSummary
        placeType={draft.placeType}
        title={draft.label.trim()}
        subtitle={place.join(isCompact ? '\n' : ' · ')}
        titleLineCount={isCompact ? 1 : undefined}
      />
      <View style={styles.total}>
        <Typography variant="secondary" color="textSecondary">
          {product.join(' · ')}
        </Typography>
        <Typography variant="title">{formatMoney(price)}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
});
