import {useEffect, useState} from 'react';

import {fitZoomToAccuracy, ZOOM_LEVELS} from '@/domain/zoom';
import type {MapCamera} from '@/services';

import type {UserLocation} from './useUserLocation';

interface LocatingCamera {
  /** Null until the camera has moved to the user. */
  camera: MapCamera | null;
  /** True once the user has pressed "My location". */
  isRequested: boolean;
  locate: {isLocating: boolean; onPress: () => void};
}

/** Centres on the user after "My location", and with `shouldStartAtUser` at once. */
export function useLocatingCamera(
  {fix, isLocating, requestFix}: UserLocation,
  {shouldStartAtUser = false} = {},
): LocatingCamera {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [isRequested, setIsRequested] = useState(false);
  const [isAwaitingFix, setIsAwaitingFix] = useState(shouldStartAtUser);

  useEffect(() => {
    if (isAwaitingFix && fix) {
      const zoom = fitZoomToAccuracy(ZOOM_LEVELS.neighborhood, fix.accuracyM);
      setCamera({center: fix.position, zoom});
      setIsAwaitingFix(false);
    }
  }, [fix, isAwaitingFix]);

  function onPress(): void {
    setIsRequested(true);
    setIsAwaitingFix(true);
    requestFix();
  }

  return {
    camera,
    isRequested,
    locate: {isLocating: isRequested && isLocating, onPress},
  };
}
