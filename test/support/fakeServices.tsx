import {act} from '@testing-library/react-native';
import {Pressable} from 'react-native';

import type {Coordinates} from '@/domain/coordinates';
import type {
  CardAuthorization,
  LocationFailure,
  LocationFix,
  PaymentButtonProps,
} from '@/services';

import {FakeMapView} from './FakeMapView';
import type {TestToken} from '../../dev/fakes/testCards';

export const NAIROBI: Coordinates = {lat: -1.281195, lng: 36.818295};

/** `null`: permission is granted, but no fix arrives. */
export type LocationState = Partial<LocationFix> | LocationFailure | null;

/** A value that reports itself to each listener on subscription and on change. */
function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
    setValue(nextValue: Value) {
      value = nextValue;
      act(() => listeners.forEach(listener => listener(value)));
    },
  };
}

function createFakeLocation() {
  const {subscribe, setValue} = createObservable<LocationState>({});
  return {
    watchPosition: (
      onFix: (fix: LocationFix) => void,
      onFailure: (failure: LocationFailure) => void,
    ) =>
      subscribe(state => {
        if (typeof state === 'string') {
          onFailure(state);
        } else if (state) {
          const timestamp = Date.now();
          onFix({position: NAIROBI, accuracyM: 8, timestamp, ...state});
        }
      }),
    openSettings: jest.fn(async () => {}),
    setState: setValue,
  };
}

function createFakeConnectivity() {
  const {subscribe, setValue} = createObservable(true);
  return {subscribe, setConnected: setValue};
}

function createFakeStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => items.set(key, value),
    removeItem: (key: string) => items.delete(key),
  };
}

function createFakeClipboard() {
  let content = '';
  return {
    readText: async () => content,
    writeText(text: string) {
      content = text;
    },
  };
}

function FakePaymentButton(props: PaymentButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={props.onPress}
    />
  );
}

export function createCardAuthorization(token: TestToken): CardAuthorization {
  return {
    token,
    cardDescription: 'Visa 1111',
    cardNetwork: 'VISA',
    cardLastDigits: '1111',
  };
}

/** The device is online in Nairobi, and Google Pay and Google sign-in succeed. */
export function createFakeServices(apiUrl: string) {
  return {
    config: {apiUrl, appVersion: '1.0.0 (1)'},
    MapView: FakeMapView,
    location: createFakeLocation(),
    storage: createFakeStorage(),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    paymentSheet: {
      isAvailable: jest.fn().mockResolvedValue(true),
      requestAuthorization: jest
        .fn()
        .mockResolvedValue(createCardAuthorization('succeed')),
      Button: FakePaymentButton,
    },
    googleSignIn: {
      isAvailable: true,
      requestIdToken: jest.fn().mockResolvedValue('test-id-token'),
    },
    splashScreen: {hide: jest.fn()},
  };
}
