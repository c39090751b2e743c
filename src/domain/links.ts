import {type Coordinates, formatCoordinates} from './coordinates';

export function createShareLink(apiUrl: string, code: string): string {
  return `${apiUrl}/a/${code}`;
}

export function createPlateLink(apiUrl: string, code: string): string {
  return `${createShareLink(apiUrl, code)}/plate.png`;
}

/** `encodeURIComponent` keeps parentheses, which delimit a `geo:` label. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export function createGeoLink(position: Coordinates, label: string): string {
  return `geo:0,0?q=${formatCoordinates(position, ',')}(${encodeLabel(label)})`;
}

export function createAppleMapsLink(
  position: Coordinates,
  label: string,
): string {
  const query = `ll=${formatCoordinates(position, '%2C')}&q=${encodeLabel(
    label,
  )}`;
  return `https://maps.apple.com/?${query}`;
}

/** Opens in a browser when no maps app is installed. */
export function createWebMapLink(position: Coordinates): string {
  const query = formatCoordinates(position, '%2C');
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
