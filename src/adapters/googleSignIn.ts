import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import type {GoogleSignInService} from '@/services';

import type {GoogleClientIds} from './buildSettings';

/** `webClientId` is the audience of the ID token on both platforms. */
export function createGoogleSignIn({
  webClientId,
  iosClientId,
}: GoogleClientIds): GoogleSignInService {
  return {
    isAvailable: Boolean(webClientId && (Platform.OS !== 'ios' || iosClientId)),

    async requestIdToken() {
      GoogleSignin.configure({webClientId, iosClientId});
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Otherwise the SDK keeps the profile and skips the account chooser next time.
      await GoogleSignin.signOut();
      if (!response.data.idToken) {
        throw new Error(`Google issued no ID token for client ${webClientId}`);
      }
      return response.data.idToken;
    },
  };
}
