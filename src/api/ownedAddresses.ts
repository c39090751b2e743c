import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useCallback} from 'react';

import {savedAddressesAtom} from '@/atoms/savedAddresses';
import {tokenAtom, userAtom} from '@/atoms/session';
import type {AddressDetails} from '@/domain/address';

import {useSendRequest} from './ApiProvider';
import type {OwnedAddress} from './generated/schema';

const QUERY_NAME = 'ownedAddresses';

/**
 * Starts from the copy on the device, however old. `useAddressSync` decides
 * when to refetch, so opening a screen costs no request.
 */
export function useOwnedAddresses(): UseQueryResult<OwnedAddress[]> {
  const sendRequest = useSendRequest();
  const store = useStore();
  const user = useAtomValue(userAtom);
  const token = useAtomValue(tokenAtom);
  return useQuery({
    queryKey: [QUERY_NAME, user?.id],
    queryFn: () =>
      sendRequest((client, options) => client.GET('/addresses/mine', options)),
    enabled: token !== null,
    initialData: () => (user && store.get(savedAddressesAtom)) ?? undefined,
    staleTime: Infinity,
  });
}

export function useOwnedAddress(code: string): OwnedAddress | undefined {
  return useOwnedAddresses().data?.find(address => address.code === code);
}

export function useRefreshOwnedAddresses(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.invalidateQueries({queryKey: [QUERY_NAME]});
  }, [queryClient]);
}

/** Returns a function that adds an address to the list or replaces its entry. */
export function useStoreOwnedAddress(): (address: OwnedAddress) => void {
  const queryClient = useQueryClient();
  const refreshAddresses = useRefreshOwnedAddresses();
  const userId = useAtomValue(userAtom)?.id;
  return useCallback(
    address => {
      const queryKey = [QUERY_NAME, userId];
      const list = queryClient.setQueryData<OwnedAddress[]>(queryKey, stored =>
        stored?.some(({code}) => code === address.code)
          ? stored.map(entry => (entry.code === address.code ? address : entry))
          : stored && [address, ...stored],
      );
      // A request that is in flight may predate the change.
      if (!list || queryClient.isFetching({queryKey}) > 0) {
        refreshAddresses();
      }
    },
    [queryClient, refreshAddresses, userId],
  );
}

export function useUpdateAddress(
  code: string,
): UseMutationResult<OwnedAddress, Error, Partial<AddressDetails>> {
  const sendRequest = useSendRequest();
  const storeAddress = useStoreOwnedAddress();
  return useMutation({
    mutationFn: body =>
      sendRequest((client, options) =>
        client.PATCH('/addresses/{code}', {
          ...options,
          params: {path: {code}},
          body,
        }),
      ),
    onSuccess: storeAddress,
  });
}
