import {createAppleMapsLink, createGeoLink, createWebMapLink} from './links';

const POSITION = {lat: -1.286389, lng: 36.817223};
const LABEL = 'A & B (#2)';

test('a geo link ends with the escaped label', () => {
  expect(createGeoLink(POSITION, LABEL)).toBe(
    'geo:0,0?q=-1.286389,36.817223(A%20%26%20B%20%28%232%29)',
  );
});

test('a label cannot add parameters to an Apple Maps link', () => {
  const {searchParams} = new URL(createAppleMapsLink(POSITION, 'A&ll=0,0#'));

  expect([...searchParams]).toEqual([
    ['ll', '-1.286389,36.817223'],
    ['q', 'A&ll=0,0#'],
  ]);
});

test.each([createAppleMapsLink(POSITION, LABEL), createWebMapLink(POSITION)])(
  'the HTTPS link %s escapes the comma between its coordinates',
  link => {
    expect(link).toContain('-1.286389%2C36.817223');
  },
);
