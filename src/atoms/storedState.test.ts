import {createAppStore} from './createStoredAtom';
import {draftAtom, renewDraftKeyAtom, saveDraftPinAtom} from './draft';
import {
  distanceUnitAtom,
  hasLocationPermissionAtom,
  lastRegionAtom,
} from './preferences';
import {addRecentSearchAtom, recentSearchesAtom} from './recentSearches';
import {savedAddressesAtom} from './savedAddresses';
import {
  endSessionAtom,
  expireTokenAtom,
  startSessionAtom,
  tokenAtom,
  userAtom,
} from './session';

/** Installed apps hold these entries. Never edit them; add a migration instead. */
const VERSION_1_VALUES = {
  session: {
    token: 'amina-token',
    user: {id: 'amina-id', email: 'amina@example.com', displayName: 'Amina'},
  },
  addresses: [
    {
      code: 'KE7H3Q',
      countryCode: 'KE',
      countryName: 'Kenya',
      lat: -1.286389,
      lng: 36.817223,
      label: 'Home, blue gate',
      placeType: 'home',
      addressClass: 'A',
      accuracyM: null,
      description: 'Second floor',
      contactName: 'Amina',
      status: 'pending',
      createdAt: '2027-01-08T09:00:00Z',
      updatedAt: '2027-01-09T09:00:00Z',
    },
  ],
  draft: {
    position: {lat: 0, lng: 37.07},
    accuracyM: 8,
    country: {countryCode: 'KE', countryName: 'Kenya', currency: 'KES'},
    label: 'Equator stop',
    placeType: 'bus_stop',
    description: 'By the sign',
    contactName: 'Juma',
    addressClass: 'C',
    voucherCode: 'cccc-2222',
    idempotencyKey: '0b6f1c1e-52c5-4a0e-8d55-3f4f6a1f9c11',
    isSubmitted: true,
  },
  recentSearches: ['GH9TD41WZ', 'KEM42XB'],
  lastRegion: {center: {lat: -1.28, lng: 36.82}, zoom: 15},
  distanceUnit: 'mi',
  hasLocationPermission: true,
};
const STORAGE_KEYS = Object.keys(VERSION_1_VALUES);
const DEVICE_KEYS = ['distanceUnit', 'hasLocationPermission'];
const OTHER_SESSION = {
  token: 'kofi-token',
  user: {id: 'kofi-id', email: 'kofi@example.com', displayName: 'Kofi'},
};

let entries: Map<string, string>;

beforeEach(() => {
  entries = new Map(
    Object.entries(VERSION_1_VALUES).map(([key, value]) => [
      key,
      JSON.stringify({version: 1, value}),
    ]),
  );
});

/** Each call is a cold start on `storageEntries`. */
function openStore(storageEntries = entries) {
  return createAppStore({
    getItem: key => storageEntries.get(key) ?? null,
    setItem: (key, value) => storageEntries.set(key, value),
    removeItem: key => storageEntries.delete(key),
  });
}

function readValues(store = openStore()) {
  return {
    session: {token: store.get(tokenAtom), user: store.get(userAtom)},
    addresses: store.get(savedAddressesAtom),
    draft: store.get(draftAtom),
    recentSearches: store.get(recentSearchesAtom),
    lastRegion: store.get(lastRegionAtom),
    distanceUnit: store.get(distanceUnitAtom),
    hasLocationPermission: store.get(hasLocationPermissionAtom),
  };
}

const DEFAULT_VALUES = readValues(openStore(new Map()));

describe('the storage format', () => {
  test('loads every version 1 entry without loss', () => {
    expect(readValues()).toEqual(VERSION_1_VALUES);
  });

  test('writes the format version with each value', () => {
    openStore().set(distanceUnitAtom, 'km');

    expect(JSON.parse(entries.get('distanceUnit'))).toEqual({
      version: 1,
      value: 'km',
    });
  });

  test('ignores an entry of an unknown version', () => {
    entries.set('distanceUnit', '{"version":2,"value":"mi"}');

    expect(openStore().get(distanceUnitAtom)).toBe('km');
  });

  describe.each([
    '',
    'null',
    '{"version":1,"val',
    '{"version":1,"value":[{"code":7}]}',
  ])('the corrupt entry %j', entry => {
    test.each(STORAGE_KEYS)('resets only %s', key => {
      entries.set(key, entry);

      expect(readValues()).toEqual({
        ...VERSION_1_VALUES,
        [key]: DEFAULT_VALUES[key],
      });
    });
  });
});

describe('recent searches', () => {
  test('keep the 20 latest codes, newest first', () => {
    const store = openStore();
    const codes = Array.from({length: 21}, (_, index) => `KE${1000 + index}`);

    codes.forEach(code => store.set(addRecentSearchAtom, code));

    expect(readValues().recentSearches).toEqual(codes.slice(1).reverse());
  });

  test('move a repeated code to the front', () => {
    openStore().set(addRecentSearchAtom, 'KEM42XB');

    expect(readValues().recentSearches).toEqual(['KEM42XB', 'GH9TD41WZ']);
  });
});

describe('the draft', () => {
  test('keeps its details and idempotency key when the pin moves', () => {
    const {draft} = VERSION_1_VALUES;
    const pin = {position: {lat: 1, lng: 38}, accuracyM: null};

    openStore().set(saveDraftPinAtom, {...pin, country: draft.country});

    expect(readValues().draft).toEqual({...draft, ...pin});
  });

  test('is no longer submitted once its idempotency key is renewed', () => {
    const {draft} = VERSION_1_VALUES;

    openStore().set(renewDraftKeyAtom);

    expect(readValues().draft).toEqual({
      ...draft,
      idempotencyKey: expect.not.stringContaining(draft.idempotencyKey),
      isSubmitted: false,
    });
  });
});

describe('the session', () => {
  test('ending it leaves only device preferences in storage', () => {
    openStore().set(endSessionAtom);

    expect([...entries.keys()]).toEqual(DEVICE_KEYS);
  });

  test('ending it clears the values in memory', () => {
    const store = openStore();
    readValues(store);

    store.set(endSessionAtom);

    expect(readValues(store)).toEqual({
      ...DEFAULT_VALUES,
      distanceUnit: 'mi',
      hasLocationPermission: true,
    });
  });

  test("another account's sign-in removes the previous account's entries", () => {
    openStore().set(startSessionAtom, OTHER_SESSION);

    expect([...entries.keys()]).toEqual([...DEVICE_KEYS, 'session']);
    expect(readValues().session).toEqual(OTHER_SESSION);
  });

  test('a sign-in does not inherit the account data of a corrupt session', () => {
    entries.set('session', '{');

    openStore().set(startSessionAtom, OTHER_SESSION);

    expect(readValues()).toMatchObject({addresses: null, draft: null});
  });

  test("expiry and the same account's sign-in lose nothing", () => {
    const store = openStore();

    store.set(expireTokenAtom, 'amina-token');
    expect(store.get(tokenAtom)).toBeNull();
    store.set(startSessionAtom, VERSION_1_VALUES.session);

    expect(readValues()).toEqual(VERSION_1_VALUES);
  });

  test('the refusal of a replaced token does not expire it', () => {
    openStore().set(expireTokenAtom, 'replaced-token');

    expect(readValues().session.token).toBe('amina-token');
  });
});
