/** The simulated device's state, shared by the frame, the app and the tests. */
import {getDefaultStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import {
  CONTROLS_STORAGE_KEY,
  DEFAULT_CONTROLS,
  type Controls,
} from './controlValues';

const store = getDefaultStore();

/** Follows the `storage` event, which carries the frame's changes into its iframe. */
export const controlsAtom = atomWithStorage(
  CONTROLS_STORAGE_KEY,
  DEFAULT_CONTROLS,
  undefined,
  {getOnInit: true},
);

export function getControls(): Controls {
  return store.get(controlsAtom);
}

export function setControls(changes: Partial<Controls>): void {
  store.set(controlsAtom, {...getControls(), ...changes});
}

/** Calls `listener` now and after each change, until the returned function is called. */
export function watchControls(
  listener: (controls: Controls) => void,
): () => void {
  listener(getControls());
  return store.sub(controlsAtom, () => listener(getControls()));
}
