import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storage.types';

export const deviceStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  multiSet: (entries) => AsyncStorage.multiSet(entries),
  remove: (key) => AsyncStorage.removeItem(key),
};
