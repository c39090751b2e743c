import type {Services} from '@/services';

import {appVersion} from './appVersion';
import {type Environment, parseBuildSettings} from './buildSettings';
import {clipboard} from './clipboard';
import {connectivity} from './connectivity';
import {createGoogleSignIn} from './googleSignIn';
import {location} from './location';
import {createMapView} from './MapView';
import {paymentSheet} from './paymentSheet';
import {splashScreen} from './splashScreen';
import {storage} from './storage';

/** Assembles the services of a release build from the variables of .env. */
export function createServices(environment: Environment): Services {
  const {apiUrl, mapStyleUrl, googleClientIds} =
    parseBuildSettings(environment);
  return {
    config: {apiUrl, appVersion},
    MapView: createMapView(mapStyleUrl),
    location,
    storage,
    clipboard,
    connectivity,
    paymentSheet,
    googleSignIn: createGoogleSignIn(googleClientIds),
    splashScreen,
  };
}
