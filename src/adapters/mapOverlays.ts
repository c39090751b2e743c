import type {LayerSpecification} from '@maplibre/maplibre-react-native';
import type {Feature, FeatureCollection, Geometry} from 'geojson';

import type {Coordinates} from '@/domain/coordinates';
import type {MapViewProps} from '@/services';
import {colors} from '@/theme';

import {toLngLat} from './mapCamera';

type OverlayKind = 'accuracy' | 'connector' | 'route' | 'user';

export const OVERLAY_SOURCE_ID = 'overlays';

const METERS_PER_DEGREE = 111_195;
const CIRCLE_SEGMENT_COUNT = 64;
const ROUNDED_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

function selectFeatures(kind: OverlayKind) {
  const filter: ['==', ['get', string], string] = ['==', ['get', 'kind'], kind];
  return {source: OVERLAY_SOURCE_ID, filter};
}

/** Layers over the source `OVERLAY_SOURCE_ID`, in drawing order. */
export const OVERLAY_LAYERS = [
  {
    id: 'accuracy-fill',
    type: 'fill',
    ...selectFeatures('accuracy'),
    paint: {'fill-color': colors.primary, 'fill-opacity': 0.14},
  },
  {
    id: 'accuracy-outline',
    type: 'line',
    ...selectFeatures('accuracy'),
    paint: {'line-color': colors.primary, 'line-opacity': 0.4, 'line-width': 1},
  },
  {
    id: 'route-connector',
    type: 'line',
    ...selectFeatures('connector'),
    layout: ROUNDED_LINE,
    paint: {
      'line-color': colors.primary,
      'line-width': 3.5,
      'line-dasharray': [0.8, 2],
    },
  },
  {
    id: 'route-casing',
    type: 'line',
    ...selectFeatures('route'),
    layout: ROUNDED_LINE,
    paint: {'line-color': colors.surface, 'line-width': 10},
  },
  {
    id: 'route-line',
    type: 'line',
    ...selectFeatures('route'),
    layout: ROUNDED_LINE,
    paint: {'line-color': colors.primary, 'line-width': 6},
  },
  {
    id: 'user-dot',
    type: 'circle',
    ...selectFeatures('user'),
    paint: {
      'circle-color': colors.primary,
      'circle-radius': 6.5,
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': 3,
    },
  },
] satisfies LayerSpecification[];

function createFeature(kind: OverlayKind, geometry: Geometry): Feature {
  return {type: 'Feature', properties: {kind}, geometry};
}

function createLine(points: Coordinates[]): Geometry {
  return {type: 'LineString', coordinates: points.map(toLngLat)};
}

/** Returns a polygon, because the radius of a circle layer is in pixels. */
function createCircle({lat, lng}: Coordinates, radiusM: number): Geometry {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const ring = Array.from({length: CIRCLE_SEGMENT_COUNT + 1}, (_, index) => {
    const turn = (index % CIRCLE_SEGMENT_COUNT) / CIRCLE_SEGMENT_COUNT;
    const angle = 2 * Math.PI * turn;
    return [
      lng + lngRadius * Math.cos(angle),
      lat + latRadius * Math.sin(angle),
    ];
  });
  return {type: 'Polygon', coordinates: [ring]};
}

/** Returns the data of the source `OVERLAY_SOURCE_ID`. */
export function createOverlayData({
  userLocation,
  route,
}: Pick<MapViewProps, 'userLocation' | 'route'>): FeatureCollection {
  const features: Feature[] = [];
  if (userLocation) {
    const {position, accuracyM} = userLocation;
    features.push(
      createFeature('accuracy', createCircle(position, accuracyM)),
      createFeature('user', {type: 'Point', coordinates: toLngLat(position)}),
    );
  }
  // GeoJSON requires at least two positions in a LineString.
  if (route && route.line.length >= 2) {
    features.push(createFeature('route', createLine(route.line)));
  }
  for (const connector of route?.connectors ?? []) {
    features.push(createFeature('connector', createLine(connector)));
  }
  return {type: 'FeatureCollection', features};
}
