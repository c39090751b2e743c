import {findChangedDetails, findNearbyAddress} from './address';

const ADDRESS = {code: 'KE7H3Q', lat: 0, lng: 37};
const DETAILS = {
  label: 'Home',
  placeType: 'home',
  description: 'Second floor',
  contactName: '',
};

test('finds an address 4.9 m away', () => {
  expect(findNearbyAddress([ADDRESS], {lat: 0.000044, lng: 37})).toBe(ADDRESS);
});

test('ignores an address 5.1 m away', () => {
  expect(
    findNearbyAddress([ADDRESS], {lat: 0.000046, lng: 37}),
  ).toBeUndefined();
});

test('reports a cleared field as changed and omits the unchanged fields', () => {
  expect(findChangedDetails(DETAILS, {...DETAILS, description: ''})).toEqual({
    description: '',
  });
});
