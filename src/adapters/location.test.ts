import {DeviceEventEmitter, PermissionsAndroid, Platform} from 'react-native';

import {location} from './location';

// Only the native module is replaced; the library's JavaScript runs.
jest.mock('@react-native-community/geolocation/js/nativeInterface', () => ({
  RNCGeolocation: {},
  GeolocationEventEmitter: require('react-native').DeviceEventEmitter,
}));
jest.mock('@react-native-community/geolocation', () =>
  jest.requireActual('@react-native-community/geolocation/js'),
);

const {RNCGeolocation: nativeModule} = jest.requireMock(
  '@react-native-community/geolocation/js/nativeInterface',
);
const {ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE} =
  PermissionsAndroid.PERMISSIONS;
const stopCallbacks = [];

async function watchPosition() {
  const onFix = jest.fn();
  const onFailure = jest.fn();
  const stop = location.watchPosition(onFix, onFailure);
  stopCallbacks.push(stop);
  await new Promise(setImmediate);
  return {onFix, onFailure, stop};
}

function emitPosition(accuracy = 8) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 0, longitude: 37.07, accuracy},
    timestamp: 1000,
  });
}

function createError(code) {
  return {code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
}

function setAndroidPermissions({before = [], afterPrompt = before}) {
  let granted = before;
  Platform.OS = 'android';
  PermissionsAndroid.check = async permission => granted.includes(permission);
  PermissionsAndroid.requestMultiple = jest.fn(async () => {
    granted = afterPrompt;
  });
}

beforeEach(() => {
  Platform.OS = 'ios';
  Object.assign(nativeModule, {
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  });
});

afterEach(() => stopCallbacks.splice(0).forEach(stop => stop()));

test('maps a position to a fix', async () => {
  const {onFix} = await watchPosition();

  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    position: {lat: 0, lng: 37.07},
    accuracyM: 8,
    timestamp: 1000,
  });
});

test('discards a position with a negative accuracy', async () => {
  const {onFix} = await watchPosition();

  emitPosition(-1);

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('maps error code %d to %s', async (code, expected) => {
  const {onFailure} = await watchPosition();

  DeviceEventEmitter.emit('geolocationError', createError(code));

  expect(onFailure).toHaveBeenCalledWith(expected);
});

test('stops the native watch with its last subscriber', async () => {
  const {stop} = await watchPosition();

  stop();

  expect(nativeModule.stopObserving).toHaveBeenCalled();
});

test('keeps overlapping subscribers independent', async () => {
  const first = await watchPosition();
  const second = await watchPosition();
  first.stop();
  const third = await watchPosition();
  second.stop();

  emitPosition();

  expect(first.onFix).not.toHaveBeenCalled();
  expect(second.onFix).not.toHaveBeenCalled();
  expect(third.onFix).toHaveBeenCalledTimes(1);
});

test('reports an earlier denial on iOS', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_, __, onError) =>
    setImmediate(() => onError(createError(1))),
  );

  const {onFailure} = await watchPosition();

  expect(onFailure).toHaveBeenCalledWith('denied');
});

describe('on Android', () => {
  test('requests every fix at high accuracy after a precise grant', async () => {
    setAndroidPermissions({afterPrompt: [COARSE, FINE]});

    await watchPosition();

    expect(nativeModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({enableHighAccuracy: true, distanceFilter: 0}),
    );
  });

  test('watches at low accuracy after an approximate grant', async () => {
    setAndroidPermissions({afterPrompt: [COARSE]});

    const {onFailure} = await watchPosition();

    expect(onFailure).not.toHaveBeenCalled();
    expect(nativeModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({enableHighAccuracy: false}),
    );
  });

  test('does not prompt again after an approximate grant', async () => {
    setAndroidPermissions({before: [COARSE]});

    await watchPosition();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({skipPermissionRequests: true}),
    );
  });

  test('reports a denial', async () => {
    setAndroidPermissions({afterPrompt: []});

    const {onFailure} = await watchPosition();

    expect(onFailure).toHaveBeenCalledWith('denied');
    expect(nativeModule.startObserving).not.toHaveBeenCalled();
  });

  test('reports a failed permission request', async () => {
    setAndroidPermissions({});
    PermissionsAndroid.requestMultiple.mockRejectedValue(new Error());

    const {onFailure} = await watchPosition();

    expect(onFailure).toHaveBeenCalledWith('unavailable');
  });

  test('starts no watch for a subscriber that stopped during the prompt', async () => {
    setAndroidPermissions({afterPrompt: [COARSE, FINE]});

    location.watchPosition(jest.fn(), jest.fn())();
    await new Promise(setImmediate);

    expect(nativeModule.startObserving).not.toHaveBeenCalled();
  });
});
