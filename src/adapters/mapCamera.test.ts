import {getCameraTarget} from './mapCamera';

const NAIROBI = {lat: -1.286389, lng: 36.817223};
const MOMBASA = {lat: -4.05, lng: 39.66};
const INSETS = {top: 100, bottom: 200};

test('centres a region between the insets', () => {
  expect(getCameraTarget({center: NAIROBI, zoom: 17}, INSETS)).toEqual({
    center: [36.817223, -1.286389],
    zoom: 17,
    padding: {top: 100, right: 0, bottom: 200, left: 0},
  });
});

test('fits points with a margin inside the insets', () => {
  expect(getCameraTarget({points: [NAIROBI, MOMBASA]}, INSETS)).toEqual({
    bounds: [36.817223, -4.05, 39.66, -1.286389],
    padding: {top: 156, right: 88, bottom: 232, left: 48},
  });
});

test('gives a single point bounds with an area', () => {
  const {bounds} = getCameraTarget({points: [{lat: 0, lng: 0}]});

  expect(bounds).toEqual([-0.001, -0.001, 0.001, 0.001]);
});
