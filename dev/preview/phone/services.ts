import type {
  GoogleSignInService,
  LocationService,
  PaymentSheet,
  Services,
} from '@/services';

import {version} from '../../../package.json';
import {createFakeGoogleSignIn} from '../../fakes/googleSignIn';
import {fakePaymentSheet} from '../../fakes/paymentSheet';
import {getControls, setControls, watchControls} from '../controls';
import {PreviewMapView} from '../map/PreviewMapView';

const {API_URL, STUB_URL} = import.meta.env;

const location: LocationService = {
  watchPosition: (onFix, onFailure) =>
    watchControls(({location: state, position, accuracyM}) => {
      if (state === 'on') {
        onFix({position, accuracyM, timestamp: Date.now()});
      } else if (state !== 'noFix') {
        onFailure(state);
      }
    }),
  // Acts as a user who grants the permission and then returns to the app.
  async openSettings() {
    setControls({location: 'on'});
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

const paymentSheet: PaymentSheet = {
  ...fakePaymentSheet,
  isAvailable: async () => getControls().googlePay !== 'unavailable',
  async requestAuthorization(request) {
    if (getControls().googlePay === 'error') {
      throw new Error('The googlePay control is set to "error"');
    }
    return fakePaymentSheet.requestAuthorization(request);
  },
};

const googleSignIn: GoogleSignInService = {
  isAvailable: true,
  async requestIdToken() {
    const outcome = getControls().googleSignIn;
    if (outcome === 'error') {
      throw new Error('The googleSignIn control is set to "error"');
    }
    return outcome === 'cancel'
      ? null
      : createFakeGoogleSignIn(STUB_URL).requestIdToken();
  },
};

export const services: Services = {
  config: {apiUrl: API_URL, appVersion: `${version} (1)`},
  MapView: PreviewMapView,
  location,
  storage: localStorage,
  clipboard: {
    readText: () => navigator.clipboard.readText(),
    writeText: text => navigator.clipboard.writeText(text),
  },
  connectivity: {
    subscribe: listener =>
      watchControls(({connectivity}) => listener(connectivity !== 'offline')),
  },
  paymentSheet,
  googleSignIn,
  splashScreen: {hide: () => undefined},
};

/** Makes requests to the registry fail while the connectivity control is not "online". */
export function installNetworkControl(): void {
  const browserFetch = window.fetch;
  window.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (url.startsWith(API_URL) && getControls().connectivity !== 'online') {
      throw new TypeError('Network request failed');
    }
    return browserFetch(input, init);
  };
}
