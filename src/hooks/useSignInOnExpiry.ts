import {useNavigation} from '@react-navigation/native';

import {hasErrorCode} from '@/api/ApiError';

/**
 * Returns a wrapper for a request that the user started. When the login has
 * expired, it opens Sign in over the current screen and resolves null.
 */
export function useSignInOnExpiry(): <Data>(
  request: Promise<Data>,
) => Promise<Data | null> {
  const navigation = useNavigation();
  return request =>
    request.catch(error => {
      if (!hasErrorCode(error, 'not_authenticated')) {
        throw error;
      }
      navigation.navigate('SignIn', {});
      return null;
    });
}
