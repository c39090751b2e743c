import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {RESET} from 'jotai/utils';
import {useCallback} from 'react';

import type {OwnedAddress} from '@/api/generated/schema';
import {useStoreOwnedAddress} from '@/api/ownedAddresses';
import {draftAtom} from '@/atoms/draft';
import {createResultAction} from '@/navigation/routes';

/** Returns a function that files an active address and shows it in Result. */
export function useCompletePurchase(): (address: OwnedAddress) => void {
  const navigation = useNavigation();
  const storeAddress = useStoreOwnedAddress();
  const setDraft = useSetAtom(draftAtom);
  return useCallback(
    address => {
      storeAddress(address);
      setDraft(RESET);
      navigation.dispatch(createResultAction(address));
    },
    [navigation, setDraft, storeAddress],
  );
}
