import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { protect } from './protect';
import type { KeyValueStorage } from './storage.types';
import { withTabGuard } from './with-tab-guard';

const asyncStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  async multiSet(entries) {
    // On a phone AsyncStorage throws at an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  remove: (key) => AsyncStorage.removeItem(key),
};

const protectedStorage = protect(asyncStorage, Platform.OS);

export const deviceStorage: KeyValueStorage =
  Platform.OS === 'web' ? withTabGuard(protectedStorage) : protectedStorage;
