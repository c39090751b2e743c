import {skipToken, useMutation, useQuery} from '@tanstack/react-query';

import type {GooglePayConfiguration} from '@/api/generated/schema';
import type {Payment} from '@/api/purchases';
import {formatTotalPrice, type Money} from '@/domain/money';
import {useExclusiveAction} from '@/hooks/useExclusiveAction';
import {useServices} from '@/services';

/**
 * Returns `configuration` if this device can pay with it, null if not, and
 * undefined while checking.
 */
export function useUsableConfiguration(
  configuration: GooglePayConfiguration | null,
): GooglePayConfiguration | null | undefined {
  const {paymentSheet} = useServices();
  const {data: isAvailable, isLoading} = useQuery({
    queryKey: ['isGooglePayAvailable', configuration],
    queryFn: configuration
      ? () => paymentSheet.isAvailable(configuration)
      : skipToken,
  });
  if (isLoading) {
    return undefined;
  }
  return isAvailable ? configuration : null;
}

interface GooglePayment {
  /** Opens Google's sheet and checks out with its token, unless cancelled. */
  pay: () => void;
  isPending: boolean;
  error: Error | null;
}

export function useGooglePayment(
  configuration: GooglePayConfiguration | null,
  price: Money,
  checkOut: (payment: Payment) => Promise<void>,
): GooglePayment {
  const {paymentSheet} = useServices();
  const {mutateAsync, isPending, error} = useMutation({
    mutationFn: async () => {
      const authorization =
        configuration &&
        (await paymentSheet.requestAuthorization({
          configuration,
          currency: price.currency,
          totalPrice: formatTotalPrice(price),
        }));
      if (authorization) {
        await checkOut({method: 'gpay', ...authorization, ...price});
      }
    },
  });
  // `error` shows a failure.
  const pay = useExclusiveAction(() => mutateAsync().catch(() => undefined));
  return {pay, isPending, error};
}
