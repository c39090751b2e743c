import {atom} from 'jotai';
import * as v from 'valibot';

import {createStoredAtom} from './createStoredAtom';

const MAX_RECENT_SEARCH_COUNT = 20;

/** Codes, most recent first. */
export const recentSearchesAtom = createStoredAtom(
  'recentSearches',
  v.array(v.string()),
  [],
);

export const addRecentSearchAtom = atom(null, (get, set, code: string) => {
  const codes = [...new Set([code, ...get(recentSearchesAtom)])];
  set(recentSearchesAtom, codes.slice(0, MAX_RECENT_SEARCH_COUNT));
});
