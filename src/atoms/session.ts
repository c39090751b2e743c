import {atom} from 'jotai';
import {RESET} from 'jotai/utils';
import * as v from 'valibot';

import type {AuthSession} from '@/api/generated/schema';

import {createStoredAtom} from './createStoredAtom';
import {draftAtom} from './draft';
import {lastRegionAtom} from './preferences';
import {recentSearchesAtom} from './recentSearches';
import {savedAddressesAtom} from './savedAddresses';

const sessionSchema = v.object({
  /** Null once the login has expired. The account's data stays on the device. */
  token: v.nullable(v.string()),
  user: v.object({id: v.string(), email: v.string(), displayName: v.string()}),
});

const sessionAtom = createStoredAtom(
  'session',
  v.nullable(sessionSchema),
  null,
);

export const userAtom = atom(get => get(sessionAtom)?.user ?? null);
export const tokenAtom = atom(get => get(sessionAtom)?.token ?? null);
export const isLoginExpiredAtom = atom(get => get(sessionAtom)?.token === null);

/** Removes everything that the device knows about the account. */
export const endSessionAtom = atom(null, (_get, set) => {
  set(savedAddressesAtom, RESET);
  set(draftAtom, RESET);
  set(recentSearchesAtom, RESET);
  set(lastRegionAtom, RESET);
  set(sessionAtom, RESET);
});

export const startSessionAtom = atom(null, (get, set, session: AuthSession) => {
  const previousUser = get(userAtom);
  if (!previousUser) {
    // A corrupt session entry can leave account data without a known owner.
    set(savedAddressesAtom, RESET);
    set(draftAtom, RESET);
  } else if (previousUser.id !== session.user.id) {
    set(endSessionAtom);
  }
  set(sessionAtom, session);
});

/** Ignores the refusal of a token that a newer login has replaced. */
export const expireTokenAtom = atom(null, (get, set, refusedToken: string) => {
  const session = get(sessionAtom);
  if (session?.token === refusedToken) {
    set(sessionAtom, {...session, token: null});
  }
});
