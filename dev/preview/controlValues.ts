import type {Coordinates} from '@/domain/coordinates';

export interface Controls {
  position: Coordinates;
  accuracyM: number;
  location: 'on' | 'denied' | 'unavailable' | 'noFix';
  /** `unreachable`: the device has a network link, but the registry does not answer. */
  connectivity: 'online' | 'offline' | 'unreachable';
  googlePay: 'available' | 'unavailable' | 'error';
  googleSignIn: 'success' | 'cancel' | 'error';
  mapStyle: 'available' | 'error';
}

export const CONTROLS_STORAGE_KEY = 'preview:controls';

export const POSITIONS = {
  Nairobi: {lat: -1.281195, lng: 36.818295},
  Accra: {lat: 5.556, lng: -0.1969},
  Paris: {lat: 48.8566, lng: 2.3522},
  Hanoi: {lat: 21.0285, lng: 105.8542},
  Atlantic: {lat: 0, lng: -30},
} satisfies Record<string, Coordinates>;

export const DEFAULT_CONTROLS: Controls = {
  position: POSITIONS.Nairobi,
  accuracyM: 8,
  location: 'on',
  connectivity: 'online',
  googlePay: 'available',
  googleSignIn: 'success',
  mapStyle: 'available',
};
