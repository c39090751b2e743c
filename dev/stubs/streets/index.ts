import {readFileSync} from 'node:fs';

import type {Feature, FeatureCollection} from 'geojson';

import {computeBounds, projectPosition, type WorldBounds} from './mercator';
import {generateSampleStreets} from './sampleStreets';
import {isNearLand} from './world';

interface Extract {
  features: Feature[];
  bounds: WorldBounds;
}

/** Reads an OpenStreetMap extract in GeoJSON. Its buildings define its bounds. */
function readExtract(path: string): Extract {
  const {features}: FeatureCollection = JSON.parse(readFileSync(path, 'utf8'));
  const buildingCorners = features.flatMap(({properties, geometry}) =>
    properties?.building && geometry.type === 'MultiPolygon'
      ? geometry.coordinates.flat(2).slice(0, 1)
      : [],
  );
  return {
    features,
    bounds: computeBounds(buildingCorners.map(projectPosition)),
  };
}

function hasOverlap(first: WorldBounds, second: WorldBounds): boolean {
  return (['x', 'y'] as const).every(
    axis =>
      first.min[axis] <= second.max[axis] &&
      second.min[axis] <= first.max[axis],
  );
}

const extractPath = process.env.PREVIEW_STREETS_FILE;
const extract = extractPath ? readExtract(extractPath) : null;

export const streetsAttribution = extract
  ? '© OpenStreetMap contributors'
  : 'Sample streets';

/** Returns the streets that the map draws and the router follows; none at sea. */
export function getStreets(
  bounds: WorldBounds,
  {hasBuildings}: {hasBuildings: boolean},
): Feature[] {
  if (extract && hasOverlap(extract.bounds, bounds)) {
    return extract.features;
  }
  return isNearLand(bounds.min)
    ? generateSampleStreets(bounds, hasBuildings)
    : [];
}
