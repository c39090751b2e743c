import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {draftAtom, type DraftPin} from '@/atoms/draft';
import {lastRegionAtom} from '@/atoms/preferences';
import {type Coordinates, normalizeCoordinates} from '@/domain/coordinates';
import {fitZoomToAccuracy, ZOOM_LEVELS} from '@/domain/zoom';
import type {LocationFix, MapRegion} from '@/services';

interface PinPlacement {
  /** Null until a fix arrives or the user places the pin. */
  pin: DraftPin | null;
  camera: MapRegion;
  placeByHand: (position: Coordinates) => void;
  followGps: () => void;
  stopFollowing: () => void;
}

/** While following, the pin takes each fix that is more accurate than `accuracyM`. */
type Following = {accuracyM: number} | null;

const AWAITING_FIRST_FIX: Following = {accuracyM: Infinity};

/** The pin starts at the draft, or else follows GPS until the user moves it. */
export function usePinPlacement(fix: LocationFix | null): PinPlacement {
  const store = useStore();
  const [draft] = useState(() => store.get(draftAtom));
  const [pin, setPin] = useState<DraftPin | null>(
    draft && {position: draft.position, accuracyM: draft.accuracyM},
  );
  const [following, setFollowing] = useState(draft ? null : AWAITING_FIRST_FIX);
  const [camera, setCamera] = useState(() =>
    draft
      ? {center: draft.position, zoom: ZOOM_LEVELS.building}
      : store.get(lastRegionAtom),
  );

  useEffect(() => {
    if (following && fix && fix.accuracyM < following.accuracyM) {
      const {accuracyM} = fix;
      const position = normalizeCoordinates(fix.position);
      setFollowing({accuracyM});
      setPin({position, accuracyM});
      setCamera({
        center: position,
        zoom: fitZoomToAccuracy(ZOOM_LEVELS.building, accuracyM),
      });
    }
  }, [fix, following]);

  return {
    pin,
    camera,
    placeByHand: position => {
      setFollowing(null);
      setPin({position: normalizeCoordinates(position), accuracyM: null});
    },
    followGps: () => setFollowing(AWAITING_FIRST_FIX),
    stopFollowing: () => setFollowing(null),
  };
}
