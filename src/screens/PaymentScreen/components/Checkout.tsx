import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {GooglePayConfiguration, Plan} from '@/api/generated/schema';
import type {Payment} from '@/api/purchases';
import {isOfflineAtom} from '@/atoms/connectivity';
import type {Draft} from '@/atoms/draft';
import {Button} from '@/components/Button';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Notice} from '@/components/Notice';
import {SegmentedControl} from '@/components/SegmentedControl';
import {selectPrice} from '@/domain/money';
import {useExitGuard} from '@/hooks/useExitGuard';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {UnsuccessfulOutcome} from '@/navigation/routes';
import {useCheckout} from '@/screens/PaymentScreen/hooks/useCheckout';
import {useGooglePayment} from '@/screens/PaymentScreen/hooks/useGooglePay';
import {useVoucherForm} from '@/screens/PaymentScreen/hooks/useVoucherForm';
import {useServices} from '@/services';
import {spacing} from '@/theme';

import {GooglePayPanel} from './GooglePayPanel';
import {OrderSummary} from './OrderSummary';
import {RefusalNotice} from './RefusalNotice';
import {VoucherField} from './VoucherField';

interface CheckoutProps {
  draft: Draft;
  plan: Plan;
  /** Null where Google Pay is unavailable. */
  googlePay: GooglePayConfiguration | null;
  lastOutcome: UnsuccessfulOutcome | undefined;
  onAttempt: () => void;
  onChangeClass: () => void;
}

export function Checkout({
  draft,
  plan,
  googlePay,
  lastOutcome,
  onAttempt,
  onChangeClass,
}: CheckoutProps): ReactElement {
  const {t} = useTranslation();
  const {paymentSheet} = useServices();
  const isCompact = useIsCompactScreen();
  const isOffline = useAtomValue(isOfflineAtom);
  const [method, setMethod] = useState<Payment['method']>(
    googlePay && !draft.voucherCode ? 'gpay' : 'voucher',
  );
  const price = selectPrice(plan.price, draft.country.currency);
  const checkOut = useCheckout(draft, onAttempt);
  const voucher = useVoucherForm(draft, checkOut);
  const googlePayment = useGooglePayment(googlePay, price, checkOut);
  const isBusy = voucher.form.formState.isSubmitting || googlePayment.isPending;
  const refusal = method === 'gpay' ? googlePayment.error : voucher.refusal;
  useExitGuard(isBusy);

  function renderAction(): ReactElement {
    if (method === 'voucher' || isBusy) {
      return (
        <Button
          label={t(method === 'voucher' ? 'payment.confirm' : 'payment.paying')}
          isDisabled={isOffline}
          isLoading={isBusy}
          onPress={voucher.submitForm}
        />
      );
    }
    return googlePay ? (
      <paymentSheet.Button
        configuration={googlePay}
        accessibilityLabel={t('payment.payWithGooglePay')}
        isDisabled={isOffline}
        onPress={googlePayment.pay}
      />
    ) : (
      <Button
        variant="tonal"
        label={t('payment.useVoucher')}
        onPress={() => setMethod('voucher')}
      />
    );
  }

  return (
    <FormProvider {...voucher.form}>
      <Content>
        <OrderSummary draft={draft} plan={plan} price={price} />
        <SegmentedControl
          label={t('payment.method')}
          options={[
            {value: 'gpay', label: t('payment.googlePay')},
            {value: 'voucher', label: t('payment.voucher')},
          ]}
          value={method}
          isDisabled={isBusy}
          onChange={setMethod}
        />
        {method === 'voucher' ? (
          <VoucherField
            addressClass={draft.addressClass}
            onSubmit={isOffline ? undefined : voucher.submitForm}
          />
        ) : (
          <GooglePayPanel isAvailable={googlePay !== null} price={price} />
        )}
        <View style={!isCompact && styles.permanence}>
          <Notice tone="info" icon="lock" message={t('payment.permanence')} />
        </View>
      </Content>
      <Footer hasDivider={isCompact}>
        {refusal ? (
          <RefusalNotice error={refusal} onChangeClass={onChangeClass} />
        ) : (
          lastOutcome && (
            <Notice
              tone="error"
              message={t(`payment.outcomes.${lastOutcome}`)}
            />
          )
        )}
        {renderAction()}
      </Footer>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  permanence: {marginBottom: -spacing.lg, marginTop: 'auto'},
});
