import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {RESET} from 'jotai/utils';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {match, P} from 'ts-pattern';

import {hasErrorCode} from '@/api/ApiError';
import {
  useRefreshOwnedAddresses,
  useStoreOwnedAddress,
} from '@/api/ownedAddresses';
import {usePaymentOutcome} from '@/api/purchases';
import {
  type Draft,
  draftAtom,
  renewDraftKeyAtom,
  updateDraftAtom,
} from '@/atoms/draft';
import {useCompletePurchase} from '@/hooks/useCompletePurchase';
import {useToast} from '@/hooks/useToast';
import type {UnsuccessfulOutcome} from '@/navigation/routes';

const POLLING_DURATION_MS = 120000;

/**
 * Polls for the outcome of the draft's purchase and opens the screen that
 * follows from it. Returns a function that stops waiting.
 */
export function useConfirmation(draft: Draft): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [idempotencyKey] = useState(draft.idempotencyKey);
  const {data: outcome, error} = usePaymentOutcome(idempotencyKey);
  const setDraft = useSetAtom(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  const renewDraftKey = useSetAtom(renewDraftKeyAtom);
  const storeAddress = useStoreOwnedAddress();
  const refreshAddresses = useRefreshOwnedAddresses();
  const completePurchase = useCompletePurchase();
  const isNotReceived = hasErrorCode(error, 'payment_not_found');

  function returnToPayment(reason: UnsuccessfulOutcome): void {
    navigation.dispatch(StackActions.popTo('Payment', {outcome: reason}));
  }

  /** A pending address lives on in My addresses. Without one, the draft is the only record. */
  function stopWaiting(): void {
    if (outcome?.address) {
      setDraft(RESET);
    }
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'MyAddresses'}));
  }

  const applyOutcome = useEffectEvent(() => {
    if (isNotReceived) {
      updateDraft({isSubmitted: false});
      returnToPayment('notReceived');
      return;
    }
    match(outcome)
      .with({status: 'succeeded', address: P.nonNullable}, ({address}) =>
        completePurchase(address),
      )
      .with({status: 'initiated', address: P.nonNullable}, ({address}) =>
        storeAddress(address),
      )
      .with({status: P.union('failed', 'refunded')}, () => {
        renewDraftKey();
        refreshAddresses();
        returnToPayment('failed');
      })
      .otherwise(() => undefined);
  });
  useEffect(() => applyOutcome(), [isNotReceived, outcome]);

  const handleTimeout = useEffectEvent(() => {
    showToast(
      t(outcome ? 'confirmation.stillPending' : 'confirmation.stillUnknown'),
    );
    stopWaiting();
  });
  useEffect(() => {
    if (isFocused) {
      const timer = setTimeout(() => handleTimeout(), POLLING_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused]);

  // Back must not return to Payment while the purchase may still succeed.
  const handleBack = useEffectEvent(() => {
    if (!isFocused) {
      return false;
    }
    stopWaiting();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);

  return stopWaiting;
}
