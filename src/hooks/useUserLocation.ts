import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {hasLocationPermissionAtom} from '@/atoms/preferences';
import {type LocationFailure, type LocationFix, useServices} from '@/services';

const FIX_TIMEOUT_MS = 15000;
/** iOS can return a cached fix from hours ago. */
const MAX_FIX_AGE_MS = 120000;

function isFresh(fix: LocationFix): boolean {
  return Date.now() - fix.timestamp <= MAX_FIX_AGE_MS;
}

export interface UserLocation {
  fix: LocationFix | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  /** Starts again, prompting for permission if necessary. */
  requestFix: () => void;
  /** Opens the system settings, and starts again when the user returns. */
  openSettings: () => void;
}

/**
 * Watches the position while the screen is focused. Without `shouldPrompt`, it
 * waits for `requestFix` unless the permission is known to be granted.
 */
export function useUserLocation({shouldPrompt = false} = {}): UserLocation {
  const {location} = useServices();
  const isFocused = useIsFocused();
  const [hasPermission, setHasPermission] = useAtom(hasLocationPermissionAtom);
  const [requestCount, setRequestCount] = useState(shouldPrompt ? 1 : 0);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const isWatching =
    isFocused && failure !== 'denied' && (hasPermission || requestCount > 0);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    const timer = setTimeout(() => setFailure('unavailable'), FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(
      newFix => {
        if (isFresh(newFix)) {
          clearTimeout(timer);
          setFix(newFix);
          setFailure(null);
          setHasPermission(true);
        }
      },
      newFailure => {
        clearTimeout(timer);
        setFailure(newFailure);
        if (newFailure === 'denied') {
          setFix(null);
          setHasPermission(false);
        }
      },
    );
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [isWatching, location, requestCount, setHasPermission]);

  const requestFix = useCallback(() => {
    setFix(lastFix => (lastFix && isFresh(lastFix) ? lastFix : null));
    setFailure(null);
    setRequestCount(count => count + 1);
  }, []);

  function openSettings(): void {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        requestFix();
      }
    });
    location.openSettings();
  }

  return {
    fix,
    failure: fix ? null : failure,
    isLocating: isWatching && !fix && !failure,
    requestFix,
    openSettings,
  };
}
