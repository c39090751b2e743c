import {isAddressCode, spellCode, splitCode} from './addressCode';
import addressCodes from '../../test/fixtures/address-codes.json';

test.each(addressCodes.valid)('accepts %j', code => {
  expect(isAddressCode(code)).toBe(true);
});

test.each(addressCodes.invalid)('rejects %j', code => {
  expect(isAddressCode(code)).toBe(false);
});

test('splits a code after the country prefix', () => {
  expect(splitCode('KEM42XB')).toEqual({prefix: 'KE', suffix: 'M42XB'});
});

test('spells a code character by character', () => {
  expect(spellCode('KE7H3Q')).toBe('K E 7 H 3 Q');
});
