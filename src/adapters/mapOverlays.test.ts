import {computeDistanceM} from '@/domain/distance';

import {fromLngLat} from './mapCamera';
import {createOverlayData} from './mapOverlays';

const ROAD_START = {lat: -1.28, lng: 36.81};
const ROAD_END = {lat: -1.29, lng: 36.82};
const PIN = {lat: -1.291, lng: 36.821};

function getCoordinates(props, kind) {
  return createOverlayData(props)
    .features.filter(feature => feature.properties.kind === kind)
    .map(feature => feature.geometry.coordinates);
}

test('has no features without a location or a route', () => {
  expect(createOverlayData({}).features).toEqual([]);
});

test.each([0, 69.68])('draws the accuracy to scale at latitude %d', lat => {
  const userLocation = {position: {lat, lng: 18.95}, accuracyM: 2000};

  const [[ring]] = getCoordinates({userLocation}, 'accuracy');

  expect(ring.at(-1)).toEqual(ring[0]);
  for (const point of ring) {
    const radiusM = computeDistanceM(userLocation.position, fromLngLat(point));
    expect(radiusM).toBeCloseTo(2000, -1);
  }
});

test('draws the road and the connector as separate lines', () => {
  const route = {line: [ROAD_START, ROAD_END], connectors: [[ROAD_END, PIN]]};

  expect(getCoordinates({route}, 'route').flat(2)).toEqual([
    36.81, -1.28, 36.82, -1.29,
  ]);
  expect(getCoordinates({route}, 'connector').flat(2)).toEqual([
    36.82, -1.29, 36.821, -1.291,
  ]);
});

test('omits a road of one point', () => {
  const route = {line: [ROAD_START], connectors: []};

  expect(getCoordinates({route}, 'route')).toEqual([]);
});
