export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL_COUNT = 6;

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(DECIMAL_COUNT)) + 0;
}

/** Maps report longitudes beyond ±180 after panning into another world copy. */
function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the position exactly as the registry stores it. */
export function normalizeCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat: roundDegrees(lat), lng: roundDegrees(wrapLongitude(lng))};
}

/** Uses ASCII digits and a decimal point in every locale. */
export function formatCoordinates(
  position: Coordinates,
  separator = ', ',
): string {
  const {lat, lng} = normalizeCoordinates(position);
  return [lat, lng].map(value => value.toFixed(DECIMAL_COUNT)).join(separator);
}
