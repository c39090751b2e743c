import {normalizeIdentifier} from './identifier';
import addressCodes from '../../test/fixtures/address-codes.json';

afterEach(() => jest.restoreAllMocks());

test.each(addressCodes.normalized)(
  'normalises $input to $expected',
  ({input, expected}) => {
    expect(normalizeIdentifier(input)).toBe(expected);
  },
);

test('upper-cases "i" to "I" under a Turkish locale', () => {
  const {toLocaleUpperCase} = String.prototype;
  jest
    .spyOn(String.prototype, 'toLocaleUpperCase')
    .mockImplementation(function () {
      return toLocaleUpperCase.call(this, 'tr-TR');
    });

  expect(normalizeIdentifier('in7h3q')).toBe('IN7H3Q');
});

test.each(['arab', 'arabext', 'beng', 'deva', 'khmr', 'mymr', 'thai'])(
  'converts all ten digits of the %s numbering system',
  numberingSystem => {
    const digits = (1234567890).toLocaleString(`en-u-nu-${numberingSystem}`, {
      useGrouping: false,
    });

    expect(digits).not.toMatch(/[0-9]/);
    expect(normalizeIdentifier(digits)).toBe('1234567890');
  },
);

test('keeps look-alike letters and punctuation for validation to reject', () => {
  expect(normalizeIdentifier('ke7hoq!')).toBe('KE7HOQ!');
});
