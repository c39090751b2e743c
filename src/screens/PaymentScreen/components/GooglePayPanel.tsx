import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconDisc} from '@/components/IconDisc';
import {Message} from '@/components/Message';
import {formatMoney, type Money} from '@/domain/money';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {spacing} from '@/theme';

interface GooglePayPanelProps {
  isAvailable: boolean;
  price: Money;
}

export function GooglePayPanel({
  isAvailable,
  price,
}: GooglePayPanelProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const state = isAvailable ? 'googlePay' : 'googlePayUnavailable';
  return (
    <View style={!isCompact && styles.panel}>
      <Message
        size="small"
        artwork={
          !isCompact && (
            <IconDisc
              icon="creditCard"
              tone={isAvailable ? 'info' : 'neutral'}
            />
          )
        }
        title={t(`payment.${state}Title`)}
        body={t(`payment.${state}Body`, {price: formatMoney(price)})}
      />
    </View>
  );
}

const styles = StyleSheet.create({panel: {paddingVertical: spacing.md}});
