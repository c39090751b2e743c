import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/services';

// AppDelegate.swift excludes MMKV's default directory from backups.
const mmkv = createMMKV();

export const storage: KeyValueStorage = {
  getItem: key => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: key => mmkv.remove(key),
};
