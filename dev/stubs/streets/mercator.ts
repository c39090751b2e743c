import type {Position} from 'geojson';

/** A point in Web Mercator, where the world is the unit square and y grows southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBounds {
  min: WorldPoint;
  max: WorldPoint;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition([lng = 0, lat = 0]: Position): WorldPoint {
  return {
    x: 0.5 + lng / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: WorldPoint): Position {
  return [
    (x - 0.5) * 360,
    Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  ];
}

export function computeBounds(points: WorldPoint[]): WorldBounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    min: {x: Math.min(...xValues), y: Math.min(...yValues)},
    max: {x: Math.max(...xValues), y: Math.max(...yValues)},
  };
}
