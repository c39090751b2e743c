import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import type {Draft} from '@/atoms/draft';
import {tokenAtom} from '@/atoms/session';
import {pickDetails} from '@/domain/address';

import {useSendRequest} from './ApiProvider';
import type {
  OwnedAddress,
  PaymentOutcome,
  PurchaseRequest,
} from './generated/schema';

const POLL_INTERVAL_MS = 5000;

export type Payment = PurchaseRequest['payment'];

export function usePurchaseAddress(
  draft: Draft,
): UseMutationResult<OwnedAddress, Error, Payment> {
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: payment =>
      sendRequest((client, options) =>
        client.POST('/addresses', {
          ...options,
          params: {header: {'Idempotency-Key': draft.idempotencyKey}},
          body: {
            ...draft.position,
            ...pickDetails(draft),
            accuracyM: draft.accuracyM,
            class: draft.addressClass,
            payment,
          },
        }),
      ),
  });
}

/** Polls for as long as the caller is mounted and signed in. */
export function usePaymentOutcome(
  idempotencyKey: string,
): UseQueryResult<PaymentOutcome> {
  const sendRequest = useSendRequest();
  const token = useAtomValue(tokenAtom);
  return useQuery({
    queryKey: ['paymentOutcome', idempotencyKey],
    queryFn: () =>
      sendRequest((client, options) =>
        client.GET('/payments/{idempotency_key}', {
          ...options,
          params: {path: {idempotency_key: idempotencyKey}},
        }),
      ),
    enabled: token !== null,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
