import type {Coordinates} from '@/domain/coordinates';
import type {MapCamera, MapViewProps} from '@/services';

type LngLat = [lng: number, lat: number];
type Bounds = [west: number, south: number, east: number, north: number];
type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

export type CameraTarget =
  | {center: LngLat; zoom: number; padding: Padding}
  | {bounds: Bounds; padding: Padding};

export const CAMERA_ANIMATION_MS = 400;

/**
 * Space around fitted points, in dp. A pin extends 55 dp above its position, and
 * the location button covers the rightmost 64 dp.
 */
const FIT_MARGIN: Padding = {top: 56, right: 88, bottom: 32, left: 48};
/** About 220 m. Stops the camera from zooming in without limit on one point. */
const MIN_SPAN_DEGREES = 0.002;

export function toLngLat({lat, lng}: Coordinates): LngLat {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: LngLat): Coordinates {
  return {lat, lng};
}

function getRange(values: number[]): [min: number, max: number] {
  // A long route has more points than a call to Math.min accepts as arguments.
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Converts `camera` to MapLibre's terms. `camera.points` must not be empty. */
export function getCameraTarget(
  camera: MapCamera,
  {top, bottom}: MapViewProps['insets'] = {top: 0, bottom: 0},
): CameraTarget {
  if ('center' in camera) {
    return {
      center: toLngLat(camera.center),
      zoom: camera.zoom,
      padding: {top, right: 0, bottom, left: 0},
    };
  }
  const [west, east] = getRange(camera.points.map(point => point.lng));
  const [south, north] = getRange(camera.points.map(point => point.lat));
  return {
    bounds: [west, south, east, north],
    padding: {
      ...FIT_MARGIN,
      top: top + FIT_MARGIN.top,
      bottom: bottom + FIT_MARGIN.bottom,
    },
  };
}
