import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {ApiError, hasErrorCode} from '@/api/ApiError';
import {usePlans} from '@/api/lookups';
import {useStoreOwnedAddress} from '@/api/ownedAddresses';
import {type Payment, usePurchaseAddress} from '@/api/purchases';
import {type Draft, renewDraftKeyAtom, updateDraftAtom} from '@/atoms/draft';
import {useCompletePurchase} from '@/hooks/useCompletePurchase';
import {useSignInOnExpiry} from '@/hooks/useSignInOnExpiry';

/** False when the request may have bought an address despite the error. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'idempotency_key_reused'
  );
}

/**
 * Returns a function that buys the draft's address and opens Result, or opens
 * Confirmation while the outcome is unknown. It rejects on a refusal.
 */
export function useCheckout(
  draft: Draft,
  onAttempt: () => void,
): (payment: Payment) => Promise<void> {
  const navigation = useNavigation();
  const purchase = usePurchaseAddress(draft);
  const plansQuery = usePlans();
  const updateDraft = useSetAtom(updateDraftAtom);
  const renewDraftKey = useSetAtom(renewDraftKeyAtom);
  const storeAddress = useStoreOwnedAddress();
  const completePurchase = useCompletePurchase();
  const signInOnExpiry = useSignInOnExpiry();

  async function sendPurchase(payment: Payment): Promise<void> {
    onAttempt();
    updateDraft({isSubmitted: true});
    try {
      const address = await purchase.mutateAsync(payment);
      if (address.status === 'active') {
        completePurchase(address);
        return;
      }
      storeAddress(address);
    } catch (error) {
      if (hasErrorCode(error, 'payment_declined')) {
        renewDraftKey();
      }
      if (hasErrorCode(error, 'price_changed')) {
        await plansQuery.refetch();
      }
      if (isRefusal(error)) {
        updateDraft({isSubmitted: false});
        throw error;
      }
    }
    navigation.navigate('Confirmation');
  }

  return async payment => {
    await signInOnExpiry(sendPurchase(payment));
  };
}
