import type {Map as MapLibreMap} from 'maplibre-gl';

import type {MapRegion} from '@/services';

/** Screens lower in the navigation stack keep their maps mounted, but hidden. */
export const mountedMaps = new Set<MapLibreMap>();

export function getRegion(map: MapLibreMap): MapRegion {
  const {lat, lng} = map.getCenter();
  return {center: {lat, lng}, zoom: map.getZoom()};
}

function getVisibleMap(): MapLibreMap {
  const map = [...mountedMaps].findLast(item =>
    item.getContainer().checkVisibility(),
  );
  if (!map) {
    throw new Error('No map is visible');
  }
  return map;
}

export const mapAutomation = {
  /** True when every visible map is at rest and has drawn all its tiles. */
  isMapIdle: (): boolean =>
    [...mountedMaps]
      .filter(map => map.getContainer().checkVisibility())
      .every(map => map.loaded() && !map.isMoving()),

  getMapRegion: (): MapRegion => getRegion(getVisibleMap()),

  setMapRegion(region: MapRegion): void {
    getVisibleMap().jumpTo(region);
  },

  /** Returns the position's coordinates in the viewport, in CSS pixels. */
  projectPosition(position: MapRegion['center']): {x: number; y: number} {
    const map = getVisibleMap();
    const {left, top} = map.getContainer().getBoundingClientRect();
    const {x, y} = map.project(position);
    return {x: left + x, y: top + y};
  },

  countRenderedFeatures: (layerId: string): number =>
    getVisibleMap().queryRenderedFeatures({layers: [layerId]}).length,
};
