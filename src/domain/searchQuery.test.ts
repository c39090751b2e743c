import {i18n} from '@/i18n';

import {createShareLink} from './links';
import {parseSearchQuery} from './searchQuery';
import addressCodes from '../../test/fixtures/address-codes.json';

const SHARE_LINK = createShareLink('https://pinstead.example', 'KE7H3Q');

function createShareMessage(label: string) {
  const directions = i18n.t('address.shareMessage', {
    code: 'KE7H3Q',
    coordinates: '-1.286389, 36.817223',
    link: SHARE_LINK,
  });
  return `${label}\n${directions}`;
}

describe('a typed code', () => {
  test.each(addressCodes.valid)('accepts %s in lower case', code => {
    expect(parseSearchQuery(code.toLowerCase())).toEqual({code});
  });

  test.each([
    ['ke-7h3q', 'KE7H3Q'],
    ['\u202AKE7H\u200B3Q\u202C\n', 'KE7H3Q'],
    ['KE7H\uFEFF3Q', 'KE7H3Q'],
    ['ke\u20147h3q', 'KE7H3Q'],
    ['in7h3q', 'IN7H3Q'],
    ['İN7H3Q', 'IN7H3Q'],
    ['KE\u0667H\u0663Q', 'KE7H3Q'],
    ['KE 7H 3Q', 'KE7H3Q'],
    ['KE AB12345', 'KEAB12345'],
    ['GH9TD4 1WZ', 'GH9TD41WZ'],
    ['UG 3C8 RN5 K2A', 'UG3C8RN5K2A'],
  ])('reads %j as %s', (query, code) => {
    expect(parseSearchQuery(query)).toEqual({code});
  });
});

describe('pasted text', () => {
  test.each([
    SHARE_LINK,
    `${SHARE_LINK}/plate.png`,
    `${SHARE_LINK}?source=chat`,
    `(${SHARE_LINK}).`,
    'pinstead://a/ke-7h3q',
  ])('finds the code in the link %j', query => {
    expect(parseSearchQuery(query)).toEqual({code: 'KE7H3Q'});
  });

  describe.each([
    'Home, blue gate',
    '',
    'APT',
    'STREET',
    'Next to KEM42XB',
    'Pinstead code: GH9TD41WZ',
    'https://pinstead.example/a/KEM42XB',
    'A & B (#2)',
    'بيت ٧ 🏠',
  ])('the share message with the label %j', label => {
    test('yields the shared code', () => {
      const query = createShareMessage(label);

      expect(parseSearchQuery(query)).toEqual({code: 'KE7H3Q'});
    });

    test('yields the shared code after a field has removed its line breaks', () => {
      const query = createShareMessage(label).replaceAll('\n', '');

      expect(parseSearchQuery(query)).toEqual({code: 'KE7H3Q'});
    });
  });

  test.each([
    ['KE7H3Q APT', 'KE7H3Q'],
    ['see KE7H3Q', 'KE7H3Q'],
    ['KEGSEA APT', 'KEGSEA'],
    ['see KEGSEA', 'KEGSEA'],
    ['Pay: KE7H3Q', 'KE7H3Q'],
    ['Gate KEM42XB', 'KEM42XB'],
  ])('does not join a word and a code in %j', (query, code) => {
    expect(parseSearchQuery(query)).toEqual({code});
  });

  test.each([
    ['Deliver to “ke-7h3q”, thanks!', 'KE7H3Q'],
    ['the street is *KE7H3Q*', 'KE7H3Q'],
    ['the street is KEZZZZ', 'KEZZZZ'],
    ['KE7H3Q, I repeat, ke7h3q', 'KE7H3Q'],
  ])('finds the code in the sentence %j', (query, code) => {
    expect(parseSearchQuery(query)).toEqual({code});
  });

  test('offers a choice between a code without digits and a word with them', () => {
    expect(parseSearchQuery('KEGSEA, Gate12')).toEqual({
      error: {reason: 'ambiguous', suggestions: ['KEGSEA', 'GATE12']},
    });
  });

  test('offers a choice between several codes', () => {
    expect(parseSearchQuery('From KE7H3Q to KEM42XB')).toEqual({
      error: {reason: 'ambiguous', suggestions: ['KE7H3Q', 'KEM42XB']},
    });
  });
});

describe('an invalid query', () => {
  test.each([
    ['', 'empty'],
    [' \u200B-\n', 'empty'],
    ['US12', 'length'],
    ['KE7H3QAB', 'length'],
    ['K17H3Q', 'prefix'],
    ['KE7H#Q', 'characters'],
    ['КЕ7Н3Q', 'characters'],
    ['KE7HUQ', 'lookAlike'],
  ])('rejects %j with reason %s', (query, reason) => {
    expect(parseSearchQuery(query)).toEqual({error: {reason, suggestions: []}});
  });

  test.each([
    ['KE7HOQ', 'KE7H0Q'],
    ['ke7hlq', 'KE7H1Q'],
    ['ILOI0L', 'IL0101'],
  ])('only suggests the correction of %s, which is %s', (query, code) => {
    expect(parseSearchQuery(query)).toEqual({
      error: {reason: 'lookAlike', suggestions: [code]},
    });
  });

  test('rejects more than 2000 characters', () => {
    expect(parseSearchQuery('KE7H3Q'.padEnd(2001))).toMatchObject({
      error: {reason: 'tooLong'},
    });
  });
});
