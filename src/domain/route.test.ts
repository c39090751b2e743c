import {decodeRouteLine, findConnectors, splitDuration} from './route';

const ORIGIN = {lat: 0, lng: 37};
const DESTINATION = {lat: 0.4, lng: 37};

test('decodes a polyline with six decimals of precision', () => {
  expect(decodeRouteLine('_p~iF~ps|U_ulLnnqC')).toEqual([
    {lat: 3.85, lng: -12.02},
    {lat: 4.07, lng: -12.095},
  ]);
});

test('connects both ends of a trip to the road', () => {
  const line = [0.1, 0.2, 0.3].map(lat => ({lat, lng: 37}));

  expect(findConnectors(ORIGIN, line, DESTINATION)).toEqual([
    [ORIGIN, line[0]],
    [line[2], DESTINATION],
  ]);
});

test('connects the ends directly when there is no road', () => {
  expect(findConnectors(ORIGIN, [], DESTINATION)).toEqual([
    [ORIGIN, DESTINATION],
  ]);
});

test.each([
  [0, 0, 1],
  [250, 0, 4],
  [3590, 1, 0],
  [9000, 2, 30],
])('splits %i s into %i h %i min', (durationS, hours, minutes) => {
  expect(splitDuration(durationS)).toEqual({hours, minutes});
});
