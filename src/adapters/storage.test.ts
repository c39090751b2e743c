import {storage} from './storage';

// Under Jest, MMKV supplies its own in-memory instance and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns null for a missing key', () => {
  expect(storage.getItem('missing')).toBeNull();
});

test.each(['value', ''])('returns the stored string %j', value => {
  storage.setItem('key', value);

  expect(storage.getItem('key')).toBe(value);
});

test('removes a key', () => {
  storage.setItem('key', 'value');

  storage.removeItem('key');

  expect(storage.getItem('key')).toBeNull();
});
