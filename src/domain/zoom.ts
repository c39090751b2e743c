export const ZOOM_LEVELS = {
  neighborhood: 15,
  building: 17,
} as const;

const METERS_PER_POINT_AT_ZOOM_0 = 78272;
const MAX_CIRCLE_RADIUS = 110;

/** Lowers `zoom` until an accuracy circle of `accuracyM` fits a phone's width. */
export function fitZoomToAccuracy(zoom: number, accuracyM: number): number {
  const fittingZoom = Math.log2(
    (METERS_PER_POINT_AT_ZOOM_0 * MAX_CIRCLE_RADIUS) / accuracyM,
  );
  return Math.min(zoom, fittingZoom);
}
