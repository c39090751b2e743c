import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

/**
 * While `isEnabled`, keeps the user from leaving the screen and passes the
 * blocked action to `onBlocked`. A reset of the stack by the app still passes.
 */
export function useExitGuard(
  isEnabled: boolean,
  onBlocked?: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data: {action}}) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      onBlocked?.(action);
    }
  });
}
