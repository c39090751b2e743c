import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import type {LocationFailure, LocationFix, LocationService} from '@/services';

interface Subscriber {
  onFix: (fix: LocationFix) => void;
  onFailure: (failure: LocationFailure) => void;
}

const WATCH_OPTIONS = {
  // The default is 100 m, which suppresses the fixes that improve accuracy.
  distanceFilter: 0,
  interval: 2000,
  maximumAge: 10000,
  timeout: 15000,
};

// Subscribers share one native watch, because the library derives a watch ID
// from the watch count and so reuses the ID of a watch that is still active.
const subscribers = new Set<Subscriber>();
let watchId: number | null = null;

function reportFix({coords, timestamp}: GeolocationResponse): void {
  // Core Location marks an invalid position with a negative accuracy.
  if (coords.accuracy < 0) {
    return;
  }
  const position = {lat: coords.latitude, lng: coords.longitude};
  const fix = {position, accuracyM: coords.accuracy, timestamp};
  subscribers.forEach(({onFix}) => onFix(fix));
}

function reportFailure(failure: LocationFailure): void {
  subscribers.forEach(({onFailure}) => onFailure(failure));
}

function reportError({code, PERMISSION_DENIED}: GeolocationError): void {
  reportFailure(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
}

function stopWatch(): void {
  if (watchId !== null) {
    Geolocation.clearWatch(watchId);
    watchId = null;
  }
}

function startWatch(enableHighAccuracy: boolean): void {
  watchId = Geolocation.watchPosition(reportFix, reportError, {
    ...WATCH_OPTIONS,
    enableHighAccuracy,
  });
}

function restartIosWatch(): void {
  stopWatch();
  // Only getCurrentPosition reports a denial that predates the watch. It must
  // come first, because it stops an active watch.
  Geolocation.getCurrentPosition(reportFix, reportError, {
    ...WATCH_OPTIONS,
    enableHighAccuracy: true,
  });
  startWatch(true);
}

/** The library's own request prompts again after every approximate grant. */
async function restartAndroidWatch(): Promise<void> {
  const {ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine} =
    PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(coarse))) {
    await PermissionsAndroid.requestMultiple([coarse, fine]);
  }
  const isGranted = await PermissionsAndroid.check(coarse);
  const isPrecise = await PermissionsAndroid.check(fine);

  stopWatch();
  if (!isGranted) {
    reportFailure('denied');
  } else if (subscribers.size > 0) {
    // The library uses Android's own providers where Play services are absent.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      locationProvider: 'playServices',
    });
    startWatch(isPrecise);
  }
}

export const location: LocationService = {
  watchPosition(onFix, onFailure) {
    const subscriber = {onFix, onFailure};
    subscribers.add(subscriber);
    if (Platform.OS === 'android') {
      restartAndroidWatch().catch(() => reportFailure('unavailable'));
    } else {
      restartIosWatch();
    }
    return () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) {
        stopWatch();
      }
    };
  },

  openSettings: () => Linking.openSettings(),
};
