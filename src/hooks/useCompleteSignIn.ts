import {CommonActions, useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';

import type {AuthSession} from '@/api/generated/schema';
import {draftAtom} from '@/atoms/draft';
import {startSessionAtom, userAtom} from '@/atoms/session';
import type {AuthParams} from '@/navigation/routes';

import {getCreationScreen} from './useStartCreation';

const AUTH_SCREENS = ['SignIn', 'SignUp', 'ResetPassword'];

/** Returns a function that stores a session and resumes the interrupted flow. */
export function useCompleteSignIn({
  shouldCreateAddress,
}: AuthParams): (session: AuthSession) => void {
  const navigation = useNavigation();
  const store = useStore();

  return session => {
    // The user closed the screen before the reply came, and has moved on.
    if (!navigation.isFocused()) {
      return;
    }
    const isSameAccount = store.get(userAtom)?.id === session.user.id;
    store.set(startSessionAtom, session);

    navigation.dispatch(state => {
      // The screens above the tabs show the previous account's data.
      const keptRoutes = state.routes.filter(({name}) =>
        isSameAccount ? !AUTH_SCREENS.includes(name) : name === 'Tabs',
      );
      const addedRoutes = shouldCreateAddress
        ? [{name: getCreationScreen(store.get(draftAtom))}]
        : [];
      const routes = [...keptRoutes, ...addedRoutes];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      } as Parameters<typeof CommonActions.reset>[0]);
    });
  };
}
