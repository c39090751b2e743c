import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {savedAddressesAtom} from '@/atoms/savedAddresses';
import {tokenAtom} from '@/atoms/session';

import {useOwnedAddresses, useRefreshOwnedAddresses} from './ownedAddresses';
import {useAddressEvents} from './useAddressEvents';

/**
 * Keeps the owner's addresses and their copy on the device current. Refetches
 * at launch, after sign-in, on reconnecting, on returning to the foreground
 * and on a server event. Call it once.
 */
export function useAddressSync(): void {
  const {data: addresses} = useOwnedAddresses();
  const refreshAddresses = useRefreshOwnedAddresses();
  const saveAddresses = useSetAtom(savedAddressesAtom);
  const token = useAtomValue(tokenAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  useEffect(() => {
    if (addresses) {
      saveAddresses(addresses);
    }
  }, [addresses, saveAddresses]);

  useEffect(() => {
    if (!token || isOffline) {
      return;
    }
    refreshAddresses();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshAddresses();
      }
    });
    return () => subscription.remove();
  }, [isOffline, refreshAddresses, token]);

  const hasPendingAddress =
    addresses?.some(({status}) => status === 'pending') ?? false;
  useAddressEvents(hasPendingAddress && !isOffline, refreshAddresses);
}
