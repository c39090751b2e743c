import type {Coordinates} from './coordinates';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export interface DisplayDistance {
  value: string;
  unit: DistanceUnit | 'm' | 'ft';
}

const EARTH_RADIUS_M = 6371000;
const METERS_PER_UNIT = {m: 1, km: 1000, ft: 0.3048, mi: 1609.344};
const SHORT_UNITS = {km: 'm', mi: 'ft'} as const;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance in metres. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Uses metres or feet below 0.1 of `unit`, and drops the decimal from 100. */
export function convertDistance(
  distanceM: number,
  unit: DistanceUnit,
): DisplayDistance {
  const distance = distanceM / METERS_PER_UNIT[unit];
  if (distance < 0.1) {
    const shortUnit = SHORT_UNITS[unit];
    const value = (distanceM / METERS_PER_UNIT[shortUnit]).toFixed(0);
    return {value, unit: shortUnit};
  }
  const value =
    distance < 100
      ? distance.toFixed(1)
      : Math.round(distance).toLocaleString('en-US');
  return {value, unit};
}
