/**
 * A fictional city that covers the world: a rotated, distorted lattice whose
 * features carry OpenStreetMap tags. The same bounds always give the same result.
 */
import type {Feature, GeoJsonProperties, Position} from 'geojson';

import {
  computeBounds,
  unprojectPoint,
  type WorldBounds,
  type WorldPoint,
} from './mercator';

/** About 110 m at the equator. */
const BLOCK_SIZE = 2.75e-6;
const ROTATION_RADIANS = -0.45;
/** Upper bound, in blocks, of the displacement in `locateLatticePoint`. */
const MAX_DISPLACEMENT = 2;
const SEGMENTS_PER_BLOCK = 2;
const AVENUE_INTERVAL = 7;
const NAMES = (
  'Flame Tree,Harbour,College,Cypress,Weavers,Sunrise,Post Office,Fig Tree,' +
  'Liberty,Potters,Museum,Tamarind,Well,Granary,Heron,Library,Coral,Orchid,Kiln'
).split(',');

function rotatePoint({x, y}: WorldPoint, radians: number): WorldPoint {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Returns a number in [0, 1) that depends only on the integer arguments. */
function hashIntegers(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719);
  return Math.abs(value * 43758.5453) % 1;
}

/** The sine terms curve the streets and vary the block size. */
function locateLatticePoint(column: number, row: number): Position {
  const x = column + 1.1 * Math.sin(row / 5) + 0.25 * Math.sin(column * 1.4);
  const y = row + 1.2 * Math.sin(column / 6) + 0.25 * Math.sin(row * 1.1);
  return unprojectPoint(
    rotatePoint({x: x * BLOCK_SIZE, y: y * BLOCK_SIZE}, ROTATION_RADIANS),
  );
}

function listIndexes(min: number, max: number): number[] {
  const first = Math.floor(min / BLOCK_SIZE) - MAX_DISPLACEMENT;
  const last = Math.ceil(max / BLOCK_SIZE) + MAX_DISPLACEMENT;
  return Array.from({length: last - first + 1}, (_, offset) => first + offset);
}

function listLatticeIndexes({min, max}: WorldBounds): {
  columns: number[];
  rows: number[];
} {
  const corners = [min, max, {x: min.x, y: max.y}, {x: max.x, y: min.y}];
  const lattice = computeBounds(
    corners.map(corner => rotatePoint(corner, -ROTATION_RADIANS)),
  );
  return {
    columns: listIndexes(lattice.min.x, lattice.max.x),
    rows: listIndexes(lattice.min.y, lattice.max.y),
  };
}

/** Creates one lattice line, split wherever a side street is interrupted. */
function createRoad(
  index: number,
  crossingIndexes: number[],
  isColumn: boolean,
): Feature[] {
  const isAvenue = index % AVENUE_INTERVAL === 0;
  const isContinuous = isAvenue || index % 2 === 0;
  const sections: Position[][] = [[]];
  for (const crossing of crossingIndexes) {
    const isInterrupted =
      !isContinuous && hashIntegers(index, crossing, Number(isColumn)) < 0.25;
    const pointCount = isInterrupted ? 1 : SEGMENTS_PER_BLOCK;
    for (let step = 0; step < pointCount; step++) {
      const offset = crossing + step / SEGMENTS_PER_BLOCK;
      sections
        .at(-1)
        ?.push(
          isColumn
            ? locateLatticePoint(index, offset)
            : locateLatticePoint(offset, index),
        );
    }
    if (isInterrupted) {
      sections.push([]);
    }
  }
  const name = NAMES[(Math.abs(index) + (isColumn ? 9 : 0)) % NAMES.length];
  const properties = isAvenue
    ? {highway: 'secondary', name: `${name} Avenue`}
    : {highway: 'residential', name: `${name} ${isColumn ? 'Road' : 'Street'}`};
  return sections
    .filter(coordinates => coordinates.length > 1)
    .map(coordinates => ({
      type: 'Feature',
      properties,
      geometry: {type: 'LineString', coordinates},
    }));
}

function createPolygon(
  properties: GeoJsonProperties,
  latticePoints: [number, number][],
): Feature {
  const ring = latticePoints.map(point => locateLatticePoint(...point));
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]]},
  };
}

function createRectangle(
  properties: GeoJsonProperties,
  [left, top]: [number, number],
  [width, height]: [number, number],
): Feature {
  return createPolygon(properties, [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ]);
}

function createPark(column: number, row: number): Feature[] {
  const park = createRectangle({leisure: 'park'}, [column, row], [1, 1]);
  if (hashIntegers(column, row, 3) > 0.35) {
    return [park];
  }
  const angles = Array.from({length: 20}, (_, step) => (step * Math.PI) / 10);
  const pond = createPolygon(
    {natural: 'water'},
    angles.map(angle => [
      column + 0.5 + Math.cos(angle) * (0.26 + 0.04 * Math.cos(3 * angle)),
      row + 0.5 + Math.sin(angle) * 0.2,
    ]),
  );
  return [park, pond];
}

function createBuildings(column: number, row: number): Feature[] {
  const setback = 0.11;
  const lotsPerSide = 2 + Math.floor(hashIntegers(column, row, 4) * 3);
  const lotSize = (1 - 2 * setback) / lotsPerSide;
  return Array.from({length: lotsPerSide ** 2}, (_, lot) => lot)
    .filter(lot => hashIntegers(column, row, 10 + lot) < 0.85)
    .map(lot =>
      createRectangle(
        {building: 'yes'},
        [
          column + setback + (lot % lotsPerSide) * lotSize,
          row + setback + Math.floor(lot / lotsPerSide) * lotSize,
        ],
        [
          lotSize * (0.6 + 0.33 * hashIntegers(column, row, 30 + lot)),
          lotSize * (0.6 + 0.33 * hashIntegers(column, row, 50 + lot)),
        ],
      ),
    );
}

export function generateSampleStreets(
  bounds: WorldBounds,
  hasBuildings: boolean,
): Feature[] {
  const {columns, rows} = listLatticeIndexes(bounds);
  const blocks = columns.flatMap(column =>
    rows.flatMap(row => {
      if (hashIntegers(column, Math.floor(row / 2), 2) < 0.07) {
        return createPark(column, row);
      }
      return hasBuildings ? createBuildings(column, row) : [];
    }),
  );
  return [
    ...columns.flatMap(column => createRoad(column, rows, true)),
    ...rows.flatMap(row => createRoad(row, columns, false)),
    ...blocks,
  ];
}
