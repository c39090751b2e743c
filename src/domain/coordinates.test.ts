import {formatCoordinates, normalizeCoordinates} from './coordinates';

afterEach(() => jest.restoreAllMocks());

test.each([
  [396.817223, 36.817223],
  [-323.182777, 36.817223],
  [756.817223, 36.817223],
  [180.5, -179.5],
  [-179.999999, -179.999999],
])('wraps longitude %d to %d', (lng, expectedLng) => {
  expect(normalizeCoordinates({lat: -1.286389, lng})).toEqual({
    lat: -1.286389,
    lng: expectedLng,
  });
});

test('rounds to six decimals', () => {
  expect(normalizeCoordinates({lat: -1.28638949, lng: 36.81722261})).toEqual({
    lat: -1.286389,
    lng: 36.817223,
  });
});

test('rounds a tiny negative value to positive zero', () => {
  expect(normalizeCoordinates({lat: -0.0000004, lng: 37.07}).lat).toBe(0);
});

test.each([0, -0.0000004])('formats latitude %d as unsigned zero', lat => {
  expect(formatCoordinates({lat, lng: 37.07})).toBe('0.000000, 37.070000');
});

test.each(['ar-EG', 'de-DE'])(
  'formats with ASCII digits and a decimal point under locale %s',
  locale => {
    const {toLocaleString} = Number.prototype;
    jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockImplementation(function (locales = locale, options) {
        return toLocaleString.call(this, locales, options);
      });

    expect(formatCoordinates({lat: -1.286389, lng: 36.817223})).toBe(
      '-1.286389, 36.817223',
    );
  },
);
