import {decode} from '@mapbox/polyline';

import type {Coordinates} from './coordinates';

const POLYLINE_PRECISION = 6;

export function decodeRouteLine(polyline: string): Coordinates[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({lat, lng}));
}

/** Returns the off-road segments between both ends of a trip and its road `line`. */
export function findConnectors(
  origin: Coordinates,
  line: Coordinates[],
  destination: Coordinates,
): [Coordinates, Coordinates][] {
  const roadStart = line[0];
  const roadEnd = line[line.length - 1];
  return roadStart && roadEnd
    ? [
        [origin, roadStart],
        [roadEnd, destination],
      ]
    : [[origin, destination]];
}

/** Rounds to whole minutes, and never to zero. */
export function splitDuration(durationS: number): {
  hours: number;
  minutes: number;
} {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  return {hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60};
}
