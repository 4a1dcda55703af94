import type { KeyValueStorage } from './storage.types';

/** Once another browser tab has saved, this one's library is out of date and must not replace it. */
export function withTabGuard(storage: KeyValueStorage): KeyValueStorage {
  let isOutOfDate = false;
  // A page hears only of the writes that other pages make.
  window.addEventListener('storage', ({ key }) => {
    if (key?.startsWith('tw.')) isOutOfDate = true;
  });

  return {
    ...storage,
    async multiSet(entries) {
      if (isOutOfDate) throw new Error('Another tab has changed the library');
      await storage.multiSet(entries);
    },
  };
}
