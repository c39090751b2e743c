import type {ComponentType} from 'react';

import type {LocationService} from './location';
import type {MapViewProps} from './mapView';
import type {PaymentSheet} from './paymentSheet';

export interface AppConfig {
  /** Origin of the registry and of share links, without a trailing slash. */
  apiUrl: string;
  /** Shown in Settings, such as "1.0.0 (1)". */
  appVersion: string;
}

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface ConnectivityService {
  /**
   * Reports whether the device has a network link, now and on each change, until
   * the returned function is called. An unknown state counts as connected.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface GoogleSignInService {
  /** False when the build has no Google client ID. */
  isAvailable: boolean;
  /** Resolves a new ID token, or null when the user cancels. Rejects on failure. */
  requestIdToken(): Promise<string | null>;
}

export interface SplashScreenService {
  hide(): void;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  config: AppConfig;
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  storage: KeyValueStorage;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
  paymentSheet: PaymentSheet;
  googleSignIn: GoogleSignInService;
  splashScreen: SplashScreenService;
}
