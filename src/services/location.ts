import type {Coordinates} from '@/domain/coordinates';

export interface LocationFix {
  position: Coordinates;
  accuracyM: number;
  /** When the fix was taken, in milliseconds since the epoch. */
  timestamp: number;
}

export type LocationFailure = 'denied' | 'unavailable';

export interface LocationService {
  /**
   * Prompts for permission if necessary, then reports fixes until the returned
   * function is called. An approximate grant is not a denial. Fixes may be
   * stale and may never arrive; the caller handles both.
   */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
  /** Opens the system screen where the user can grant the permission. */
  openSettings(): Promise<void>;
}
