import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';

import {type Draft, draftAtom} from '@/atoms/draft';
import {tokenAtom} from '@/atoms/session';

/** A submitted draft may have bought an address, so its outcome comes first. */
export function getCreationScreen(
  draft: Draft | null,
): 'Confirmation' | 'PickLocation' {
  return draft?.isSubmitted ? 'Confirmation' : 'PickLocation';
}

/** Returns a function that starts or resumes creation, after sign-in if needed. */
export function useStartCreation(): () => void {
  const navigation = useNavigation();
  const store = useStore();
  return () => {
    if (store.get(tokenAtom)) {
      navigation.navigate(getCreationScreen(store.get(draftAtom)));
    } else {
      navigation.navigate('SignIn', {shouldCreateAddress: true});
    }
  };
}
