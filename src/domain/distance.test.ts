import {computeDistanceM, convertDistance} from './distance';

const METERS_PER_DEGREE = (6371000 * Math.PI) / 180;

test.each([
  ['identical points', {lat: 5, lng: 5}, {lat: 5, lng: 5}, 0],
  ['a meridian', {lat: 0, lng: 37}, {lat: 1, lng: 37}, 1],
  ['the antimeridian', {lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}, 1],
  ['the pole', {lat: 60, lng: 0}, {lat: 60, lng: 180}, 60],
  ['antipodes', {lat: 0, lng: 0}, {lat: 0, lng: 180}, 180],
])('computes the great-circle distance: %s', (_name, from, to, arcDegrees) => {
  expect(computeDistanceM(from, to)).toBeCloseTo(
    arcDegrees * METERS_PER_DEGREE,
  );
});

test.each([
  [0, 'km', '0', 'm'],
  [99, 'km', '99', 'm'],
  [100, 'km', '0.1', 'km'],
  [1340, 'km', '1.3', 'km'],
  [4183400, 'km', '4,183', 'km'],
  [5, 'mi', '16', 'ft'],
  [1609.344, 'mi', '1.0', 'mi'],
  [200000, 'mi', '124', 'mi'],
])('converts %d m with unit %s to %s %s', (distanceM, setting, value, unit) => {
  expect(convertDistance(distanceM, setting)).toEqual({value, unit});
});
