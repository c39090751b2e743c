import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import type {GooglePayConfiguration} from '@/api/generated/schema';
import type {Payment} from '@/api/purchases';
import {formatTotalPrice, type Money} from '@/domain/money';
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

/** Opens Google's sheet and passes its token to `checkOut`, unless cancelled. */
export function useGooglePayment(
  price: Money,
  checkOut: (payment: Payment) => Promise<void>,
): UseMutationResult<void, Error, GooglePayConfiguration> {
  const {paymentSheet} = useServices();
  return useMutation({
    mutationFn: async configuration => {
      const authorization = await paymentSheet.requestAuthorization({
        configuration,
        currency: price.currency,
        totalPrice: formatTotalPrice(price),
      });
      if (authorization) {
        await checkOut({method: 'gpay', ...authorization, ...price});
      }
    },
  });
}
