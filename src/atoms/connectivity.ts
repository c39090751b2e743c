import {atom} from 'jotai';

export const isDeviceConnectedAtom = atom(true);

/** Follows the outcome of the most recent request. */
export const isRegistryReachableAtom = atom(true);

export const isOfflineAtom = atom(
  get => !get(isDeviceConnectedAtom) || !get(isRegistryReachableAtom),
);
