/** @jest-environment node */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {parse} from 'yaml';

import {ADDRESS_CLASSES, PLACE_TYPES} from './address';
import {createIdempotencyKey} from './idempotencyKey';
import {
  countCharacters,
  hasVisibleText,
  isEmailAddress,
  isResetCode,
  isVoucherCode,
  MAX_LENGTHS,
  MIN_PASSWORD_LENGTH,
} from './inputRules';

describe('server/openapi.yaml', () => {
  const specification = parse(
    readFileSync(join(__dirname, '../../server/openapi.yaml'), 'utf8'),
  );
  const {schemas} = specification.components;

  test.each([
    ['PurchaseRequest', 'label'],
    ['PurchaseRequest', 'description'],
    ['PurchaseRequest', 'contactName'],
    ['PatchedAddressEditRequest', 'label'],
    ['PatchedAddressEditRequest', 'description'],
    ['PatchedAddressEditRequest', 'contactName'],
    ['SignupRequest', 'displayName'],
  ])('has the same maximum length for %s.%s', (schemaName, fieldName) => {
    expect(schemas[schemaName].properties[fieldName]).toHaveProperty(
      'maxLength',
      MAX_LENGTHS[fieldName],
    );
  });

  test.each(['SignupRequest', 'PasswordResetConfirmRequest'])(
    'has the same minimum length for %s.password',
    schemaName => {
      expect(schemas[schemaName].properties.password.minLength).toBe(
        MIN_PASSWORD_LENGTH,
      );
    },
  );

  test.each([
    ['AddressClass', ADDRESS_CLASSES],
    ['PlaceType', PLACE_TYPES],
  ])('has the same values for %s', (schemaName, values) => {
    expect(schemas[schemaName].enum).toEqual(values);
  });

  test('accepts a generated idempotency key', () => {
    const [header] = specification.paths['/addresses'].post.parameters;

    expect(createIdempotencyKey()).toMatch(new RegExp(header.schema.pattern));
  });
});

test('counts code points without surrounding whitespace', () => {
  expect(countCharacters(' 🏠 a\n')).toBe(3);
});

test.each([
  ['家', true],
  ['', false],
  [' \n\u00A0', false],
  ['\u200B\u202A', false],
])('hasVisibleText(%j) is %s', (text, expected) => {
  expect(hasVisibleText(text)).toBe(expected);
});

test.each([
  [' Amina+shop@Example.co.ke ', true],
  ['amina@example', false],
  ['amina@example..com', false],
  ['amina @example.com', false],
  ['example.com', false],
])('isEmailAddress(%j) is %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});

test.each([
  ['abcd efgh-jkmn', true],
  ['ABCD\u2013EFGH\u2011JKMN', true],
  ['ABCD-EFGH-JKM', false],
  ['ABCD-EFGH-JKMNP', false],
  ['ABCD-EFGH-JKM!', false],
])('isVoucherCode(%j) is %s', (text, expected) => {
  expect(isVoucherCode(text)).toBe(expected);
});

test.each([
  ['046 810', true],
  ['٢٤٦٨١٠', true],
  ['24681', false],
  ['24681O', false],
])('isResetCode(%j) is %s', (text, expected) => {
  expect(isResetCode(text)).toBe(expected);
});
