import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {usePlans} from '@/api/lookups';
import type {Draft} from '@/atoms/draft';
import {Content} from '@/components/layout/Content';
import {Screen} from '@/components/layout/Screen';
import {StepBar} from '@/components/layout/StepBar';
import {RetryNotice} from '@/components/RetryNotice';
import {Skeleton} from '@/components/Skeleton';
import type {ScreenProps} from '@/navigation/routes';
import {radii, sizes} from '@/theme';

import {Checkout} from './components/Checkout';
import {useUsableConfiguration} from './hooks/useGooglePay';

export function PaymentScreen({
  navigation,
  route,
  draft,
}: ScreenProps<'Payment'> & {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const {data, error, refetch} = usePlans();
  const plan = data?.plans.find(
    ({addressClass}) => addressClass === draft.addressClass,
  );
  const googlePay = useUsableConfiguration(data?.googlePay ?? null);

  return (
    <Screen>
      <StepBar title={t('payment.title')} step={3} />
      {plan && googlePay !== undefined ? (
        <Checkout
          draft={draft}
          plan={plan}
          googlePay={googlePay}
          lastOutcome={route.params?.outcome}
          onAttempt={() => navigation.setParams({outcome: undefined})}
          onChangeClass={() => navigation.popTo('Details')}
        />
      ) : (
        <Content>
          {error && <RetryNotice error={error} onRetry={refetch} />}
          <Skeleton style={styles.summary} />
          <Skeleton style={styles.tabs} />
        </Content>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {borderRadius: radii.card, height: 128},
  tabs: {borderRadius: radii.button, height: sizes.touchTarget},
});
