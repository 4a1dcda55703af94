import type { PlatformOSType } from 'react-native';
import type { KeyValueStorage } from './storage.types';
import { withJournal } from './with-journal';
import { withManifestGuard } from './with-manifest-guard';
import { withPieces } from './with-pieces';

/** Adds what AsyncStorage lacks on the given system. See docs/storage.md. */
export function protect(backEnd: KeyValueStorage, os: PlatformOSType): KeyValueStorage {
  if (os === 'android') return withPieces(backEnd);
  if (os === 'web') return withJournal(backEnd, { oneKeyIsAtomic: true });
  return withJournal(withManifestGuard(backEnd), { oneKeyIsAtomic: false });
}
