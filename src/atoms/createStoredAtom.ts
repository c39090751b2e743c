import {atom, createStore, type SetStateAction, type WritableAtom} from 'jotai';
import {atomWithDefault, RESET} from 'jotai/utils';
import * as v from 'valibot';

import type {KeyValueStorage} from '@/services';

export type Store = ReturnType<typeof createStore>;
type Update<Value> = SetStateAction<Value> | typeof RESET;

/** Raise this with a migration in `readValue` when a stored shape changes. */
const FORMAT_VERSION = 1;

const storageAtom = atom<KeyValueStorage | null>(null);

export function createAppStore(storage: KeyValueStorage): Store {
  const store = createStore();
  store.set(storageAtom, storage);
  return store;
}

/** Returns `defaultValue` when `entry` is absent or corrupt. */
function readValue<Value>(
  entry: unknown,
  schema: v.GenericSchema<Value>,
  defaultValue: Value,
): Value {
  const entrySchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({version: v.literal(FORMAT_VERSION), value: schema}),
  );
  const result = v.safeParse(entrySchema, entry);
  return result.success ? (result.output.value as Value) : defaultValue;
}

/** An atom that loads synchronously from device storage and writes through to it. */
export function createStoredAtom<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: NoInfer<Value>,
): WritableAtom<Value, [Update<Value>], void> {
  const valueAtom = atomWithDefault(get =>
    readValue(get(storageAtom)?.getItem(key), schema, defaultValue),
  );
  return atom(
    get => get(valueAtom),
    (get, set, update: Update<Value>) => {
      if (update === RESET) {
        get(storageAtom)?.removeItem(key);
        set(valueAtom, defaultValue);
        return;
      }
      set(valueAtom, update);
      const entry = {version: FORMAT_VERSION, value: get(valueAtom)};
      get(storageAtom)?.setItem(key, JSON.stringify(entry));
    },
  );
}
