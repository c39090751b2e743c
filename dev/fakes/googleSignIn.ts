import type {GoogleSignInService} from '@/services';

/** Signs in as the seed's Google account, with a token from the stub server. */
export function createFakeGoogleSignIn(stubUrl: string): GoogleSignInService {
  return {
    isAvailable: true,
    async requestIdToken() {
      const response = await fetch(`${stubUrl}/google/id-tokens`, {
        method: 'POST',
      });
      const {idToken} = await response.json();
      return idToken;
    },
  };
}
