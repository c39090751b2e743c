import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import type {Route} from '@/api/generated/schema';
import {useRoadRoute} from '@/api/lookups';
import type {Coordinates} from '@/domain/coordinates';
import {computeDistanceM} from '@/domain/distance';
import {decodeRouteLine, findConnectors} from '@/domain/route';
import {ZOOM_LEVELS} from '@/domain/zoom';
import type {LocationFix, MapCamera, MapRoute} from '@/services';

export interface Trip {
  routeQuery: UseQueryResult<Route>;
  /** Null until the user's position is known. */
  straightDistanceM: number | null;
  mapRoute: MapRoute | undefined;
  camera: MapCamera;
  /** Routes again from the current position. */
  restart: () => void;
}

/** Routes from the first fix, so that later fixes cause no further requests. */
export function useTrip(
  fix: LocationFix | null,
  destination: Coordinates,
): Trip {
  const [origin, setOrigin] = useState<Coordinates>();
  if (fix && !origin) {
    setOrigin(fix.position);
  }
  const routeQuery = useRoadRoute(origin, destination);
  const polyline = routeQuery.data?.polyline;
  const {isLoading} = routeQuery;

  const {camera, mapRoute} = useMemo(() => {
    if (!origin) {
      return {camera: {center: destination, zoom: ZOOM_LEVELS.neighborhood}};
    }
    const line = polyline ? decodeRouteLine(polyline) : [];
    const connectors = isLoading
      ? []
      : findConnectors(origin, line, destination);
    return {
      camera: {points: [origin, ...line, destination]},
      mapRoute: {line, connectors},
    };
  }, [destination, isLoading, origin, polyline]);

  return {
    routeQuery,
    straightDistanceM: origin ? computeDistanceM(origin, destination) : null,
    mapRoute,
    camera,
    // A copy refits the camera even when the position is unchanged.
    restart: () => setOrigin(fix ? {...fix.position} : undefined),
  };
}
